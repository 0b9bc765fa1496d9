import { RootStack } from '@/app/root-stack';
import { BronchodilatorTestScreen } from '@/src/modules/bronchodilator/screens/BronchodilatorTestScreen';

export const bronchodilatorRoutes = (
  <>
    <RootStack.Screen name="BronchodilatorTest" component={BronchodilatorTestScreen} />
    <RootStack.Screen name="Comparison" component={BronchodilatorTestScreen} />
  </>
);
