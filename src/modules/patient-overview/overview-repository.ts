import { eq, sql } from 'drizzle-orm';

import { findLatestChange, type ParameterChange } from '@/src/clinical/trend/compare-tests';
import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import { patients, sessions } from '@/src/lib/database/tables';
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

// The subqueries name their columns as text, because Drizzle omits table names in a selection.
const completedSessions = sql`${sessions} s
  where s.status = 'completed' and s.patientId = patients.id`;

const OVERVIEW_COLUMNS = {
  patient: patients.record,
  hasDuplicateId: sql`exists (select 1 from ${patients} other
    where other.patientIdKey = patients.patientIdKey and other.id != patients.id)`.mapWith(Boolean),
  lastTestAt: sql<string | null>`(select max(s.startedAt) from ${completedSessions})`,
  fev1Session: sql`(select s.record from ${completedSessions} and s.fev1PctPred is not null
    order by s.startedAt desc limit 1)`.mapWith((json): Session | null => JSON.parse(json)),
  supervisedSessions: sql`(select '[' || coalesce(group_concat(s.record), '') || ']'
    from ${completedSessions} and s.isSupervised)`.mapWith((json): Session[] => JSON.parse(json)),
};

const getOverviewQuery = definePreparedQuery((database) =>
  database
    .select(OVERVIEW_COLUMNS)
    .from(patients)
    .where(eq(patients.id, sql.placeholder('patientId')))
    .prepare(),
);

export function findPatientOverview(
  database: Database,
  patientId: string,
  refSet: RefSet,
): PatientOverview | null {
  const row = getOverviewQuery(database).get({ patientId });
  if (row === undefined) return null;
  const { supervisedSessions, ...overview } = row;
  const history = { sessions: supervisedSessions, diagnoses: row.patient.diagnoses, refSet };
  return { ...overview, latestChange: findLatestChange(history) };
}
