import { RootStack } from '@/app/root-stack';
import { InstructionsScreen } from '@/src/modules/settings/screens/InstructionsScreen';

export const settingsRoutes = (
  <RootStack.Screen name="Instructions" component={InstructionsScreen} />
);
