import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabButton } from '@/app/TabButton';
import { useChatTab } from '@/app/tabs/chat-tab';
import { patientsTab } from '@/app/tabs/patients-tab';
import { settingsTab } from '@/app/tabs/settings-tab';
import { Tabs } from '@/app/tabs/tab-bar';
import { useTestTab } from '@/app/tabs/test-tab';
import { colors, textStyles } from '@/src/shared/theme/tokens';

const TAB_BAR_HEIGHT = 60;

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  const testTab = useTestTab();
  const chatTab = useChatTab();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: textStyles.captionStrong,
        tabBarBadgeStyle: { backgroundColor: colors.primary },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {patientsTab}
      {testTab}
      {chatTab}
      {settingsTab}
    </Tabs.Navigator>
  );
}
