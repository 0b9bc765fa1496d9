import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDeliveryStatus } from '@/src/modules/chat/use-delivery-status';
import type { Message } from '@/src/records/message';
import { formatDateTime, formatTime } from '@/src/shared/format/dates';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { colors, radii, spacing } from '@/src/shared/theme/tokens';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

/** A message whose sentAt is at least this long after writtenAt shows both times. */
const LATE_ARRIVAL_MINUTES = 10;

export function MessageBubble({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation('chat');
  const { sender, text, sentAt, writtenAt } = message;
  const status = useDeliveryStatus(message);
  const isUndelivered = status === 'failed' || status === 'abandoned';

  const details = [formatTime(sentAt)];
  if (status) details.push(t(`status.${status}`));
  if (writtenAt && differenceInMinutes(sentAt, writtenAt) >= LATE_ARRIVAL_MINUTES) {
    details.push(t('writtenAt', { dateTime: formatDateTime(writtenAt) }));
  }

  return (
    <Stack
      accessible
      role="article"
      aria-label={[t(`senders.${sender}`), text, ...details].join(', ')}
      gap="tiny"
      style={[styles.bubble, styles[sender]]}
    >
      <Typography selectable>{text}</Typography>
      <Typography variant="caption" color={isUndelivered ? 'danger' : 'textSecondary'}>
        {details.join(SEPARATOR)}
      </Typography>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  clinician: {
    alignSelf: 'flex-end',
    backgroundColor: colors.tintStrong,
    borderColor: colors.primaryBorder,
  },
  patient: { alignSelf: 'flex-start', backgroundColor: colors.card, borderColor: colors.border },
});
