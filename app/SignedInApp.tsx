import type { ReactElement } from 'react';

import { RootNavigator } from '@/app/RootNavigator';
import { BdTestScheduler } from '@/src/modules/bronchodilator/BdTestScheduler';
import { DevicesProvider } from '@/src/modules/devices/DevicesProvider';
import { ReportsProvider } from '@/src/modules/reports/ReportsProvider';
import { useServices } from '@/src/shared/services/services';

/** Mounts the providers that live for as long as a clinician is signed in. */
export function SignedInApp(): ReactElement {
  const { deviceLink, reportFiles } = useServices();
  return (
    <DevicesProvider link={deviceLink}>
      <ReportsProvider files={reportFiles}>
        <BdTestScheduler />
        <RootNavigator />
      </ReportsProvider>
    </DevicesProvider>
  );
}
