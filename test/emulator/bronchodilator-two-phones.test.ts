import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';

import { saveDose, startPostSession } from '@/src/modules/bronchodilator/bd-tests-repository';
import { closeExpiredBdTests, listOpenBdTests } from '@/src/modules/bronchodilator/open-bd-tests';
import { findComparison } from '@/src/modules/sessions/session-pairs';
import { completeSession } from '@/src/modules/spirometry/session-ending';
import { downloadPatientSessions } from '@/src/modules/sync/download-patient-sessions';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { closeConnections, createTestAccount } from '@/test/emulator/support/accounts';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import {
  editRecord,
  recordSession,
  registerPatient,
  syncPhones,
} from '@/test/emulator/support/phone-actions';

const DOSE = { drug: 'salbutamol', doseMcg: 400, waitMin: 15 };

let first: Phone;
let second: Phone;
let ids: Record<'preId' | 'postId' | 'bdTestId', string>;

/** The first phone doses a synced forced session and starts its post session. Both phones sync. */
beforeEach(async () => {
  const account = await createTestAccount();
  [first, second] = await Promise.all([createPhone(account), createPhone(account)]);
  const patient = registerPatient(first);
  const preId = recordSession(first, patient);
  await syncPhones(first, second);
  const postId = randomUUID();
  first.store.runTransaction((writer) => {
    const bdTestId = saveDose(writer, preId, {
      ...DOSE,
      dosedAt: addHours(Date.now(), -1).toISOString(),
    });
    startPostSession(writer, { bdTestId, sessionId: postId, overrideReason: null });
    ids = { preId, postId, bdTestId };
  });
  await syncPhones(first, second);
  await downloadPatientSessions(second.client, patient.id);
});
afterEach(closeConnections);

/** FEV1 rises from 2.80 L to 3.30 L. */
function completePostSession() {
  const post = first.findRecord('session', ids.postId)!;
  first.store.runTransaction((writer) => {
    writer.saveRecord(
      'trial',
      buildForcedTrial({ ownerId: post.ownerId, sessionId: post.id, fev1L: 3.3 }),
    );
    completeSession(writer, post);
  });
}

it('syncs the open test and its pre session to the second phone, without the wait', () => {
  const { database } = second.store;

  expect(findComparison(database, ids.bdTestId)).toMatchObject({
    bdTest: { closedAt: null },
    pre: { session: { type: 'bd_pre' } },
  });
  expect(listOpenBdTests(database)).toEqual([]);
});

it('keeps a post session that uploads after the test expired on the second phone', async () => {
  completePostSession();
  second.store.runTransaction((writer) => closeExpiredBdTests(writer, addHours(Date.now(), 13)));
  editRecord(second, 'bdTest', ids.bdTestId, { comment: 'No post test?' });

  await syncPhones(second, first);

  expect(second.findRecord('bdTest', ids.bdTestId)).toMatchObject({
    postId: ids.postId,
    verdict: 'positive',
    comment: 'No post test?',
  });
});
