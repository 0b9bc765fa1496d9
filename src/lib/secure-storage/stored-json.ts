import type { ZodType } from 'zod';

import type { SecureStorage } from '@/src/lib/secure-storage/secure-storage';

export async function readStoredJson<Value>(
  storage: SecureStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  return json === null ? null : schema.parse(JSON.parse(json));
}
