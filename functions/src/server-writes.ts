import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';

import { firestore } from '@/functions/src/firebase-admin';
import {
  getDocumentPath,
  listDetailDocuments,
  SERVER_UPDATED_AT,
  toSessionDocument,
} from '@/src/records/server-documents';
import type { SessionDetails } from '@/src/records/session-details';

/** A WriteBatch or a Transaction. */
type AtomicWriter = { set: (reference: DocumentReference, data: object) => unknown };

/** Adds the server timestamp, without which a write never reaches a phone. */
export function addServerTimestamp<Fields extends object>(
  fields: Fields,
): Fields & { [SERVER_UPDATED_AT]: FieldValue } {
  return { ...fields, [SERVER_UPDATED_AT]: FieldValue.serverTimestamp() };
}

/** Adds a new session with its trials and results to writer. The caller commits. */
export function writeSessionDetails(writer: AtomicWriter, details: SessionDetails): void {
  writer.set(
    firestore.doc(getDocumentPath('session', details.session.id)),
    addServerTimestamp(toSessionDocument(details.session)),
  );
  for (const { path, data } of listDetailDocuments(details)) writer.set(firestore.doc(path), data);
}
