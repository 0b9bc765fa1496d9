import { getTabOptions, Tabs } from '@/app/tabs/tab-bar';
import { LoadingState } from '@/src/shared/ui/LoadingState';

export const patientsTab = (
  <Tabs.Screen
    name="PatientsTab"
    component={LoadingState}
    options={getTabOptions('patients', 'people')}
  />
);
