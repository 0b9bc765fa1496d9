import { subMinutes } from 'date-fns/subMinutes';

import type { RecordWriter } from '@/src/lib/database/record-writer';
import { insertOwnBdTest } from '@/src/modules/sessions/own-bd-tests';
import { buildBdPair } from '@/test/builders/bd-test-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';

export type StoredBdTestOptions = NonNullable<Parameters<typeof buildBdPair>[0]>;

/** Stores the pair of buildBdPair with its patient. */
export function storeBdTest(writer: RecordWriter, options: StoredBdTestOptions = {}) {
  const pair = buildBdPair(options);
  writer.saveRecord('patient', options.patient ?? buildPatient());
  insertOwnBdTest(writer, pair.bdTest);
  storeSessionDetails(writer, pair.pre);
  if (pair.post) storeSessionDetails(writer, pair.post);
  return pair;
}

/** Stores an open test, dosed elapsedMin ago and 10 min after its start. Null leaves it undosed. */
export function storeOpenBdTest(
  writer: RecordWriter,
  elapsedMin: number | null,
  options: StoredBdTestOptions = {},
) {
  const startedAt = subMinutes(Date.now(), (elapsedMin ?? 0) + 10).toISOString();
  const dosedAt = elapsedMin === null ? null : subMinutes(Date.now(), elapsedMin).toISOString();
  const bdTest = { startedAt, dosedAt, ...options.bdTest };
  return storeBdTest(writer, { ...options, bdTest, postTrials: null });
}
