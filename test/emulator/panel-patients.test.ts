import { randomUUID } from 'node:crypto';

import { getDocsFromServer } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import type { Account } from '@/panel/src/data/account';
import { buildPageQuery } from '@/panel/src/data/page-query';
import { parseDocuments } from '@/panel/src/data/parse-documents';
import {
  buildPatientList,
  findPatientWithSimilarId,
  listStudyCodes,
} from '@/panel/src/patients/patient-queries';
import { insertPatient } from '@/panel/src/patients/patient-writes';
import { patientSchema } from '@/src/records/patient';
import { getDocumentPath } from '@/src/records/server-documents';
import { buildPatient } from '@/test/builders/patient-builder';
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
import { createEmulatorConnection } from '@/test/fakes/emulator-connection';
import { PUNCTUATION_CASES } from '@/test/fixtures/search-cases';

afterAll(closeConnections);

async function createPanelAccount(): Promise<Account> {
  return connectPanel(await createTestAccount());
}

async function searchPatients(account: Account, searchText: string, studyCode = '') {
  const { docs } = await getDocsFromServer(
    buildPageQuery(buildPatientList(account, { searchText, studyCode })),
  );
  return parseDocuments(docs, patientSchema).records;
}

async function searchLastNames(account: Account, searchText: string, studyCode = '') {
  return (await searchPatients(account, searchText, studyCode)).map(({ lastName }) => lastName);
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

  it('returns no match for 100,000 characters', async () => {
    expect(await searchLastNames(account, 'x'.repeat(100_000))).toEqual([]);
  });

  it('lists each study code once', async () => {
    expect(await listStudyCodes(account)).toEqual(['AIRE-2', 'CF-LONG']);
  });
});

describe('punctuation', () => {
  let account: Account;

  beforeAll(async () => {
    account = await createPanelAccount();
  });

  it.each(PUNCTUATION_CASES)('finds %j by %p', async (fields, searchText) => {
    const patient = await createServerPatient(account.ownerId, fields);

    expect(await searchPatients(account, searchText)).toContainEqual(patient);
  });

  it('reports 11-2 as similar to 1-12', async () => {
    const patient = await createServerPatient(account.ownerId, { patientIdNo: '1-12' });

    expect(await findPatientWithSimilarId(account, '11-2', undefined)).toEqual(patient);
  });

  it('saves a patient whose fields have the maximum length and word count', async () => {
    const letters = [...'abcdefghijklmnopqrstuvwxyzαβγδεζηθικλμνξ'];
    const patient = buildPatient({
      id: randomUUID(),
      ownerId: account.ownerId,
      firstName: letters.join('-'),
      lastName: [...letters].reverse().join(' '),
      patientIdNo: letters.slice(0, 20).join('7'),
    });

    expect(await insertPatient(account, patient)).toMatchObject({ status: 'saved' });
  });
});

describe('updateSearchKeys', () => {
  async function createLegacyPatient({ ownerId }: Account) {
    const patient = buildPatient({ id: randomUUID(), ownerId, lastName: "O'Brien" });
    const path = getDocumentPath('patient', patient.id);
    const keys = { sortKey: "o'brien marta", patientIdKey: '40217', searchPrefixes: ["o'brien"] };
    await writeServerDocument(path, { ...patient, ...keys });
    return path;
  }

  function updateSearchKeys({ functions }: Pick<Account, 'functions'>) {
    return httpsCallable(functions, 'updateSearchKeys')();
  }

  it('makes a 1.0.0 patient searchable without punctuation', async () => {
    const account = await createPanelAccount();
    await createLegacyPatient(account);

    await updateSearchKeys(account);

    expect(await searchLastNames(account, 'Marta OBrien')).toEqual(["O'Brien"]);
  });

  it('preserves serverUpdatedAt', async () => {
    const account = await createPanelAccount();
    const path = await createLegacyPatient(account);
    const { serverUpdatedAt } = (await readServerDocument(path))!;

    await updateSearchKeys(account);

    expect(await readServerDocument(path)).toMatchObject({ serverUpdatedAt });
  });

  it("does not modify another clinician's patient", async () => {
    const path = await createLegacyPatient(await createPanelAccount());

    await updateSearchKeys(await createPanelAccount());

    expect(await readServerDocument(path)).toMatchObject({ searchPrefixes: ["o'brien"] });
  });

  it('rejects an unauthenticated caller', async () => {
    await expect(updateSearchKeys(createEmulatorConnection())).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });
});
