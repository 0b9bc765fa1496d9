import type { ReactElement } from 'react';

import { getTabOptions, Tabs } from '@/app/tabs/tab-bar';
import { useOpenBdTests } from '@/src/modules/bronchodilator/use-open-bd-tests';
import { TestSetupScreen } from '@/src/modules/test-setup/screens/TestSetupScreen';

/** A hook of the navigator, because the badge must show before the tab's screen has mounted. */
export function useTestTab(): ReactElement {
  const openTestCount = useOpenBdTests().length;
  const options = { ...getTabOptions('test', 'air'), tabBarBadge: openTestCount || undefined };
  return <Tabs.Screen name="TestTab" component={TestSetupScreen} options={options} />;
}
