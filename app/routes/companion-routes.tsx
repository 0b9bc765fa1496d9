import { RootStack } from '@/app/root-stack';
import { ReminderFormScreen } from '@/src/modules/reminders/screens/ReminderFormScreen';

export const companionRoutes = (
  <>
    <RootStack.Screen name="ReminderForm" component={ReminderFormScreen} />
  </>
);
