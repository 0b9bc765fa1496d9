import { useAccount } from '@/panel/src/data/account-context';
import type { LiveState } from '@/panel/src/data/live-state';
import { useClinician } from '@/panel/src/data/use-clinician';
import { useLiveRecord, useLiveRecords } from '@/panel/src/data/use-live-records';
import { buildSupervisedSessionsQuery } from '@/panel/src/sessions/session-queries';
import type { TestHistory } from '@/src/clinical/trend/compare-tests';
import { DEFAULT_REF_SET } from '@/src/records/clinician';
import { patientSchema } from '@/src/records/patient';
import { COLLECTIONS } from '@/src/records/server-documents';
import { sessionSchema } from '@/src/records/session';

/** The patient's supervised sessions, with the settings that a comparison needs. */
export function useTestHistory(patientId: string): LiveState<TestHistory> {
  const clinician = useClinician();
  const patient = useLiveRecord(COLLECTIONS.patient, patientId, patientSchema);
  const sessions = useLiveRecords(
    buildSupervisedSessionsQuery(useAccount(), patientId),
    sessionSchema,
  );
  const retry = sessions.retry ?? patient.retry ?? clinician.retry;
  if (sessions.data === undefined || patient.data === undefined || clinician.data === undefined) {
    return { ...sessions, retry, data: undefined };
  }
  const history = {
    sessions: sessions.data,
    diagnoses: patient.data?.diagnoses ?? [],
    refSet: clinician.data?.refSet ?? DEFAULT_REF_SET,
  };
  return { ...sessions, retry, data: history };
}
