import { FieldPath, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { warn as logWarning } from 'firebase-functions/logger';

import { buildTable } from '@/functions/src/export/export-table';
import { exportedSessionSchema } from '@/functions/src/export/exported-session';
import { readSessionData } from '@/functions/src/export/read-session-data';
import { SESSION_COLUMNS } from '@/functions/src/export/session-columns';
import { TRIAL_COLUMNS } from '@/functions/src/export/trial-columns';
import { firestore } from '@/functions/src/firebase-admin';
import { parseCall } from '@/functions/src/parse-call';
import { exportRequestSchema, type ExportFilter, type ExportPage } from '@/src/records/export';
import { COLLECTIONS } from '@/src/records/server-documents';

/** At most 32,000 document reads and a response of about 7 MB, of the 32 MB that are allowed. */
const PAGE_SIZE = 2000;

/** Id order makes the trials and results of a page one contiguous range of document paths. */
async function readSessionPage(
  ownerId: string,
  cursor: string | null,
): Promise<QueryDocumentSnapshot[]> {
  const query = firestore
    .collection(COLLECTIONS.session)
    .where('ownerId', '==', ownerId)
    .orderBy(FieldPath.documentId())
    .limit(PAGE_SIZE);
  return (await (cursor === null ? query : query.startAfter(cursor)).get()).docs;
}

/** startedAt is undefined in a tombstone. */
function isInRange(startedAt: string | undefined, filter: ExportFilter): boolean {
  if (startedAt === undefined) return false;
  const { startedFrom, startedUntil } = filter;
  return (!startedFrom || startedAt >= startedFrom) && (!startedUntil || startedAt <= startedUntil);
}

/** Filters one page of the caller's sessions, and returns the rows of both CSV files. */
export const exportSessions = onCall(
  { memory: '1GiB', concurrency: 1 },
  async (call): Promise<ExportPage> => {
    const { uid, data: request } = parseCall(call, exportRequestSchema);
    const page = await readSessionPage(uid, request.cursor);
    const candidates = page.filter((session) => isInRange(session.get('startedAt'), request));
    const sessionData = await readSessionData(candidates, request.studyCode);

    const sessions = sessionData.flatMap((data) => {
      const { data: session, error } = exportedSessionSchema.safeParse(data);
      if (error)
        logWarning('Malformed session', { id: data.id, field: error.issues[0].path.join('.') });
      return session ?? [];
    });
    const trials = sessions.flatMap((source) =>
      source.trials.map((trial) => ({ ...source, trial })),
    );
    return {
      sessions: buildTable(SESSION_COLUMNS, sessions),
      trials: buildTable(TRIAL_COLUMNS, trials),
      malformedCount: sessionData.length - sessions.length,
      scannedCount: page.length,
      nextCursor: page.at(PAGE_SIZE - 1)?.id ?? null,
    };
  },
);
