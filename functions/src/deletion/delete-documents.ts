import type { DocumentReference, Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Resolves once query is empty, so removeDocument must take its document out of the result. */
export async function drainQuery(
  query: Query,
  removeDocument: (reference: DocumentReference) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const page = await query.select().limit(PAGE_SIZE).get();
    if (page.empty) return;
    await Promise.all(page.docs.map(({ ref }) => removeDocument(ref)));
  }
}

export function deleteDocuments(query: Query): Promise<void> {
  return drainQuery(query, (reference) => reference.delete());
}
