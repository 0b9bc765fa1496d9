import { sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import { clinicians } from '@/src/lib/database/tables';
import { DEFAULT_REF_SET } from '@/src/records/clinician';
import type { RefSet } from '@/src/records/session';

const getRefSetQuery = definePreparedQuery((database) =>
  database
    .select({ refSet: sql<RefSet>`json_extract(${clinicians.record}, '$.refSet')` })
    .from(clinicians)
    .prepare(),
);

/** Returns DEFAULT_REF_SET until the clinician record is on this phone. It does not load the logo. */
export function getRefSet(database: Database): RefSet {
  return getRefSetQuery(database).get()?.refSet ?? DEFAULT_REF_SET;
}
