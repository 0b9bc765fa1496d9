import { randomUUID } from 'node:crypto';

import { httpsCallable } from 'firebase/functions';

import { firestore } from '@/functions/src/firebase-admin';
import { writeSessionDetails } from '@/functions/src/server-writes';
import type { Account } from '@/panel/src/data/account';
import { fetchExport } from '@/panel/src/export/fetch-export';
import type { ExportFilter, ExportTable } from '@/src/records/export';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import { buildBdPair } from '@/test/builders/bd-test-builder';
import { buildSession } from '@/test/builders/session-builder';
import { buildEqualTrials } from '@/test/builders/session-details-builder';
import {
  closeConnections,
  connectPanel,
  createTestAccount,
} from '@/test/emulator/support/accounts';
import { createServerPatient, createServerSession } from '@/test/emulator/support/server-data';
import { createEmulatorConnection } from '@/test/fakes/emulator-connection';

const NO_FILTER: ExportFilter = { studyCode: null, startedFrom: null, startedUntil: null };

let account: Account;
let patient: Patient;

function runExport(filter: Partial<ExportFilter> = {}, signal = new AbortController().signal) {
  return fetchExport(account, { ...NO_FILTER, ...filter }, { signal, onProgress: () => {} });
}

/** The sessions have neither trials nor results. */
async function createSessions(sessionOverrides: Partial<Session>[]) {
  const batch = firestore.batch();
  for (const overrides of sessionOverrides) {
    const session = buildSession({ id: randomUUID(), ...overrides }, patient);
    writeSessionDetails(batch, { session, trials: [], results: [] });
  }
  await batch.commit();
}

function listCells({ columns, rows }: ExportTable, column: string) {
  return rows.map((row) => row[columns.indexOf(column)]);
}

beforeEach(async () => {
  const login = await createTestAccount();
  account = await connectPanel(login);
  patient = await createServerPatient(login.uid, { studyCode: 'AIRE-2' });
});

afterAll(closeConnections);

describe('filters', () => {
  it('excludes other studies and other accounts', async () => {
    const { session } = await createServerSession(patient);
    await createServerSession(await createServerPatient(account.ownerId, { studyCode: 'CF' }));
    await createServerSession(await createServerPatient(randomUUID(), { studyCode: 'AIRE-2' }));

    const { sessions, trials } = await runExport({ studyCode: 'AIRE-2' });

    expect(listCells(sessions, 'session_id')).toEqual([session.id]);
    expect(listCells(trials, 'trial_number')).toEqual([1, 2, 3]);
  });

  it('includes both bounds of the range', async () => {
    const instants = [1, 2, 3, 4].map((day) => `2026-06-0${day}T09:00:00.000Z`);
    await createSessions(instants.map((startedAt) => ({ startedAt })));

    const { sessions } = await runExport({ startedFrom: instants[1], startedUntil: instants[2] });

    expect(listCells(sessions, 'started_at')).toEqual(instants.slice(1, 3));
  });

  it('counts a malformed session and exports the others', async () => {
    await createSessions([{}, { updatedAt: '2026-02-30T09:00:00.000Z' }]);

    const { sessions, malformedCount } = await runExport();

    expect([sessions.rows.length, malformedCount]).toEqual([1, 1]);
  });
});

describe('paging', () => {
  it('exports each of 2,001 sessions once', async () => {
    await createSessions(Array.from({ length: 2001 }, () => ({})));

    const sessionIds = listCells((await runExport()).sessions, 'session_id');

    expect([sessionIds.length, new Set(sessionIds).size]).toEqual([2001, 2001]);
  });

  it('rejects after an abort', async () => {
    const controller = new AbortController();
    const tables = runExport({}, controller.signal);

    controller.abort();

    await expect(tables).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('a bronchodilator test', () => {
  it('has the change from the pre session in its post row', async () => {
    const { bdTest, pre, post } = buildBdPair({
      patient,
      bdTest: { id: randomUUID() },
      preTrials: buildEqualTrials({ fev1L: 2 }),
      postTrials: buildEqualTrials({ fev1L: 2.4 }),
    });
    const batch = firestore.batch().set(firestore.doc(`bdTests/${bdTest.id}`), bdTest);
    [pre, post!].forEach((details) => writeSessionDetails(batch, details));
    await batch.commit();

    const { sessions } = await runExport();

    expect(listCells(sessions, 'bd_fev1_change_l')).toEqual([null, 0.4]);
  });
});

describe('refused calls', () => {
  it('refuses a caller who is not signed in', async () => {
    const exportSessions = httpsCallable(createEmulatorConnection().functions, 'exportSessions');

    await expect(exportSessions({ ...NO_FILTER, cursor: null })).rejects.toMatchObject({
      code: 'functions/unauthenticated',
    });
  });

  it('refuses a reserved id in the cursor', async () => {
    const exportSessions = httpsCallable(account.functions, 'exportSessions');

    await expect(exportSessions({ ...NO_FILTER, cursor: '__x__' })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });
});
