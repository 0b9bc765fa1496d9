import { desc, eq } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { symptoms } from '@/src/lib/database/tables';
import type { Symptom } from '@/src/records/symptom';

/** Newest first. */
export function listSymptoms(database: Database, patientId: string, limit: number): Symptom[] {
  return database
    .select({ record: symptoms.record })
    .from(symptoms)
    .where(eq(symptoms.patientId, patientId))
    .orderBy(desc(symptoms.date))
    .limit(limit)
    .all()
    .map((row) => row.record);
}
