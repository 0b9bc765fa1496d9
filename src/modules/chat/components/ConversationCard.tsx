import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/src/modules/chat/conversations-repository';
import { formatCalendarDate, formatTime } from '@/src/shared/format/dates';
import { formatFullName, formatInitials } from '@/src/shared/format/patient-text';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Badge } from '@/src/shared/ui/Badge';
import { ListCard } from '@/src/shared/ui/ListCard';
import { Typography } from '@/src/shared/ui/Typography';

type ConversationCardProps = { conversation: Conversation; now: Date; onPress: () => void };

export function ConversationCard({
  conversation,
  now,
  onPress,
}: ConversationCardProps): ReactElement {
  const { t } = useTranslation('chat');
  const { patient, unreadCount } = conversation;
  const { sender, text, sentAt } = conversation.lastMessage;

  return (
    <ListCard
      variant={unreadCount > 0 ? 'highlighted' : 'default'}
      leading={<Avatar initials={formatInitials(patient)} />}
      title={formatFullName(patient)}
      subtitle={sender === 'clinician' ? t('ownMessage', { text }) : text}
      subtitleLineCount={1}
      trailing={
        <>
          <Typography variant="caption">
            {isSameDay(sentAt, now) ? formatTime(sentAt) : formatCalendarDate(sentAt)}
          </Typography>
          {unreadCount > 0 && <Badge tone="primary" label={t('unread', { count: unreadCount })} />}
        </>
      }
      onPress={onPress}
    />
  );
}
