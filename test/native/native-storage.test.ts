import '@/test/native/support/mock-native-storage';

import { eq, sql } from 'drizzle-orm';
import { File, Paths } from 'expo-file-system';

import { migrateDatabase } from '@/src/lib/database/migrate-database';
import { sqlcipherDriver } from '@/src/lib/database/sqlcipher-driver';
import { preferences } from '@/src/lib/database/tables';
import { keychainStorage } from '@/src/lib/secure-storage/keychain-storage';
import { keychainEntries, nativeKeychain } from '@/test/native/support/native-keychain';
import { resetNativeSqlite, sqliteState } from '@/test/native/support/native-sqlite';

describe('keychainStorage', () => {
  const USER_KEY = 'firebase:authUser:api-key:[DEFAULT]';

  beforeEach(() => keychainEntries.clear());

  it('returns null for a missing key', async () => {
    expect(await keychainStorage.getItem(USER_KEY)).toBeNull();
  });

  it("keeps the user through Firebase Auth's storage availability check", async () => {
    await keychainStorage.setItem(USER_KEY, '{"uid":"uid-1"}');

    await keychainStorage.setItem('__sak', '1');
    await keychainStorage.removeItem('__sak');

    expect(await keychainStorage.getItem(USER_KEY)).toBe('{"uid":"uid-1"}');
  });

  it('returns null for a removed key', async () => {
    await keychainStorage.setItem(USER_KEY, '{}');

    await keychainStorage.removeItem(USER_KEY);

    expect(await keychainStorage.getItem(USER_KEY)).toBeNull();
  });

  it('rejects on a read error, so that it cannot be taken for a missing key', async () => {
    jest
      .spyOn(nativeKeychain, 'getGenericPasswordForOptions')
      .mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

    await expect(keychainStorage.getItem(USER_KEY)).rejects.toThrow('E_CRYPTO_FAILED');
  });

  it('stores a value for this device only', async () => {
    await keychainStorage.setItem(USER_KEY, '{}');

    expect(keychainEntries.get(USER_KEY)?.accessible).toBe(
      'AccessibleAfterFirstUnlockThisDeviceOnly',
    );
  });
});

describe('sqlcipherDriver', () => {
  const NAME = 'clinic.db';
  const KEY_HEX = 'ab'.repeat(32);
  const WRONG_KEY_HEX = 'cd'.repeat(32);
  const ROW = { key: 'volumeUnit', value: 'mL' };

  async function openSeededDatabase() {
    const connection = await sqlcipherDriver.openDatabase(NAME, KEY_HEX);
    await migrateDatabase(connection.database);
    connection.database.insert(preferences).values(ROW).run();
    return connection;
  }

  async function createClosedDatabase() {
    await (await openSeededDatabase()).close();
  }

  beforeEach(resetNativeSqlite);

  it('reports no database before the first open', async () => {
    expect(await sqlcipherDriver.hasDatabase(NAME)).toBe(false);
  });

  it('finds the file that the library created', async () => {
    await createClosedDatabase();

    expect(await sqlcipherDriver.hasDatabase(NAME)).toBe(true);
  });

  it('reads a stored row after reopening with the same key', async () => {
    await createClosedDatabase();

    const { database } = await sqlcipherDriver.openDatabase(NAME, KEY_HEX);

    expect(database.select().from(preferences).all()).toEqual([ROW]);
  });

  it('rejects a wrong key', async () => {
    await createClosedDatabase();

    await expect(sqlcipherDriver.openDatabase(NAME, WRONG_KEY_HEX)).rejects.toThrow(
      'file is not a database',
    );
  });

  it('deletes a database after a wrong key was rejected', async () => {
    await createClosedDatabase();
    await sqlcipherDriver.openDatabase(NAME, WRONG_KEY_HEX).catch(() => undefined);

    await sqlcipherDriver.deleteDatabase(NAME);

    expect(await sqlcipherDriver.hasDatabase(NAME)).toBe(false);
  });

  it('deletes the write-ahead log with its database', async () => {
    await createClosedDatabase();
    const logFile = new File(Paths.document, 'SQLite', 'clinic.db-wal');
    logFile.create();

    await sqlcipherDriver.deleteDatabase(NAME);

    expect(logFile.exists).toBe(false);
  });

  it('rejects a build without SQLCipher', async () => {
    sqliteState.hasCipher = false;

    await expect(sqlcipherDriver.openDatabase(NAME, KEY_HEX)).rejects.toThrow('useSQLCipher');
  });

  it('finalizes the statements of migrations, writes and reads', async () => {
    const { database } = await openSeededDatabase();

    database.select().from(preferences).get();

    expect(sqliteState.openStatements.size).toBe(0);
  });

  it('finalizes a statement that fails', async () => {
    const { database } = await openSeededDatabase();

    expect(() => database.insert(preferences).values(ROW).run()).toThrow('UNIQUE');

    expect(sqliteState.openStatements.size).toBe(0);
  });

  it('runs a prepared query more than once', async () => {
    const { database } = await openSeededDatabase();
    const condition = eq(preferences.key, sql.placeholder('key'));
    const query = database.select().from(preferences).where(condition).prepare();

    expect([query.get({ key: 'absent' }), query.get({ key: ROW.key })]).toEqual([undefined, ROW]);
  });

  it('rolls a failed transaction back', async () => {
    const { database } = await openSeededDatabase();

    expect(() =>
      database.transaction(() => {
        database.delete(preferences).run();
        throw new Error('write failed');
      }),
    ).toThrow('write failed');

    expect(database.select().from(preferences).all()).toEqual([ROW]);
  });
});
