import type { ReactElement } from 'react';

import { RootStack } from '@/app/root-stack';
import { bronchodilatorRoutes } from '@/app/routes/bronchodilator-routes';
import { companionRoutes } from '@/app/routes/companion-routes';
import { deviceRoutes } from '@/app/routes/device-routes';
import { oximetryRoutes } from '@/app/routes/oximetry-routes';
import { patientRoutes } from '@/app/routes/patient-routes';
import { reportRoutes } from '@/app/routes/report-routes';
import { resultRoutes } from '@/app/routes/result-routes';
import { settingsRoutes } from '@/app/routes/settings-routes';
import { syncRoutes } from '@/app/routes/sync-routes';
import { testRoutes } from '@/app/routes/test-routes';
import { TabNavigator } from '@/app/TabNavigator';

export function RootNavigator(): ReactElement {
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {bronchodilatorRoutes}
      {companionRoutes}
      {deviceRoutes}
      {oximetryRoutes}
      {patientRoutes}
      {reportRoutes}
      {resultRoutes}
      {settingsRoutes}
      {syncRoutes}
      {testRoutes}
    </RootStack.Navigator>
  );
}
