import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { patients, sessions } from '@/src/lib/database/tables';
import type { Patient } from '@/src/records/patient';

export type PatientOverview = {
  patient: Patient;
  hasDuplicateId: boolean;
  /** The start of the latest completed session of any type. */
  lastTestAt: string | null;
  /** fev1PctPred and fev1Z come from the latest completed session that has them. */
  fev1PctPred: number | null;
  fev1Z: number | null;
};

const completedSessions = sql`${sessions}
  where ${sessions.status} = 'completed' and ${sessions.patientId} = ${patients.id}`;

const lastFev1SessionId = sql`(
  select ${sessions.id} from ${completedSessions} and ${sessions.fev1PctPred} is not null
  order by ${sessions.startedAt} desc limit 1)`;

const hasDuplicateId = sql`exists (
  select 1 from ${patients} other
  where other.patientIdKey = ${patients.patientIdKey} and other.id != ${patients.id})`;

export function findPatientOverview(database: Database, patientId: string): PatientOverview | null {
  const overview = database
    .select({
      patient: patients.record,
      hasDuplicateId: hasDuplicateId.mapWith(Boolean),
      lastTestAt: sql<string | null>`(select max(${sessions.startedAt}) from ${completedSessions})`,
      fev1PctPred: sessions.fev1PctPred,
      fev1Z: sessions.fev1Z,
    })
    .from(patients)
    .leftJoin(sessions, eq(sessions.id, lastFev1SessionId))
    .where(eq(patients.id, patientId))
    .get();
  return overview ?? null;
}
