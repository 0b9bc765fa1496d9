import { getTabOptions, Tabs } from '@/app/tabs/tab-bar';
import { LoadingState } from '@/src/shared/ui/LoadingState';

export const settingsTab = (
  <Tabs.Screen
    name="SettingsTab"
    component={LoadingState}
    options={getTabOptions('settings', 'settings')}
  />
);
