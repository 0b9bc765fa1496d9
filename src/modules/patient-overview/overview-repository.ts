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

type OverviewStatement = { all: (values: { patientId: string }) => PatientOverview[] };

const completedSessions = sql`${sessions}
  where ${sessions.status} = 'completed' and ${sessions.patientId} = ${patients.id}`;

const lastFev1SessionId = sql`(
  select ${sessions.id} from ${completedSessions} and ${sessions.fev1PctPred} is not null
  order by ${sessions.startedAt} desc limit 1)`;

const hasDuplicateId = sql`exists (
  select 1 from ${patients} other
  where other.patientIdKey = ${patients.patientIdKey} and other.id != ${patients.id})`;

/** Every mounted row runs the query after each saved trial, and building it costs more than running it. */
const statementsByDatabase = new WeakMap<Database, OverviewStatement>();

function prepareStatement(database: Database): OverviewStatement {
  return database
    .select({
      patient: patients.record,
      hasDuplicateId: hasDuplicateId.mapWith(Boolean),
      lastTestAt: sql<string | null>`(select max(${sessions.startedAt}) from ${completedSessions})`,
      fev1PctPred: sessions.fev1PctPred,
      fev1Z: sessions.fev1Z,
    })
    .from(patients)
    .leftJoin(sessions, eq(sessions.id, lastFev1SessionId))
    .where(eq(patients.id, sql.placeholder('patientId')))
    .prepare();
}

export function findPatientOverview(database: Database, patientId: string): PatientOverview | null {
  const statement = statementsByDatabase.get(database) ?? prepareStatement(database);
  statementsByDatabase.set(database, statement);
  return statement.all({ patientId })[0] ?? null;
}
