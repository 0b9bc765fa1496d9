import { getRandomBytesAsync, randomUUID } from 'expo-crypto';

import { createLocalStore, type LocalStore } from '@/src/lib/database/local-store';
import { migrateDatabase } from '@/src/lib/database/migrate-database';
import type { Services } from '@/src/shared/services/services';

const KEY_BYTE_COUNT = 32;

type StorageServices = Pick<Services, 'databaseDriver' | 'secureStorage'>;

export type AccountDatabase = { store: LocalStore; close: () => Promise<void> };

/** A phone restored from a backup has the database but not its key. */
export class MissingDatabaseKeyError extends Error {
  readonly code = 'missing-database-key';
}

function getDatabaseName(uid: string): string {
  return `spirolume-${uid}.db`;
}

function getKeyName(uid: string): string {
  return `database-key-${uid}`;
}

async function getDatabaseKey(
  { databaseDriver, secureStorage }: StorageServices,
  uid: string,
): Promise<string> {
  const storedKeyHex = await secureStorage.getItem(getKeyName(uid));
  if (storedKeyHex !== null) return storedKeyHex;
  if (await databaseDriver.hasDatabase(getDatabaseName(uid))) {
    throw new MissingDatabaseKeyError(`The keychain has no key for the database of uid "${uid}"`);
  }
  const keyBytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
  const keyHex = Array.from(keyBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStorage.setItem(getKeyName(uid), keyHex);
  return keyHex;
}

/** Never replaces a key or a database that it cannot read: it rejects instead. */
export async function openAccountDatabase(
  services: StorageServices,
  uid: string,
): Promise<AccountDatabase> {
  const keyHex = await getDatabaseKey(services, uid);
  const { database, close } = await services.databaseDriver.openDatabase(
    getDatabaseName(uid),
    keyHex,
  );
  try {
    await migrateDatabase(database);
  } catch (error) {
    await close();
    throw error;
  }
  return { store: createLocalStore({ database, ownerId: uid, createId: randomUUID }), close };
}

/** Uninstalling on iOS deletes the database but leaves the keychain. */
export async function isReinstalled(
  { databaseDriver, secureStorage }: StorageServices,
  uid: string,
): Promise<boolean> {
  if (await databaseDriver.hasDatabase(getDatabaseName(uid))) return false;
  return (await secureStorage.getItem(getKeyName(uid))) !== null;
}

/** The database must be closed. Removing the key first makes a remaining file unreadable. */
export async function deleteAccountDatabase(
  { databaseDriver, secureStorage }: StorageServices,
  uid: string,
): Promise<void> {
  await secureStorage.removeItem(getKeyName(uid));
  if (await databaseDriver.hasDatabase(getDatabaseName(uid))) {
    await databaseDriver.deleteDatabase(getDatabaseName(uid));
  }
}
