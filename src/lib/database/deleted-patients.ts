import { eq } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import { deletedPatients } from '@/src/lib/database/tables';

/** Call this before the patient's row is deleted, because it copies the record. */
export function markPatientDeleted(database: Database, id: string, isSwept: boolean): void {
  const columns = { isSwept, record: findRecord(database, 'patient', id) ?? undefined };
  database
    .insert(deletedPatients)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: deletedPatients.id, set: columns })
    .run();
}

export function isPatientDeleted(database: Database, id: string): boolean {
  const query = database.select({ id: deletedPatients.id }).from(deletedPatients);
  return query.where(eq(deletedPatients.id, id)).get() !== undefined;
}

export function unmarkPatientDeleted(database: Database, id: string): void {
  database.delete(deletedPatients).where(eq(deletedPatients.id, id)).run();
}
