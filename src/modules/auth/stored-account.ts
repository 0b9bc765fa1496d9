import { z } from 'zod';

import type { SecureStorage } from '@/src/lib/secure-storage/secure-storage';
import { readStoredJson } from '@/src/lib/secure-storage/stored-json';
import { clinicianSchema } from '@/src/records/clinician';
import { idSchema } from '@/src/records/fields';

const ACCOUNT_KEY = 'signed-in-account';

const storedAccountSchema = z.object({
  uid: idSchema,
  email: z.string(),
  /** The profile entered at sign-up. The keychain retains it if the database fails to open. */
  signUpProfile: clinicianSchema.nullable(),
});

/** Start-up reads this, and does not wait for Firebase Auth, which can stall for 60 s. */
export type StoredAccount = z.infer<typeof storedAccountSchema>;

export function readStoredAccount(storage: SecureStorage): Promise<StoredAccount | null> {
  return readStoredJson(storage, ACCOUNT_KEY, storedAccountSchema);
}

export function saveStoredAccount(storage: SecureStorage, account: StoredAccount): Promise<void> {
  return storage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export function removeStoredAccount(storage: SecureStorage): Promise<void> {
  return storage.removeItem(ACCOUNT_KEY);
}
