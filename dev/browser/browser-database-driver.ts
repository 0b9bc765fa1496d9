import { drizzle } from 'drizzle-orm/sql-js';
import { clear, createStore, keys, promisifyRequest, set, values, type UseStore } from 'idb-keyval';
import type { Database as SqlJsDatabase, SqlValue, Statement as SqlJsStatement } from 'sql.js';

import type { DatabaseDriver } from '@/src/lib/database/database-driver';
import { statementLogger } from '@/src/lib/database/table-tracker';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';

type Statement = { query: string; parameters: SqlValue[] };

/** The values of an IndexedDB store, in key order. */
type StoredValues = [fileBytes?: Uint8Array, ...commits: Statement[][]];

function getStore(name: string): UseStore {
  return createStore(name, 'database');
}

/** Applies the stored commits to the stored file, and replaces them with the resulting file. */
async function restoreDatabase(store: UseStore): Promise<SqlJsDatabase> {
  const [fileBytes, ...commits] = (await values(store)) as StoredValues;
  const client = await openSqlJsDatabase(fileBytes);
  for (const { query, parameters } of commits.flat()) client.run(query, parameters);
  await store('readwrite', (objectStore) => {
    objectStore.clear();
    objectStore.put(client.export(), 0);
    return promisifyRequest(objectStore.transaction);
  });
  // Like WAL on a phone, this avoids a search for a rollback journal before every statement.
  return client.run('PRAGMA locking_mode = EXCLUSIVE');
}

/** Drizzle's all() never frees one of its statements. This frees each when the next is prepared. */
function createFreeingClient(client: SqlJsDatabase): SqlJsDatabase {
  let statement: SqlJsStatement | undefined;
  function prepare(query: string): SqlJsStatement {
    statement?.free();
    statement = client.prepare(query);
    return statement;
  }
  return { prepare } as SqlJsDatabase;
}

/**
 * Stands in for SQLCipher: sql.js, unencrypted. A commit appends its statements to IndexedDB, so its
 * cost does not grow with the database.
 */
export const browserDatabaseDriver: DatabaseDriver = {
  hasDatabase: async (name) => (await keys(getStore(name))).length > 0,

  async openDatabase(name) {
    const store = getStore(name);
    const client = await restoreDatabase(store);
    const statements: Statement[] = [];
    let beginIndex = 0;
    let commitCount = 0;
    let lastWrite = Promise.resolve();

    function logQuery(query: string, parameters: unknown[]): void {
      statementLogger.logQuery(query, parameters);
      if (/^select/i.test(query)) return;
      if (/^begin/i.test(query)) beginIndex = statements.length;
      statements.push({ query, parameters: parameters as SqlValue[] });
      if (/^rollback$/i.test(query)) statements.splice(beginIndex);
      if (/^commit$/i.test(query)) lastWrite = set(++commitCount, statements.splice(0), store);
    }

    return {
      database: drizzle(createFreeingClient(client), { logger: { logQuery } }),
      async close() {
        await lastWrite;
        client.close();
      },
    };
  },

  deleteDatabase: (name) => clear(getStore(name)),
};
