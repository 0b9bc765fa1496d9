import type {
  SQLiteBindParams,
  SQLiteDatabase,
  SQLiteExecuteSyncResult,
  SQLiteStatement,
} from 'expo-sqlite';

type StatementResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

function runStatement(
  statement: SQLiteStatement,
  execute: (statement: SQLiteStatement) => StatementResult,
): StatementResult {
  try {
    const result = execute(statement);
    const rows = result.getAllSync();
    return {
      changes: result.changes,
      lastInsertRowId: result.lastInsertRowId,
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  } finally {
    statement.finalizeSync();
  }
}

/**
 * Drizzle prepares a statement for every query and never finalizes it, nor does garbage collection.
 * Each would keep its native memory and bound values until the database closes. The returned client
 * finalizes after every execution, and has only the methods that Drizzle calls.
 */
export function createFinalizingClient(client: SQLiteDatabase): SQLiteDatabase {
  return {
    prepareSync: (source: string) => ({
      executeSync: (parameters: SQLiteBindParams) =>
        runStatement(client.prepareSync(source), (statement) => statement.executeSync(parameters)),
      executeForRawResultSync: (parameters: SQLiteBindParams) =>
        runStatement(client.prepareSync(source), (statement) =>
          statement.executeForRawResultSync(parameters),
        ),
    }),
  } as SQLiteDatabase;
}
