import { randomUUID } from 'node:crypto';

import { getDocsFromServer } from 'firebase/firestore';

import type { Account } from '@/panel/src/data/account';
import { parseDocuments } from '@/panel/src/data/parse-documents';
import { buildPatientSearch, listStudyCodes } from '@/panel/src/patients/patient-queries';
import { insertPatient, savePatientChanges } from '@/panel/src/patients/patient-writes';
import { patientSchema } from '@/src/records/patient';
import { createTombstone, getDocumentPath } from '@/src/records/server-documents';
import { buildPatient } from '@/test/builders/patient-builder';
import {
  closeConnections,
  connectAccount,
  createTestAccount,
} from '@/test/emulator/support/accounts';
import {
  createServerPatient,
  readServerDocument,
  writeServerDocument,
} from '@/test/emulator/support/server-data';

afterAll(closeConnections);

async function createPanelAccount(): Promise<Account> {
  const testAccount = await createTestAccount();
  const { firestore } = await connectAccount(testAccount);
  return { firestore, ownerId: testAccount.uid };
}

async function searchLastNames(account: Account, searchText: string, studyCode = '') {
  const { query, isMatch } = buildPatientSearch(account, { searchText, studyCode });
  const { docs } = await getDocsFromServer(query);
  const { records } = parseDocuments(docs, patientSchema);
  return records.filter(isMatch).map(({ lastName }) => lastName);
}

describe('patient search', () => {
  let account: Account;

  beforeAll(async () => {
    account = await createPanelAccount();
    const patients = [
      { firstName: 'Marta', lastName: 'Nowak', patientIdNo: '40217', studyCode: 'AIRE-2' },
      { firstName: 'Marta', lastName: 'Żak-Łoś', patientIdNo: 'PL-77', studyCode: 'AIRE-2' },
      { firstName: 'Luca', lastName: 'Martini', patientIdNo: '39105', studyCode: 'CF-LONG' },
      { firstName: 'Inês', lastName: 'Sousa', patientIdNo: '40260' },
    ];
    await Promise.all(patients.map((fields) => createServerPatient(account.ownerId, fields)));
  });

  it.each([
    ['', ['Martini', 'Nowak', 'Sousa', 'Żak-Łoś']],
    ['MART', ['Martini', 'Nowak', 'Żak-Łoś']],
    ['marta no', ['Nowak']],
    ['los', ['Żak-Łoś']],
    ['40 217', ['Nowak']],
    ['pl-77', ['Żak-Łoś']],
    ['kowalska', []],
  ])('finds for "%s" the last names %j', async (searchText, expectedLastNames) => {
    expect(await searchLastNames(account, searchText)).toEqual(expectedLastNames);
  });

  it('combines the search text with the study code', async () => {
    expect(await searchLastNames(account, 'mart', 'CF-LONG')).toEqual(['Martini']);
  });

  it('finds nobody for 100,000 characters', async () => {
    expect(await searchLastNames(account, 'x'.repeat(100_000))).toEqual([]);
  });

  it('lists each study code once', async () => {
    expect(await listStudyCodes(account)).toEqual(['AIRE-2', 'CF-LONG']);
  });
});

describe('patient writes', () => {
  let account: Account;

  beforeEach(async () => {
    account = await createPanelAccount();
  });

  function buildOwnPatient(patientIdNo: string) {
    return buildPatient({ id: randomUUID(), ownerId: account.ownerId, patientIdNo });
  }

  it('refuses a new patient whose ID differs from another only in case and spacing', async () => {
    await createServerPatient(account.ownerId, { patientIdNo: 'AB-12' });

    expect(await insertPatient(account, buildOwnPatient('ab - 12'))).toBe('duplicateId');
  });

  it('accepts a repeated insert without creating a second patient', async () => {
    const patient = buildOwnPatient('AB-12');
    await insertPatient(account, patient);

    expect(await insertPatient(account, patient)).toBe('saved');
    expect(await searchLastNames(account, '')).toHaveLength(1);
  });

  it("refuses an edit that takes another patient's ID", async () => {
    await createServerPatient(account.ownerId, { patientIdNo: 'AB-12' });
    const { id } = await createServerPatient(account.ownerId, { patientIdNo: 'AB-13' });

    expect(await savePatientChanges(account, id, { patientIdNo: 'AB-12' })).toBe('duplicateId');
  });

  it("keeps the server's values of the fields that an edit leaves out", async () => {
    const serverFields = { weightKg: 64, companionLinked: true };
    const { id } = await createServerPatient(account.ownerId, serverFields);

    await savePatientChanges(account, id, { lastName: 'Kowalska' });

    expect(await readServerDocument(getDocumentPath('patient', id))).toMatchObject({
      ...serverFields,
      lastName: 'Kowalska',
    });
  });

  it('finds a renamed patient by the new name', async () => {
    const { id } = await createServerPatient(account.ownerId);

    await savePatientChanges(account, id, { lastName: 'Kowalska' });

    expect(await searchLastNames(account, 'kow')).toEqual(['Kowalska']);
  });

  it('leaves a deleted patient deleted', async () => {
    const patient = await createServerPatient(account.ownerId);
    const path = getDocumentPath('patient', patient.id);
    await writeServerDocument(path, createTombstone(patient));

    expect(await savePatientChanges(account, patient.id, { lastName: 'Kowalska' })).toBe('deleted');
    expect(await readServerDocument(path)).not.toHaveProperty('lastName');
  });
});
