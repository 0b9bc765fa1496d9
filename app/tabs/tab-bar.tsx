import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';

import type { catalogue } from '@/src/shared/i18n/catalogue';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { TabParamList } from '@/src/shared/navigation/routes';
import { Icon, type IconName } from '@/src/shared/ui/Icon';

export const Tabs = createBottomTabNavigator<TabParamList>();

export function getTabOptions(
  name: keyof typeof catalogue.common.tabs,
  icon: IconName,
): BottomTabNavigationOptions {
  const title = getTranslator('common')(`tabs.${name}`);
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size="large" color={focused ? 'primary' : 'textSecondary'} />
    ),
  };
}
