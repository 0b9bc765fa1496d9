import type { PatientRecords } from '@/src/modules/sync/orphans-repository';
import type { Session } from '@/src/records/session';
import { getTranslator } from '@/src/shared/i18n/i18n';

const translate = getTranslator('sync');

/** Returns one session for each test: a bronchodilator test has two. */
export function listTests(sessions: Session[]): Session[] {
  return sessions.filter(
    ({ bdPairId }, index) =>
      bdPairId === null || sessions.findIndex((other) => other.bdPairId === bdPairId) === index,
  );
}

/** "2 tests, 1 reminder" */
export function formatRecordCounts(patientRecords: PatientRecords): string {
  const records = { ...patientRecords, session: listTests(patientRecords.session) };
  const parts = (['session', 'symptom', 'reminder', 'message'] as const)
    .filter((recordType) => records[recordType].length > 0)
    .map((recordType) =>
      translate(`recordCount.${recordType}`, { count: records[recordType].length }),
    );
  return parts.join(', ') || translate('recordCount.none');
}
