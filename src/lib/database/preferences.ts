import { eq, sql } from 'drizzle-orm';
import type { ZodType } from 'zod';

import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import { preferences } from '@/src/lib/database/tables';

/** A value that is stored on this phone only. */
export type Preference<Value> = { key: string; schema: ZodType<Value>; defaultValue: Value };

const getPreferenceQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(preferences)
    .where(eq(preferences.key, sql.placeholder('key')))
    .prepare(),
);

export function getPreference<Value>(database: Database, preference: Preference<Value>): Value {
  const row = getPreferenceQuery(database).get({ key: preference.key });
  return row ? preference.schema.parse(row.value) : preference.defaultValue;
}

export function upsertPreference<Value>(
  database: Database,
  { key }: Preference<Value>,
  value: Value,
): void {
  database
    .insert(preferences)
    .values({ key, value })
    .onConflictDoUpdate({ target: preferences.key, set: { value } })
    .run();
}
