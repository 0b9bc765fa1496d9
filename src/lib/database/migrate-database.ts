import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from '@/src/lib/database/database-driver';
import migrations from '@/src/lib/database/migrations/migrations';
import { upgradeRecords } from '@/src/lib/database/upgrade-records';

/** Applies all pending migrations in one transaction, then upgrades the stored records. */
export async function migrateDatabase(database: Database): Promise<void> {
  // The Expo migrator uses only the dialect and session that every synchronous driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  await upgradeRecords(database);
}
