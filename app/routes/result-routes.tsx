import { RootStack } from '@/app/root-stack';
import { CorrectDetailsScreen } from '@/src/modules/results/screens/CorrectDetailsScreen';
import { CorrectEarlierSessionsScreen } from '@/src/modules/results/screens/CorrectEarlierSessionsScreen';
import { SpirometryResultScreen } from '@/src/modules/results/screens/SpirometryResultScreen';

export const resultRoutes = (
  <>
    <RootStack.Screen name="SpirometryResult" component={SpirometryResultScreen} />
    <RootStack.Screen name="CorrectDetails" component={CorrectDetailsScreen} />
    <RootStack.Screen name="CorrectEarlierSessions" component={CorrectEarlierSessionsScreen} />
  </>
);
