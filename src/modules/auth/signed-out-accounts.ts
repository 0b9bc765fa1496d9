import { z } from 'zod';

import type { SecureStorage } from '@/src/lib/secure-storage/secure-storage';
import { readStoredJson } from '@/src/lib/secure-storage/stored-json';
import { idSchema } from '@/src/records/fields';

const SIGNED_OUT_ACCOUNTS_KEY = 'signed-out-accounts';

const accountIdentitySchema = z.object({ uid: idSchema, email: z.string() });

export type AccountIdentity = z.infer<typeof accountIdentitySchema>;

/** The accounts whose database remained on this phone at a sign-out. */
export async function listSignedOutAccounts(storage: SecureStorage): Promise<AccountIdentity[]> {
  return (
    (await readStoredJson(storage, SIGNED_OUT_ACCOUNTS_KEY, accountIdentitySchema.array())) ?? []
  );
}

async function listOtherAccounts(storage: SecureStorage, uid: string): Promise<AccountIdentity[]> {
  return (await listSignedOutAccounts(storage)).filter((account) => account.uid !== uid);
}

export async function addSignedOutAccount(
  storage: SecureStorage,
  { uid, email }: AccountIdentity,
): Promise<void> {
  const accounts = [{ uid, email }, ...(await listOtherAccounts(storage, uid))];
  await storage.setItem(SIGNED_OUT_ACCOUNTS_KEY, JSON.stringify(accounts));
}

export async function removeSignedOutAccount(storage: SecureStorage, uid: string): Promise<void> {
  await storage.setItem(
    SIGNED_OUT_ACCOUNTS_KEY,
    JSON.stringify(await listOtherAccounts(storage, uid)),
  );
}
