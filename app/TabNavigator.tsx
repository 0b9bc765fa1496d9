import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabButton } from '@/app/TabButton';
import { useOpenBdTests } from '@/src/modules/bronchodilator/use-open-bd-tests';
import { ConversationListScreen } from '@/src/modules/chat/screens/ConversationListScreen';
import { useUnreadConversationCount } from '@/src/modules/chat/use-unread-messages';
import { PatientDetailScreen } from '@/src/modules/patient-overview/screens/PatientDetailScreen';
import { PatientListScreen } from '@/src/modules/patient-overview/screens/PatientListScreen';
import { SettingsScreen } from '@/src/modules/settings/screens/SettingsScreen';
import { TestSetupScreen } from '@/src/modules/test-setup/screens/TestSetupScreen';
import type { PatientsStackParamList, TabParamList } from '@/src/shared/navigation/routes';
import { colors, textStyles } from '@/src/shared/theme/tokens';
import { Icon, type IconName } from '@/src/shared/ui/Icon';

const TAB_BAR_HEIGHT = 60;
/** The largest scale at which every label fits a quarter of a window 360 wide. */
const LABEL_MAX_FONT_SCALE = 1.5;

const Tabs = createBottomTabNavigator<TabParamList>();
const PatientsStack = createNativeStackNavigator<PatientsStackParamList>();

/** label replaces the tab's accessible name while count is above 0. */
type TabBadge = { count: number; label: string };

function getTabOptions(
  title: string,
  icon: IconName,
  badge?: TabBadge,
): BottomTabNavigationOptions {
  const hasBadge = badge !== undefined && badge.count > 0;
  return {
    title,
    tabBarAccessibilityLabel: hasBadge ? badge.label : title,
    tabBarBadge: hasBadge ? badge.count : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size="large" color={focused ? 'primary' : 'textSecondary'} />
    ),
  };
}

/** A stack inside the tab, so that Patient detail keeps the tab bar. */
function PatientsNavigator(): ReactElement {
  return (
    <PatientsStack.Navigator screenOptions={{ headerShown: false }}>
      <PatientsStack.Screen name="PatientList" component={PatientListScreen} />
      <PatientsStack.Screen name="PatientDetail" component={PatientDetailScreen} />
    </PatientsStack.Navigator>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation(['common', 'testSetup', 'chat']);
  const insets = useSafeAreaInsets();
  const labelScale = Math.min(useWindowDimensions().fontScale, LABEL_MAX_FONT_SCALE);
  const { fontFamily, fontSize, lineHeight } = textStyles.captionStrong;
  const openTestCount = useOpenBdTests().length;
  const unreadCount = useUnreadConversationCount();
  const testBadge = {
    count: openTestCount,
    label: t('testSetup:setup.tabWaiting', { count: openTestCount }),
  };
  const chatBadge = { count: unreadCount, label: t('chat:tabUnread', { count: unreadCount }) };

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        // The bar has a fixed height and cannot limit scaling, so labelScale is applied here.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily,
          fontSize: fontSize * labelScale,
          lineHeight: lineHeight * labelScale,
        },
        tabBarBadgeStyle: { backgroundColor: colors.primary },
        tabBarStyle: { height: TAB_BAR_HEIGHT + lineHeight * (labelScale - 1) + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="PatientsTab"
        component={PatientsNavigator}
        options={getTabOptions(t('tabs.patients'), 'people')}
      />
      <Tabs.Screen
        name="TestTab"
        component={TestSetupScreen}
        options={getTabOptions(t('tabs.test'), 'air', testBadge)}
      />
      <Tabs.Screen
        name="ChatTab"
        component={ConversationListScreen}
        options={getTabOptions(t('tabs.chat'), 'chat-bubble-outline', chatBadge)}
      />
      <Tabs.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={getTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
