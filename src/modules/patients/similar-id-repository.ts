import { and, like, ne } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { patients } from '@/src/lib/database/tables';
import type { Patient } from '@/src/records/patient';
import { getPatientIdKey, toSearchKey } from '@/src/records/patient-keys';

/** Returns a patient other than ownPatientId whose ID number differs only in punctuation. */
export function findPatientWithSimilarId(
  database: Database,
  patientIdNo: string,
  ownPatientId: string | undefined,
): Patient | null {
  const row = database
    .select({ record: patients.record })
    .from(patients)
    .where(
      and(
        // The key of the ID number is the last word of searchText, and contains no wildcard.
        like(patients.searchText, `% ${toSearchKey(patientIdNo)}`),
        ne(patients.patientIdKey, getPatientIdKey(patientIdNo)),
        ownPatientId === undefined ? undefined : ne(patients.id, ownPatientId),
      ),
    )
    .limit(1)
    .get();
  return row?.record ?? null;
}
