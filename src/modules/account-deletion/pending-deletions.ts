import { z } from 'zod';

import type { SecureStorage } from '@/src/lib/secure-storage/secure-storage';
import { readStoredJson } from '@/src/lib/secure-storage/stored-json';
import { idSchema, instantSchema } from '@/src/records/fields';

const PENDING_DELETIONS_KEY = 'pending-deletions';

const pendingDeletionSchema = z.object({
  uid: idSchema,
  email: z.string(),
  createdAt: instantSchema,
  /** Another device made the request, and the server has confirmed it. */
  isRemote: z.boolean().optional(),
});

/** A deletion that this phone has not finished. It is in the keychain to outlive the database. */
export type PendingDeletion = z.infer<typeof pendingDeletionSchema>;

export async function listPendingDeletions(storage: SecureStorage): Promise<PendingDeletion[]> {
  return (
    (await readStoredJson(storage, PENDING_DELETIONS_KEY, pendingDeletionSchema.array())) ?? []
  );
}

async function listOtherDeletions(storage: SecureStorage, uid: string): Promise<PendingDeletion[]> {
  return (await listPendingDeletions(storage)).filter((deletion) => deletion.uid !== uid);
}

export async function addPendingDeletion(
  storage: SecureStorage,
  deletion: PendingDeletion,
): Promise<void> {
  const otherDeletions = await listOtherDeletions(storage, deletion.uid);
  await storage.setItem(PENDING_DELETIONS_KEY, JSON.stringify([deletion, ...otherDeletions]));
}

export async function removePendingDeletion(storage: SecureStorage, uid: string): Promise<void> {
  await storage.setItem(
    PENDING_DELETIONS_KEY,
    JSON.stringify(await listOtherDeletions(storage, uid)),
  );
}
