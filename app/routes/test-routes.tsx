import { RootStack } from '@/app/root-stack';
import { SpirometryTestScreen } from '@/src/modules/spirometry/screens/SpirometryTestScreen';
import { PreTestCheckScreen } from '@/src/modules/test-setup/screens/PreTestCheckScreen';

export const testRoutes = (
  <>
    <RootStack.Screen name="PreTestCheck" component={PreTestCheckScreen} />
    <RootStack.Screen name="SpirometryTest" component={SpirometryTestScreen} />
  </>
);
