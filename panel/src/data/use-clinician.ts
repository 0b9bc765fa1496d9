import { useAccount } from '@/panel/src/data/account-context';
import type { LiveState } from '@/panel/src/data/live-state';
import { useLiveRecord } from '@/panel/src/data/use-live-records';
import { clinicianSchema, type Clinician } from '@/src/records/clinician';
import { COLLECTIONS } from '@/src/records/server-documents';

export function useClinician(): LiveState<Clinician | null> {
  return useLiveRecord(COLLECTIONS.clinician, useAccount().ownerId, clinicianSchema);
}
