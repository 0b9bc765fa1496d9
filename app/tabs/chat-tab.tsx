import { getTabOptions, Tabs } from '@/app/tabs/tab-bar';
import { LoadingState } from '@/src/shared/ui/LoadingState';

export const chatTab = (
  <Tabs.Screen
    name="ChatTab"
    component={LoadingState}
    options={getTabOptions('chat', 'chat-bubble-outline')}
  />
);
