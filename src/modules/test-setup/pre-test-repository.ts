import { and, desc, eq, sql } from 'drizzle-orm';

import { isHeightDue } from '@/src/clinical/height';
import type { Database } from '@/src/lib/database/database-driver';
import { getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { sessions } from '@/src/lib/database/tables';
import { insertBdTest } from '@/src/modules/bronchodilator/bd-tests-repository';
import { insertSession } from '@/src/modules/sessions/sessions-repository';
import type { BronchodilatorClass, PreTestCheck } from '@/src/records/pre-test-check';
import { toCalendarDate } from '@/src/shared/format/dates';
import type { RootStackParamList } from '@/src/shared/navigation/routes';

const RECENT_CHECK_COUNT = 10;

export type NewForcedTest = RootStackParamList['PreTestCheck'];

export type PreTestAnswers = Pick<PreTestCheck, 'contraindications' | 'purpose' | 'medications'> & {
  /** Null when the height was neither changed nor confirmed. */
  measuredHeightCm: number | null;
};

/** Returns the height that it replaced. */
function saveMeasuredHeight(
  writer: RecordWriter,
  patientId: string,
  measuredHeightCm: number,
): PreTestCheck['replacedHeight'] {
  const { heightCm, heightConfirmedOn } = getRecord(writer.database, 'patient', patientId);
  const now = new Date();
  writer.updateRecord('patient', patientId, {
    heightCm: measuredHeightCm,
    heightConfirmedOn: toCalendarDate(now),
    updatedAt: now.toISOString(),
  });
  return { heightCm, heightConfirmedOn };
}

/** Stores a measured height on the patient first, so that the new session copies it. */
export function insertCheckedSession(
  writer: RecordWriter,
  sessionId: string,
  { patientId, location, sessionType }: NewForcedTest,
  { measuredHeightCm, ...answers }: PreTestAnswers,
): void {
  const replacedHeight =
    measuredHeightCm === null ? null : saveMeasuredHeight(writer, patientId, measuredHeightCm);
  const isHeightCurrent = !isHeightDue(
    getRecord(writer.database, 'patient', patientId),
    new Date(),
  );
  const session = insertSession(writer, {
    id: sessionId,
    type: 'forced',
    patientId,
    location,
    preTestCheck: { ...answers, isHeightCurrent, replacedHeight },
  });
  if (sessionType === 'bd_pre') insertBdTest(writer, session);
}

/** The classes of the patient's latest check in which the question was answered. */
export function listLastDrugClasses(database: Database, patientId: string): BronchodilatorClass[] {
  const hasCheck = sql`json_extract(${sessions.record}, '$.preTestCheck') is not null`;
  const medications = database
    .select({ record: sessions.record })
    .from(sessions)
    .where(and(eq(sessions.patientId, patientId), hasCheck))
    .orderBy(desc(sessions.startedAt))
    .limit(RECENT_CHECK_COUNT)
    .all()
    .map(({ record }) => record.preTestCheck?.medications)
    .find(Boolean);
  return medications?.map(({ drugClass }) => drugClass) ?? [];
}
