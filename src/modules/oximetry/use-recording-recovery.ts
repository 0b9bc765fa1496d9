import { useEffect } from 'react';

import { closeInterruptedRecordings } from '@/src/modules/oximetry/recordings-repository';
import { useStore } from '@/src/shared/store/store-context';

/** At launch, turns each recording that a killed app left open into a partial result. */
export function useRecordingRecovery(): void {
  const store = useStore();

  useEffect(() => {
    // A full disk must not block the launch. The samples stay stored for the next attempt.
    store.tryTransaction(closeInterruptedRecordings);
  }, [store]);
}
