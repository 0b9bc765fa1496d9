import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/src/shared/navigation/routes';

export const RootStack = createNativeStackNavigator<RootStackParamList>();
