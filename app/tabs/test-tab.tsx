import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTabOptions, Tabs } from '@/app/tabs/tab-bar';
import { useOpenBdTests } from '@/src/modules/bronchodilator/use-open-bd-tests';
import { TestSetupScreen } from '@/src/modules/test-setup/screens/TestSetupScreen';

/** A hook of the navigator, because the badge must show before the tab's screen has mounted. */
export function useTestTab(): ReactElement {
  const { t } = useTranslation('spirometry');
  const openTestCount = useOpenBdTests().length;
  const badgeOptions = openTestCount > 0 && {
    tabBarBadge: openTestCount,
    tabBarAccessibilityLabel: t('setup.tabWaiting', { count: openTestCount }),
  };
  const options = { ...getTabOptions('test', 'air'), ...badgeOptions };
  return <Tabs.Screen name="TestTab" component={TestSetupScreen} options={options} />;
}
