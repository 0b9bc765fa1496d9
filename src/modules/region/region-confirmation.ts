import { z } from 'zod';

import type { SecureStorage } from '@/src/lib/secure-storage/secure-storage';
import { readStoredJson } from '@/src/lib/secure-storage/stored-json';
import { instantSchema } from '@/src/records/fields';

const CONFIRMATION_KEY = 'region-confirmation';

/** Increment when the wording of a statement changes, so that every phone asks again. */
const STATEMENT_VERSION = 1;

const confirmationSchema = z.object({ statementVersion: z.int(), confirmedAt: instantSchema });

export async function isRegionConfirmed(storage: SecureStorage): Promise<boolean> {
  const confirmation = await readStoredJson(storage, CONFIRMATION_KEY, confirmationSchema);
  return confirmation?.statementVersion === STATEMENT_VERSION;
}

export function saveRegionConfirmation(storage: SecureStorage): Promise<void> {
  const confirmation = {
    statementVersion: STATEMENT_VERSION,
    confirmedAt: new Date().toISOString(),
  };
  return storage.setItem(CONFIRMATION_KEY, JSON.stringify(confirmation));
}
