import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PatientsStackParamList, RootScreenProps } from '@/src/shared/navigation/routes';

export type OverviewScreenProps<Name extends keyof PatientsStackParamList> = CompositeScreenProps<
  NativeStackScreenProps<PatientsStackParamList, Name>,
  RootScreenProps<'Tabs'>
>;
