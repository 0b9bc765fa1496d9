import { getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { insertBdTest } from '@/src/modules/bronchodilator/bd-tests-repository';
import { insertSession } from '@/src/modules/sessions/sessions-repository';
import { isHeightDue } from '@/src/modules/test-setup/pre-test-form';
import type { PreTestCheck } from '@/src/records/pre-test-check';
import type { Session } from '@/src/records/session';
import { toCalendarDate } from '@/src/shared/format/dates';
import type { RootStackParamList } from '@/src/shared/navigation/routes';

export type NewForcedTest = RootStackParamList['PreTestCheck'];

export type PreTestAnswers = Omit<PreTestCheck, 'isHeightCurrent'> & {
  /** Null when the height was neither changed nor confirmed. */
  measuredHeightCm: number | null;
};

/** Stores a measured height on the patient first, so that the new session copies it. */
export function insertCheckedSession(
  writer: RecordWriter,
  { patientId, location, sessionType }: NewForcedTest,
  { measuredHeightCm, ...answers }: PreTestAnswers,
  createId: () => string,
): Session {
  const now = new Date();
  if (measuredHeightCm !== null) {
    writer.updateRecord('patient', patientId, {
      heightCm: measuredHeightCm,
      heightConfirmedOn: toCalendarDate(now),
      updatedAt: now.toISOString(),
    });
  }
  const isHeightCurrent = !isHeightDue(getRecord(writer.database, 'patient', patientId), now);
  const sessionFields = {
    id: createId(),
    patientId,
    location,
    preTestCheck: { ...answers, isHeightCurrent },
  };
  return sessionType === 'bd_pre'
    ? insertBdTest(writer, { bdTestId: createId(), sessionFields })
    : insertSession(writer, { ...sessionFields, type: sessionType });
}
