import { getTabOptions, Tabs } from '@/app/tabs/tab-bar';
import { SettingsScreen } from '@/src/modules/settings/screens/SettingsScreen';

export const settingsTab = (
  <Tabs.Screen
    name="SettingsTab"
    component={SettingsScreen}
    options={getTabOptions('settings', 'settings')}
  />
);
