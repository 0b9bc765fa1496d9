import { serverTimestamp } from 'firebase/firestore';

import { SERVER_UPDATED_AT, type ServerDocument } from '@/src/records/server-documents';

/** The security rules refuse a client's write to a top-level document or message without it. */
export function addServerTimestamp(data: object): ServerDocument['data'] {
  return { ...data, [SERVER_UPDATED_AT]: serverTimestamp() };
}
