import { eq, sql } from 'drizzle-orm';

import { findLatestChange, type ParameterChange } from '@/src/clinical/trend/compare-tests';
import type { Database } from '@/src/lib/database/database-driver';
import { patients, sessions } from '@/src/lib/database/tables';
import { listSupervisedSessions } from '@/src/modules/trends/trends-repository';
import type { Patient } from '@/src/records/patient';
import type { RefSet, Session } from '@/src/records/session';

export type PatientOverview = {
  patient: Patient;
  hasDuplicateId: boolean;
  /** The start of the latest completed session of any type. */
  lastTestAt: string | null;
  /** The latest completed session that has an FEV1 with a predicted value. */
  fev1Session: Session | null;
  latestChange: ParameterChange | null;
};

const completedSessions = sql`${sessions}
  where ${sessions.status} = 'completed' and ${sessions.patientId} = ${patients.id}`;

const lastFev1SessionId = sql`(
  select ${sessions.id} from ${completedSessions} and ${sessions.fev1PctPred} is not null
  order by ${sessions.startedAt} desc limit 1)`;

const hasDuplicateId = sql`exists (
  select 1 from ${patients} other
  where other.patientIdKey = ${patients.patientIdKey} and other.id != ${patients.id})`;

export function findPatientOverview(
  database: Database,
  patientId: string,
  refSet: RefSet,
): PatientOverview | null {
  const overview = database
    .select({
      patient: patients.record,
      hasDuplicateId: hasDuplicateId.mapWith(Boolean),
      lastTestAt: sql<string | null>`(select max(${sessions.startedAt}) from ${completedSessions})`,
      fev1Session: sessions.record,
    })
    .from(patients)
    .leftJoin(sessions, eq(sessions.id, lastFev1SessionId))
    .where(eq(patients.id, patientId))
    .get();
  if (overview === undefined) return null;
  const latestChange = findLatestChange({
    sessions: listSupervisedSessions(database, patientId),
    diagnoses: overview.patient.diagnoses,
    refSet,
  });
  return { ...overview, latestChange };
}
