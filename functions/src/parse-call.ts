import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import type { ZodType } from 'zod';

/** Throws `unauthenticated` without an ID token, and `invalid-argument` if data fails schema. */
export function parseCall<Data>(
  { auth, data }: CallableRequest,
  schema: ZodType<Data>,
): { uid: string; data: Data } {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  const result = schema.safeParse(data);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new HttpsError('invalid-argument', `${['data', ...path].join('.')}: ${message}`);
  }
  return { uid: auth.uid, data: result.data };
}
