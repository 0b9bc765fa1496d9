import { createBdTest } from '@/src/clinical/bronchodilator/create-bd-test';
import { isWaitComplete } from '@/src/clinical/bronchodilator/wait';
import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { insertOwnBdTest } from '@/src/modules/sessions/own-bd-tests';
import {
  findSessionBdTest,
  getTestDetails,
  recalculateVerdict,
} from '@/src/modules/sessions/session-pairs';
import {
  insertSession,
  refreshPriorDoses,
  saveSessionChanges,
} from '@/src/modules/sessions/sessions-repository';
import type { Dose } from '@/src/records/bd-test';
import type { Session } from '@/src/records/session';

type NewPostSession = { bdTestId: string; sessionId: string; overrideReason: string | null };

const NO_POST_SESSION = { postId: null, actualWaitMin: null, overrideReason: null };

/** Makes a forced session the pre session of a new bronchodilator test, and returns that test's id. */
export function insertBdTest(writer: RecordWriter, pre: Session): string {
  const bdTest = createBdTest(pre);
  saveSessionChanges(writer, pre.id, { type: 'bd_pre', bdPairId: bdTest.id, comment: null });
  insertOwnBdTest(writer, bdTest);
  return bdTest.id;
}

/** Records or edits the dose of an open test. A forced session becomes a pre session only here. */
export function saveDose(writer: RecordWriter, preId: string, dose: Dose): string {
  const pre = getRecord(writer.database, 'session', preId);
  const bdTestId = pre.bdPairId ?? insertBdTest(writer, pre);
  writer.updateRecord('bdTest', bdTestId, dose);
  refreshPriorDoses(writer, pre.patientId, pre.startedAt);
  return bdTestId;
}

export function reopenPreSession(writer: RecordWriter, pre: Session): void {
  const dosedAt = findSessionBdTest(writer.database, pre)?.dosedAt;
  if (dosedAt) throw new Error(`dosedAt must be null to add trials, received ${dosedAt}`);
  saveSessionChanges(writer, pre.id, { status: 'in_progress' });
}

export function startPostSession(
  writer: RecordWriter,
  { bdTestId, sessionId, overrideReason }: NewPostSession,
): void {
  const { database } = writer;
  const bdTest = getRecord(database, 'bdTest', bdTestId);
  if (bdTest.postId !== null) throw new Error(`bdTestId "${bdTestId}" already has a post session`);
  const isEarly = !isWaitComplete(bdTest, new Date());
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
    overrideReason: isEarly ? overrideReason : null,
  });
}

export function closeBdTestWithoutPost(writer: RecordWriter, bdTestId: string): void {
  const closedAt = new Date().toISOString();
  writer.updateRecord('bdTest', bdTestId, { ...NO_POST_SESSION, closedAt });
}

/** Another device can correct or move the pre session while the post session is in progress. */
function closeBdTestWithPost(writer: RecordWriter, bdTestId: string, postId: string): void {
  const [pre, storedPost] = getTestDetails(writer.database, postId).sessions;
  const { patientId, demographics } = pre.session;
  const post = evaluateSession(
    { ...storedPost.session, patientId, demographics },
    storedPost.trials,
  );
  writer.saveRecord('session', post.session);
  writer.saveRecord('sessionResults', { id: postId, results: post.results });
  writer.updateRecord('bdTest', bdTestId, { postId, closedAt: new Date().toISOString() });
  recalculateVerdict(writer, bdTestId);
}

/**
 * Updates the bronchodilator test of session, if it has one. Call it in the same transaction, after
 * session has been completed, abandoned or deleted.
 */
export function applySessionEnd(writer: RecordWriter, session: Session): void {
  const bdTest = findSessionBdTest(writer.database, session);
  if (bdTest === null) return;
  const status = findRecord(writer.database, 'session', session.id)?.status ?? 'deleted';

  if (session.id === bdTest.preId) {
    if (status === 'deleted') writer.deleteRecord('bdTest', bdTest.id);
    if (status === 'abandoned') closeBdTestWithoutPost(writer, bdTest.id);
  } else if (status === 'deleted') {
    writer.updateRecord('bdTest', bdTest.id, NO_POST_SESSION);
  } else {
    closeBdTestWithPost(writer, bdTest.id, session.id);
  }
}
