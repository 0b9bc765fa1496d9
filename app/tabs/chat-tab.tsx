import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTabOptions, Tabs } from '@/app/tabs/tab-bar';
import { ConversationListScreen } from '@/src/modules/chat/screens/ConversationListScreen';
import { useUnreadConversationCount } from '@/src/modules/chat/use-unread-messages';

export function useChatTab(): ReactElement {
  const { t } = useTranslation('chat');
  const unreadCount = useUnreadConversationCount();
  const badgeOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount,
    tabBarAccessibilityLabel: t('tabUnread', { count: unreadCount }),
  };
  const options = { ...getTabOptions('chat', 'chat-bubble-outline'), ...badgeOptions };
  return <Tabs.Screen name="ChatTab" component={ConversationListScreen} options={options} />;
}
