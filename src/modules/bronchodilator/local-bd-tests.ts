import { z } from 'zod';

import { getPreference, type Preference } from '@/src/lib/database/preferences';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';

/** The open tests that this phone runs. Its copy of any other open test may be out of date. */
export const localBdTestIdsPreference: Preference<string[]> = {
  key: 'localBdTestIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Adds bdTestId to the preference, and removes the ids of closed and deleted tests. */
export function markBdTestLocal(writer: RecordWriter, bdTestId: string): void {
  const { database } = writer;
  const openIds = getPreference(database, localBdTestIdsPreference).filter(
    (id) => findRecord(database, 'bdTest', id)?.closedAt === null,
  );
  writer.savePreference(localBdTestIdsPreference, [...openIds, bdTestId]);
}
