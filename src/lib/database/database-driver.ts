import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

export type DatabaseConnection = { database: Database; close: () => Promise<void> };

export type DatabaseDriver = {
  hasDatabase: (name: string) => Promise<boolean>;
  /** Creates the database if it does not exist. Rejects if keyHex does not decrypt it. */
  openDatabase: (name: string, keyHex: string) => Promise<DatabaseConnection>;
  /** The database must exist and be closed. */
  deleteDatabase: (name: string) => Promise<void>;
};
