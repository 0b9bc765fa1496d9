import { sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { clinicians } from '@/src/lib/database/tables';
import { DEFAULT_REF_SET } from '@/src/records/clinician';
import type { RefSet } from '@/src/records/session';

/** Returns DEFAULT_REF_SET until the clinician record is on this phone. It does not load the logo. */
export function getRefSet(database: Database): RefSet {
  const row = database
    .select({ refSet: sql<RefSet>`json_extract(${clinicians.record}, '$.refSet')` })
    .from(clinicians)
    .get();
  return row?.refSet ?? DEFAULT_REF_SET;
}
