import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { bdTests } from '@/src/lib/database/tables';
import type { BdTest } from '@/src/records/bd-test';

/** Stores bdTest as started on this phone, which alone continues it, expires it and notifies. */
export function insertOwnBdTest(writer: RecordWriter, bdTest: BdTest): void {
  writer.saveRecord('bdTest', bdTest);
  writer.database
    .update(bdTests)
    .set({ isStartedHere: true })
    .where(eq(bdTests.id, bdTest.id))
    .run();
}

const getOwnOpenTestsQuery = definePreparedQuery((database) =>
  database
    .select({ record: bdTests.record })
    .from(bdTests)
    .where(and(isNull(bdTests.closedAt), eq(bdTests.isStartedHere, true)))
    .prepare(),
);

/** Oldest first. */
export function listOwnOpenBdTests(database: Database): BdTest[] {
  return getOwnOpenTestsQuery(database)
    .all()
    .map((row) => row.record)
    .sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));
}

export function isOwnOpenBdTest(database: Database, bdTestId: string): boolean {
  return listOwnOpenBdTests(database).some(({ id }) => id === bdTestId);
}
