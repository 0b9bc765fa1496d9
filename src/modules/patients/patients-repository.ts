import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import { patients } from '@/src/lib/database/tables';
import { getPatientIdKey, getSearchTerms } from '@/src/records/patient-keys';

export const PATIENT_PAGE_SIZE = 50;

export type PatientFilter = { query: string; studyCode: string | null };

/** Ordered by last name, then first name. */
export function listPatientIds(
  database: Database,
  { query, studyCode }: PatientFilter,
  limit: number,
): string[] {
  // Unlike LIKE, instr has no wildcard characters.
  const termConditions = getSearchTerms(query).map(
    (term) => sql`instr(${patients.searchText}, ${term}) > 0`,
  );
  return database
    .select({ id: patients.id })
    .from(patients)
    .where(
      and(studyCode === null ? undefined : eq(patients.studyCode, studyCode), ...termConditions),
    )
    .orderBy(patients.sortKey, patients.id)
    .limit(limit)
    .all()
    .map((row) => row.id);
}

export function listStudyCodes(database: Database): string[] {
  return database
    .selectDistinct({ studyCode: patients.studyCode })
    .from(patients)
    .where(isNotNull(patients.studyCode))
    .orderBy(patients.studyCode)
    .all()
    .flatMap((row) => row.studyCode ?? []);
}

const getPatientsByIdKeyQuery = definePreparedQuery((database) =>
  database
    .select({ id: patients.id })
    .from(patients)
    .where(eq(patients.patientIdKey, sql.placeholder('patientIdKey')))
    .prepare(),
);

/** Whether a patient other than ownPatientId has an equivalent patientIdNo. */
export function hasDuplicateIdNo(
  database: Database,
  patientIdNo: string,
  ownPatientId: string | undefined,
): boolean {
  return getPatientsByIdKeyQuery(database)
    .all({ patientIdKey: getPatientIdKey(patientIdNo) })
    .some(({ id }) => id !== ownPatientId);
}
