import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/src/records/report';
import { Badge } from '@/src/shared/ui/Badge';

const STATE_BADGES = {
  queued: { tone: 'neutral', icon: 'schedule' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'error-outline' },
} as const;

export function SendStateBadge({ sendState }: Pick<Report, 'sendState'>): ReactElement {
  const { t } = useTranslation('reports');
  return <Badge label={t(`sends.${sendState}`)} {...STATE_BADGES[sendState]} />;
}
