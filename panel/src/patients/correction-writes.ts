import { doc, getDocsFromServer, runTransaction, type Transaction } from 'firebase/firestore';
import type { z } from 'zod';

import { buildOwnedQuery, type Account } from '@/panel/src/data/account';
import { TRANSACTION_OPTIONS } from '@/panel/src/patients/patient-writes';
import { correctTest } from '@/src/clinical/session/correct-test';
import {
  hasDetails,
  selectOfferedDetails,
  type DetailsChange,
} from '@/src/clinical/session/correction-offers';
import { addServerTimestamp } from '@/src/lib/firebase/server-timestamp';
import { bdTestSchema } from '@/src/records/bd-test';
import { findResult, resultSchema } from '@/src/records/result';
import {
  getDocumentPath,
  getResultsPath,
  getTrialsPath,
  isTombstone,
} from '@/src/records/server-documents';
import { sessionSchema, type Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { TestDetails } from '@/src/records/test-details';
import { trialSchema } from '@/src/records/trial';
import { getChangedFields } from '@/src/shared/forms/changed-fields';

type Scope = { account: Account; transaction: Transaction };

async function fetchRecord<Item>(
  { account, transaction }: Scope,
  path: string,
  schema: z.ZodType<Item>,
): Promise<Item | null> {
  const data = (await transaction.get(doc(account.firestore, path))).data();
  return !data || isTombstone(data) ? null : schema.parse(data);
}

/** A transaction cannot query. It still detects a change, because details are written with their session. */
async function fetchDetails({ account }: Scope, session: Session): Promise<SessionDetails> {
  const [trials, results] = await Promise.all(
    [getTrialsPath(session.id), getResultsPath(session.id)].map(async (path) => {
      const { docs } = await getDocsFromServer(buildOwnedQuery(account, path));
      return docs.map((document) => document.data());
    }),
  );
  return {
    session,
    trials: trialSchema
      .array()
      .parse(trials)
      .sort((left, right) => left.index - right.index),
    results: resultSchema.array().parse(results),
  };
}

async function fetchTest(scope: Scope, session: Session): Promise<TestDetails> {
  const { bdPairId } = session;
  const bdTest = bdPairId
    ? await fetchRecord(scope, getDocumentPath('bdTest', bdPairId), bdTestSchema)
    : null;
  const sessionIds = bdTest
    ? [bdTest.preId, bdTest.postId].filter((id) => id !== null)
    : [session.id];
  const sessions: SessionDetails[] = [];
  for (const sessionId of sessionIds) {
    const record = await fetchRecord(scope, getDocumentPath('session', sessionId), sessionSchema);
    if (record) sessions.push(await fetchDetails(scope, record));
  }
  return { bdTest, sessions };
}

/** Phones detect a new revision by a later updatedAt, so it must increase whatever the clock says. */
function getCorrectionTime({ sessions }: TestDetails): string {
  const earliestMs = sessions.map(({ session }) => Date.parse(session.updatedAt) + 1);
  return new Date(Math.max(Date.now(), ...earliestMs)).toISOString();
}

/** Writes only the changed fields: the rules refuse a schema default added to a fixed field. */
function writeSession(
  { account, transaction }: Scope,
  original: SessionDetails,
  { session, trials, results }: SessionDetails,
): void {
  const { firestore } = account;
  const sessionChanges = addServerTimestamp(getChangedFields(original.session, session));
  transaction.update(doc(firestore, getDocumentPath('session', session.id)), sessionChanges);
  trials.forEach((trial, offset) => {
    const changes = getChangedFields(original.trials[offset], trial);
    if (Object.keys(changes).length === 0) return;
    transaction.update(doc(firestore, getTrialsPath(session.id), trial.id), changes);
  });
  const resultsPath = getResultsPath(session.id);
  for (const result of results) transaction.set(doc(firestore, resultsPath, result.param), result);
  for (const { param } of original.results) {
    if (!findResult(results, param)) transaction.delete(doc(firestore, resultsPath, param));
  }
}

/** Applies change to the server's current copy of a test. A deleted or moved test is skipped. */
export function saveTestCorrection(
  account: Account,
  { id, patientId }: Session,
  change: DetailsChange,
): Promise<void> {
  async function correctServerTest(transaction: Transaction): Promise<void> {
    const scope = { account, transaction };
    const session = await fetchRecord(scope, getDocumentPath('session', id), sessionSchema);
    if (session?.patientId !== patientId) return;
    const details = selectOfferedDetails(session, change);
    if (!hasDetails(details)) return;

    const original = await fetchTest(scope, session);
    const { bdTest, sessions } = correctTest(
      original,
      { kind: 'patient_record', details },
      getCorrectionTime(original),
    );
    sessions.forEach((corrected, index) =>
      writeSession(scope, original.sessions[index], corrected),
    );
    if (!bdTest || !original.bdTest) return;
    const bdTestChanges = addServerTimestamp(getChangedFields(original.bdTest, bdTest));
    transaction.update(doc(account.firestore, getDocumentPath('bdTest', bdTest.id)), bdTestChanges);
  }

  return runTransaction(account.firestore, correctServerTest, TRANSACTION_OPTIONS);
}
