import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { getTabOptions, Tabs } from '@/app/tabs/tab-bar';
import { PatientDetailScreen } from '@/src/modules/patient-overview/screens/PatientDetailScreen';
import { PatientListScreen } from '@/src/modules/patient-overview/screens/PatientListScreen';
import type { PatientsStackParamList } from '@/src/shared/navigation/routes';

const PatientsStack = createNativeStackNavigator<PatientsStackParamList>();

/** A stack inside the tab, so that Patient detail keeps the tab bar. */
function PatientsNavigator(): ReactElement {
  return (
    <PatientsStack.Navigator screenOptions={{ headerShown: false }}>
      <PatientsStack.Screen name="PatientList" component={PatientListScreen} />
      <PatientsStack.Screen name="PatientDetail" component={PatientDetailScreen} />
    </PatientsStack.Navigator>
  );
}

export const patientsTab = (
  <Tabs.Screen
    name="PatientsTab"
    component={PatientsNavigator}
    options={getTabOptions('patients', 'people')}
  />
);
