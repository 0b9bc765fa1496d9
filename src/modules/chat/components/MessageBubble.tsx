import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSyncState } from '@/src/modules/sync/use-sync-state';
import type { Message } from '@/src/records/message';
import { formatDateTime, formatTime } from '@/src/shared/format/dates';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { colors, radii, spacing } from '@/src/shared/theme/tokens';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

/** A patient's message that arrived at least this late also shows when it was written. */
const LATE_ARRIVAL_MINUTES = 10;

function useSendStatus(messageId: string): 'sent' | 'offline' | 'failed' | 'pending' {
  const syncState = useSyncState('message', messageId);
  const isOnline = useIsOnline();
  if (syncState === 'synced') return 'sent';
  if (!isOnline) return 'offline';
  return syncState === 'error' ? 'failed' : 'pending';
}

export function MessageBubble({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation('chat');
  const { sender, text, sentAt, writtenAt } = message;
  const sendStatus = useSendStatus(message.id);

  const details = [formatTime(sentAt)];
  if (sender === 'clinician') details.push(t(`status.${sendStatus}`));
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
      <Typography variant="caption" color={sendStatus === 'failed' ? 'danger' : 'textSecondary'}>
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
