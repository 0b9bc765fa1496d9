import { drizzle } from 'drizzle-orm/expo-sqlite';
import { File } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { DatabaseDriver } from '@/src/lib/database/database-driver';
import { createFinalizingClient } from '@/src/lib/database/finalizing-client';
import { statementLogger } from '@/src/lib/database/table-tracker';

/** These files remain after the app is killed, and deleteDatabaseAsync does not remove them. */
const JOURNAL_SUFFIXES = ['-wal', '-shm', '-journal'];

function getDatabaseFile(name: string): File {
  return new File(`file://${defaultDatabaseDirectory}`, name);
}

function unlockDatabase(client: SQLiteDatabase, keyHex: string): void {
  // The x'...' form is a raw key, which skips SQLCipher's slow passphrase derivation.
  client.execSync(`PRAGMA key = "x'${keyHex}'"`);
  // Plain SQLite ignores PRAGMA key, and would store patient data unencrypted.
  if (client.getFirstSync('PRAGMA cipher_version') === null) {
    throw new Error('PRAGMA cipher_version returned no row: build expo-sqlite with useSQLCipher');
  }
  // SQLCipher reports a wrong key on the first read.
  client.getFirstSync('SELECT count(*) FROM sqlite_master');
}

/** Every call on a connection is synchronous, so none can overlap a close on another thread. */
export const sqlcipherDriver: DatabaseDriver = {
  hasDatabase: async (name) => getDatabaseFile(name).exists,

  async openDatabase(name, keyHex) {
    // By default, the library returns any open connection to name, which already has a key.
    const client = await openDatabaseAsync(name, { useNewConnection: true });
    try {
      unlockDatabase(client, keyHex);
      // A commit blocks JavaScript until the disk has synced: once with WAL, at least twice without.
      client.execSync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
    } catch (error) {
      client.closeSync();
      throw error;
    }
    return {
      database: drizzle(createFinalizingClient(client), { logger: statementLogger }),
      close: async () => client.closeSync(),
    };
  },

  async deleteDatabase(name) {
    await deleteDatabaseAsync(name);
    for (const suffix of JOURNAL_SUFFIXES) {
      const journalFile = getDatabaseFile(name + suffix);
      if (journalFile.exists) journalFile.delete();
    }
  },
};
