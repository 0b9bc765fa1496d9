import { randomUUID } from 'node:crypto';

import type { Account } from '@/panel/src/data/account';
import { saveTestCorrection } from '@/panel/src/patients/correction-writes';
import { insertPatient, savePatientChanges } from '@/panel/src/patients/patient-writes';
import { diffDetails } from '@/src/clinical/session/correction-offers';
import { toPatientDocument } from '@/src/records/patient-document';
import { createTombstone, getDocumentPath, getResultsPath } from '@/src/records/server-documents';
import { buildBdPair, MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildEqualTrials } from '@/test/builders/session-details-builder';
import {
  closeConnections,
  connectPanel,
  createTestAccount,
} from '@/test/emulator/support/accounts';
import {
  createServerPatient,
  readServerDocument,
  writeServerDocument,
} from '@/test/emulator/support/server-data';
import { writeServerTest } from '@/test/emulator/support/server-tests';

let account: Account;

beforeEach(async () => {
  account = await connectPanel(await createTestAccount());
});
afterAll(closeConnections);

function readPatient(patientId: string) {
  return readServerDocument(getDocumentPath('patient', patientId));
}

describe('insertPatient', () => {
  function buildOwnPatient(patientIdNo: string) {
    return buildPatient({ id: randomUUID(), ownerId: account.ownerId, patientIdNo });
  }

  it('refuses an ID that differs from another only in case and spacing', async () => {
    await createServerPatient(account.ownerId, { patientIdNo: 'AB-12' });

    expect(await insertPatient(account, buildOwnPatient('ab - 12'))).toEqual({
      status: 'duplicateId',
    });
  });

  it('accepts a repeated call', async () => {
    const patient = buildOwnPatient('AB-12');
    await insertPatient(account, patient);

    expect(await insertPatient(account, patient)).toMatchObject({ status: 'saved' });
  });
});

describe('savePatientChanges', () => {
  it("refuses another patient's ID", async () => {
    await createServerPatient(account.ownerId, { patientIdNo: 'AB-12' });
    const patient = await createServerPatient(account.ownerId, { patientIdNo: 'AB-13' });

    expect(await savePatientChanges(account, patient, { patientIdNo: 'AB-12' })).toEqual({
      status: 'duplicateId',
    });
  });

  it('merges with fields and list items that changed on the server', async () => {
    const base = buildPatient({ id: randomUUID(), ownerId: account.ownerId });
    await createServerPatient(account.ownerId, {
      ...base,
      weightKg: 64,
      companionLinked: true,
      diagnoses: ['copd'],
    });

    await savePatientChanges(account, base, { diagnoses: ['bronchiectasis'] });

    expect(await readPatient(base.id)).toMatchObject({
      weightKg: 64,
      companionLinked: true,
      diagnoses: ['copd', 'bronchiectasis'],
    });
  });

  it('returns a server value that it overwrote', async () => {
    const patient = await createServerPatient(account.ownerId, { weightKg: 64 });

    const outcome = await savePatientChanges(
      account,
      { ...patient, weightKg: 71 },
      { weightKg: 70 },
    );

    expect(outcome).toMatchObject({ overwrittenValues: [{ field: 'weightKg', lostValue: 64 }] });
  });

  it('replaces the search keys of a renamed patient', async () => {
    const patient = await createServerPatient(account.ownerId);

    await savePatientChanges(account, patient, { lastName: 'Kowalska' });

    const json = JSON.stringify(await readPatient(patient.id));
    expect([json.includes('"kow"'), json.includes('nowak')]).toEqual([true, false]);
  });

  it('updates a document without the linkCode field of release 1.1.0', async () => {
    const patient = buildPatient({ id: randomUUID(), ownerId: account.ownerId });
    const { linkCode, ...legacyDocument } = toPatientDocument(patient);
    await writeServerDocument(getDocumentPath('patient', patient.id), legacyDocument);

    await savePatientChanges(account, patient, { weightKg: 70 });

    expect(await readPatient(patient.id)).toMatchObject({ weightKg: 70 });
  });

  it('does not restore a tombstoned patient', async () => {
    const patient = await createServerPatient(account.ownerId);
    await writeServerDocument(getDocumentPath('patient', patient.id), createTombstone(patient));

    expect(await savePatientChanges(account, patient, { lastName: 'Kowalska' })).toEqual({
      status: 'deleted',
    });
  });
});

describe('saveTestCorrection', () => {
  it('recalculates both sessions and the verdict of a pair for 164 cm in place of 194 cm', async () => {
    const { sex, dob } = MAN_AGED_60;
    const patient = await createServerPatient(account.ownerId, { sex, dob, heightCm: 194 });
    const { bdTest, pre, post } = buildBdPair({
      patient,
      bdTest: { id: randomUUID() },
      preTrials: buildEqualTrials({ fev1L: 2 }),
      postTrials: buildEqualTrials({ fev1L: 2.4 }),
    });
    await writeServerTest({ bdTest, sessions: [pre, post!] });

    await saveTestCorrection(
      account,
      pre.session,
      diffDetails(patient, MAN_AGED_60, bdTest.startedAt),
    );

    const paths = [
      getDocumentPath('bdTest', bdTest.id),
      getDocumentPath('session', bdTest.preId),
      `${getResultsPath(bdTest.postId!)}/FEV1`,
    ];
    expect(await Promise.all(paths.map(readServerDocument))).toMatchObject([
      { verdict: 'positive' },
      { corrections: [{ before: { heightCm: 194, verdict: 'negative' } }] },
      { predicted: expect.closeTo(3, 2) },
    ]);
  });
});
