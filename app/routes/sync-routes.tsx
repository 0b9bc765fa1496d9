import { RootStack } from '@/app/root-stack';
import { DeleteAccountScreen } from '@/src/modules/account-deletion/screens/DeleteAccountScreen';
import { SyncProblemsScreen } from '@/src/modules/sync-problems/screens/SyncProblemsScreen';

export const syncRoutes = (
  <>
    <RootStack.Screen name="SyncProblems" component={SyncProblemsScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
