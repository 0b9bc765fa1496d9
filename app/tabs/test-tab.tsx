import { getTabOptions, Tabs } from '@/app/tabs/tab-bar';
import { LoadingState } from '@/src/shared/ui/LoadingState';

export const testTab = (
  <Tabs.Screen name="TestTab" component={LoadingState} options={getTabOptions('test', 'air')} />
);
