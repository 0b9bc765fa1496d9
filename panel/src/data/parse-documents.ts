import type { QueryDocumentSnapshot } from 'firebase/firestore';
import type { z } from 'zod';

import { isTombstone } from '@/src/records/server-documents';

/** Omits tombstones, and skips and counts the documents that schema rejects. */
export function parseDocuments<Item>(
  documents: readonly QueryDocumentSnapshot[],
  schema: z.ZodType<Item>,
): { records: Item[]; skippedCount: number } {
  const liveData = documents
    .map((document) => document.data())
    .filter((data) => !isTombstone(data));
  const records = liveData.flatMap((data) => schema.safeParse(data).data ?? []);
  return { records, skippedCount: liveData.length - records.length };
}
