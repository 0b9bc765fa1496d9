import { inArray } from 'drizzle-orm';

import type { RecordWriter } from '@/src/lib/database/record-writer';
import { clinicians, preferences } from '@/src/lib/database/tables';
import type { Clinician } from '@/src/records/clinician';

/**
 * Release 1.0.0 stored the reference set and the PDF header as preferences. This moves them to the
 * clinician record as an edit, so that the account's other devices receive them.
 */
export function moveSettingsToAccount(writer: RecordWriter): void {
  const { database } = writer;
  const isSetting = inArray(preferences.key, ['refSet', 'reportHeader']);
  const rows = database.select().from(preferences).where(isSetting).all();
  const clinician = database.select({ id: clinicians.id }).from(clinicians).get();
  if (rows.length === 0 || clinician === undefined) return;
  for (const { key, value } of rows) {
    const changes = key === 'refSet' ? { refSet: value } : value;
    writer.updateRecord('clinician', clinician.id, changes as Partial<Clinician>);
  }
  database.delete(preferences).where(isSetting).run();
}
