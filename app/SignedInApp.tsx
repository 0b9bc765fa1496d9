import type { ReactElement } from 'react';

import { RootNavigator } from '@/app/RootNavigator';
import { BdTestScheduler } from '@/src/modules/bronchodilator/BdTestScheduler';
import { DevicesProvider } from '@/src/modules/devices/DevicesProvider';
import { useRecordingRecovery } from '@/src/modules/oximetry/use-recording-recovery';
import { ReportsProvider } from '@/src/modules/reports/ReportsProvider';
import { OpenTestUpdater } from '@/src/modules/results/OpenTestUpdater';
import { SessionExpiryScheduler } from '@/src/modules/spirometry/SessionExpiryScheduler';
import { SyncProvider } from '@/src/modules/sync/SyncProvider';
import { useServices } from '@/src/shared/services/services';

/** Mounts the providers that live for as long as a clinician is signed in. */
export function SignedInApp(): ReactElement {
  const { deviceLink, reportFiles } = useServices();
  useRecordingRecovery();
  return (
    <SyncProvider>
      <DevicesProvider link={deviceLink}>
        <ReportsProvider files={reportFiles}>
          <BdTestScheduler />
          <SessionExpiryScheduler />
          <OpenTestUpdater />
          <RootNavigator />
        </ReportsProvider>
      </DevicesProvider>
    </SyncProvider>
  );
}
