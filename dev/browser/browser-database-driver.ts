import { drizzle } from 'drizzle-orm/sql-js';
import { del, get, set } from 'idb-keyval';
import debounce from 'lodash.debounce';

import type { DatabaseDriver } from '@/src/lib/database/database-driver';
import { statementLogger } from '@/src/lib/database/table-tracker';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';

/** Like WAL on a phone, this avoids a search for a rollback journal before every statement. */
const EXCLUSIVE_LOCKING = 'PRAGMA locking_mode = EXCLUSIVE';

/** Stands in for SQLCipher: sql.js, unencrypted, copied to IndexedDB after each commit. */
export const browserDatabaseDriver: DatabaseDriver = {
  hasDatabase: async (name) => (await get(name)) !== undefined,

  async openDatabase(name) {
    const client = await openSqlJsDatabase(await get<Uint8Array>(name));
    const saveFile = debounce(() => {
      // export() reopens the connection, which resets its pragmas.
      const fileBytes = client.export();
      client.run(EXCLUSIVE_LOCKING);
      return set(name, fileBytes);
    }, 0);
    // The file must exist once it is open, or a reload would be taken for a reinstallation.
    void saveFile();
    await saveFile.flush();

    function logQuery(query: string, parameters: unknown[]): void {
      statementLogger.logQuery(query, parameters);
      if (query.toLowerCase() === 'commit') void saveFile();
    }

    return {
      database: drizzle(client, { logger: { logQuery } }),
      async close() {
        await saveFile.flush();
        client.close();
      },
    };
  },

  deleteDatabase: (name) => del(name),
};
