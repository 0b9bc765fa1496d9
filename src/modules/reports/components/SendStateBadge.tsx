import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SendStatus } from '@/src/modules/reports/report-sends';
import { Badge } from '@/src/shared/ui/Badge';

const BADGES: Record<SendStatus, Pick<ComponentProps<typeof Badge>, 'tone' | 'icon'>> = {
  queued: { tone: 'neutral', icon: 'schedule' },
  sent: { tone: 'success', icon: 'check' },
  unconfirmed: { tone: 'warning', icon: 'help-outline' },
  failed: { tone: 'danger', icon: 'error-outline' },
  blocked: { tone: 'danger', icon: 'block' },
};

export function SendStateBadge({ sendState }: { sendState: SendStatus }): ReactElement {
  const { t } = useTranslation('reports');
  return <Badge label={t(`sends.status.${sendState}`)} {...BADGES[sendState]} />;
}
