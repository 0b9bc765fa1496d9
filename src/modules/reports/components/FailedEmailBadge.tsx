import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasFailedReport } from '@/src/modules/reports/failed-reports';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Badge } from '@/src/shared/ui/Badge';
import { Row } from '@/src/shared/ui/Row';

/** sessionId is the pre session of a bronchodilator test. Renders nothing without a failed email. */
export function FailedEmailBadge({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation('reports');
  if (!useLocalQuery(hasFailedReport, sessionId)) return null;
  return (
    <Row>
      <Badge tone="danger" icon="error-outline" label={t('failed.badge')} />
    </Row>
  );
}
