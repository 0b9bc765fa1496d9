import { drizzle } from 'drizzle-orm/expo-sqlite';
import { File } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { DatabaseDriver } from '@/src/lib/database/database-driver';

async function unlockDatabase(client: SQLiteDatabase, keyHex: string): Promise<void> {
  // The x'...' form is a raw key, which skips SQLCipher's slow passphrase derivation.
  await client.execAsync(`PRAGMA key = "x'${keyHex}'"`);
  // Plain SQLite ignores PRAGMA key, and would store patient data unencrypted.
  if ((await client.getFirstAsync('PRAGMA cipher_version')) === null) {
    throw new Error('PRAGMA cipher_version returned no row: build expo-sqlite with useSQLCipher');
  }
  // SQLCipher reports a wrong key on the first read.
  await client.getFirstAsync('SELECT count(*) FROM sqlite_master');
}

export const sqlcipherDriver: DatabaseDriver = {
  hasDatabase: async (name) => new File(`file://${defaultDatabaseDirectory}`, name).exists,

  async openDatabase(name, keyHex) {
    const client = await openDatabaseAsync(name);
    try {
      await unlockDatabase(client, keyHex);
    } catch (error) {
      await client.closeAsync();
      throw error;
    }
    return { database: drizzle(client), close: () => client.closeAsync() };
  },

  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
