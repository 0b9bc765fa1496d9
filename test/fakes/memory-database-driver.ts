import { drizzle } from 'drizzle-orm/sql-js';

import type { Database, DatabaseDriver } from '@/src/lib/database/database-driver';
import { statementLogger } from '@/src/lib/database/table-tracker';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';

/** Databases outlive their connections, as files do, and open only with their first key. */
export function createMemoryDatabaseDriver(): DatabaseDriver {
  const files = new Map<string, { database: Database; keyHex: string }>();

  return {
    hasDatabase: async (name) => files.has(name),

    async openDatabase(name, keyHex) {
      const file = files.get(name) ?? {
        database: drizzle(await openSqlJsDatabase(), { logger: statementLogger }),
        keyHex,
      };
      if (file.keyHex !== keyHex) throw new Error('file is not a database');
      files.set(name, file);
      return { database: file.database, close: async () => {} };
    },

    async deleteDatabase(name) {
      files.delete(name);
    },
  };
}
