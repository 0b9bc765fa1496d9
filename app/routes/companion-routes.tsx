import { RootStack } from '@/app/root-stack';
import { ChatThreadScreen } from '@/src/modules/chat/screens/ChatThreadScreen';
import { ReminderFormScreen } from '@/src/modules/reminders/screens/ReminderFormScreen';

export const companionRoutes = (
  <>
    <RootStack.Screen name="ChatThread" component={ChatThreadScreen} />
    <RootStack.Screen name="ReminderForm" component={ReminderFormScreen} />
  </>
);
