import { DEFAULT_DOSE_PRESET } from '@/src/clinical/bronchodilator/presets';
import { calculateActualWaitMin, isWaitComplete } from '@/src/clinical/bronchodilator/wait';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { findSessionBdTest, recalculateVerdict } from '@/src/modules/sessions/session-pairs';
import {
  insertSession,
  listTrials,
  saveSessionChanges,
  type NewSessionFields,
} from '@/src/modules/sessions/sessions-repository';
import type { BdTest } from '@/src/records/bd-test';
import type { Session } from '@/src/records/session';

type NewBdTest = { bdTestId: string; sessionFields: Omit<NewSessionFields, 'type'> };
type NewPostSession = { bdTestId: string; sessionId: string; overrideReason: string | null };

/** Starts a bronchodilator test, and returns its pre session. */
export function insertBdTest(
  writer: RecordWriter,
  { bdTestId, sessionFields }: NewBdTest,
): Session {
  const pre = insertSession(writer, { ...sessionFields, type: 'bd_pre', bdPairId: bdTestId });
  writer.saveRecord('bdTest', {
    ...DEFAULT_DOSE_PRESET,
    id: bdTestId,
    ownerId: pre.ownerId,
    patientId: pre.patientId,
    preId: pre.id,
    postId: null,
    dosedAt: null,
    actualWaitMin: null,
    overrideReason: null,
    verdict: 'incomplete',
    comment: null,
    startedAt: pre.startedAt,
    closedAt: null,
  });
  return pre;
}

export function reopenPreSession(writer: RecordWriter, bdTestId: string): void {
  const { preId, dosedAt } = getRecord(writer.database, 'bdTest', bdTestId);
  if (dosedAt !== null) throw new Error(`dosedAt must be null to add trials, received ${dosedAt}`);
  saveSessionChanges(writer, preId, { status: 'in_progress' });
}

/** Returns the id of the post session. A repeated call returns the session that it already made. */
export function startPostSession(
  writer: RecordWriter,
  { bdTestId, sessionId, overrideReason }: NewPostSession,
): string {
  const { database } = writer;
  const bdTest = getRecord(database, 'bdTest', bdTestId);
  if (bdTest.postId !== null) return bdTest.postId;

  const now = new Date();
  const isEarly = !isWaitComplete(bdTest, now);
  if (bdTest.dosedAt === null || (isEarly && overrideReason === null)) {
    throw new Error(`bdTestId "${bdTestId}" needs a completed wait or an overrideReason`);
  }
  const pre = getRecord(database, 'session', bdTest.preId);
  insertSession(writer, {
    id: sessionId,
    type: 'bd_post',
    bdPairId: bdTestId,
    patientId: pre.patientId,
    location: pre.location,
    demographics: pre.demographics,
    refSet: pre.refSet,
  });
  writer.updateRecord('bdTest', bdTestId, {
    postId: sessionId,
    actualWaitMin: calculateActualWaitMin(bdTest.dosedAt, now),
    overrideReason: isEarly ? overrideReason : null,
  });
  return sessionId;
}

const NO_POST_SESSION = { postId: null, actualWaitMin: null, overrideReason: null };

export function closeBdTestWithoutPost(writer: RecordWriter, bdTestId: string): void {
  const closedAt = new Date().toISOString();
  writer.updateRecord('bdTest', bdTestId, { ...NO_POST_SESSION, closedAt });
}

/** The wait ends at the first trial, which a restart or a flat device can delay. */
function closeBdTestWithPost(writer: RecordWriter, { id, dosedAt }: BdTest, post: Session): void {
  const firstTrialAt = listTrials(writer.database, post.id).at(0)?.recordedAt ?? post.startedAt;
  writer.updateRecord('bdTest', id, {
    postId: post.id,
    actualWaitMin:
      dosedAt === null ? null : calculateActualWaitMin(dosedAt, new Date(firstTrialAt)),
    closedAt: new Date().toISOString(),
  });
  recalculateVerdict(writer, id);
}

/**
 * Updates the bronchodilator test of session, if it has one. Call it in the same transaction, after
 * session has been completed, abandoned or deleted.
 */
export function applySessionEnd(writer: RecordWriter, session: Session): void {
  const bdTest = findSessionBdTest(writer.database, session);
  if (bdTest === null) return;
  const status = findRecord(writer.database, 'session', session.id)?.status ?? 'deleted';

  if (session.type === 'bd_pre') {
    if (status === 'deleted') writer.deleteRecord('bdTest', bdTest.id);
    if (status === 'abandoned') closeBdTestWithoutPost(writer, bdTest.id);
  } else if (status === 'deleted') {
    writer.updateRecord('bdTest', bdTest.id, NO_POST_SESSION);
  } else {
    closeBdTestWithPost(writer, bdTest, session);
  }
}
