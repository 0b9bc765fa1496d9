import { RootStack } from '@/app/root-stack';
import { OximetryLiveScreen } from '@/src/modules/oximetry/screens/OximetryLiveScreen';
import { OximetryResultScreen } from '@/src/modules/oximetry/screens/OximetryResultScreen';
import { OximetrySetupScreen } from '@/src/modules/oximetry/screens/OximetrySetupScreen';

export const oximetryRoutes = (
  <>
    <RootStack.Screen name="OximetrySetup" component={OximetrySetupScreen} />
    <RootStack.Screen name="OximetryLive" component={OximetryLiveScreen} />
    <RootStack.Screen name="OximetryResult" component={OximetryResultScreen} />
  </>
);
