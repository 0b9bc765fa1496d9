import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { MessageBubble } from '@/src/modules/chat/components/MessageBubble';
import { listLatestMessages, MESSAGE_PAGE_SIZE } from '@/src/modules/chat/messages-repository';
import type { Message } from '@/src/records/message';
import { formatRelativeDate } from '@/src/shared/format/dates';
import { usePagedQuery } from '@/src/shared/store/use-paged-query';
import { spacing } from '@/src/shared/theme/tokens';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { KeyboardScrollView } from '@/src/shared/ui/KeyboardScrollView';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';
import { useNow } from '@/src/shared/ui/use-now';

type MessageListProps = { patientId: string; ref: Ref<FlatList<Message>> };

export function MessageList({ patientId, ref }: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const now = useNow();
  const { items: messages, loadNextPage } = usePagedQuery(
    { pageSize: MESSAGE_PAGE_SIZE },
    listLatestMessages,
    patientId,
  );

  function renderMessage({ item: message, index }: ListRenderItemInfo<Message>): ReactElement {
    const olderMessage = messages.at(index + 1);
    const isFirstOfDay = !olderMessage || !isSameDay(olderMessage.sentAt, message.sentAt);
    return (
      <Stack style={styles.row}>
        {isFirstOfDay && (
          <Typography variant="captionStrong" align="center">
            {formatRelativeDate(message.sentAt, now)}
          </Typography>
        )}
        <MessageBubble message={message} />
      </Stack>
    );
  }

  if (messages.length === 0) {
    return (
      <KeyboardScrollView>
        <EmptyState
          icon="chat-bubble-outline"
          title={t('emptyThread.title')}
          message={t('emptyThread.message')}
        />
      </KeyboardScrollView>
    );
  }

  // An inverted list keeps the newest message visible when the keyboard shortens it.
  // FlashList 2.0 cannot be inverted.
  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      renderItem={renderMessage}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.small } });
