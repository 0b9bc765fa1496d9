import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from '@/src/lib/database/database-driver';
import migrations from '@/src/lib/database/migrations/migrations';
import { RecordWriter } from '@/src/lib/database/record-writer';
import { upgradeRecords } from '@/src/lib/database/upgrade-records';
import { moveSettingsToAccount } from '@/src/lib/database/upgrade-settings';

/** Applies all pending migrations in one transaction, then upgrades the stored records. */
export async function migrateDatabase(database: Database): Promise<void> {
  // The Expo migrator uses only the dialect and session that every synchronous driver has.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  await upgradeRecords(database);
  database.transaction(() => moveSettingsToAccount(new RecordWriter(database)));
}
