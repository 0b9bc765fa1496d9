import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatRepeatDays } from '@/src/modules/reminders/reminder-days';
import { useSyncState } from '@/src/modules/sync/use-sync-state';
import { getDeliveryStatus, type Reminder } from '@/src/records/reminder';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { Badge } from '@/src/shared/ui/Badge';
import { Card } from '@/src/shared/ui/Card';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const KIND_ICONS: Record<Reminder['kind'], IconName> = {
  test: 'air',
  medication: 'medication',
  custom: 'notifications-none',
};

const DELIVERY_BADGES = {
  offline: { tone: 'neutral', icon: 'cloud-off' },
  pending: { tone: 'neutral', icon: 'schedule' },
  delivered: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'error-outline' },
  abandoned: { tone: 'danger', icon: 'error-outline' },
} as const;

type ReminderCardProps = { reminder: Reminder; onPress: () => void };

function useDeliveryStatus(reminder: Reminder): keyof typeof DELIVERY_BADGES {
  const isOnline = useIsOnline();
  const syncState = useSyncState('reminder', reminder.id);
  const status = getDeliveryStatus(reminder);
  if (status !== 'pending') return status;
  if (!isOnline) return 'offline';
  return syncState === 'error' ? 'failed' : 'pending';
}

export function ReminderCard({ reminder, onPress }: ReminderCardProps): ReactElement {
  const { t } = useTranslation('reminders');
  const deliveryStatus = useDeliveryStatus(reminder);
  const tone = reminder.active ? 'primary' : 'neutral';

  return (
    <Card onPress={onPress}>
      <Row gap="compact">
        <IconSquare icon={KIND_ICONS[reminder.kind]} tone={tone} />
        <Stack gap="none" flex={1}>
          <Typography variant="bodyStrong">
            {t(`kinds.${reminder.kind}`)} · {reminder.timeLocal}
          </Typography>
          <Typography variant="secondary">{formatRepeatDays(reminder.days)}</Typography>
        </Stack>
        <Icon name="chevron-right" color="outline" />
      </Row>
      <Typography numberOfLines={2}>{reminder.message}</Typography>
      <Row isWrapping>
        <Badge tone={tone} label={t(reminder.active ? 'active' : 'inactive')} />
        <Badge {...DELIVERY_BADGES[deliveryStatus]} label={t(`delivery.${deliveryStatus}`)} />
      </Row>
    </Card>
  );
}
