import { RootStack } from '@/app/root-stack';
import { DevicePairingScreen } from '@/src/modules/devices/screens/DevicePairingScreen';

export const deviceRoutes = (
  <RootStack.Screen name="DevicePairing" component={DevicePairingScreen} />
);
