import { listHistoryEntries } from '@/src/modules/patient-overview/history-repository';
import { findPatientOverview } from '@/src/modules/patient-overview/overview-repository';
import type { BdTest } from '@/src/records/bd-test';
import type { Session } from '@/src/records/session';
import { buildBdPair } from '@/test/builders/bd-test-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSummarySession } from '@/test/builders/summary-session-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';

const PATIENT = buildPatient();

async function createDatabase(sessions: Session[], bdTest?: BdTest) {
  const store = await createMemoryStore();
  store.runTransaction((writer) => {
    writer.saveRecord('patient', PATIENT);
    sessions.forEach((session) => writer.saveRecord('session', session));
    if (bdTest) writer.saveRecord('bdTest', bdTest);
  });
  return store.database;
}

describe('findPatientOverview', () => {
  const forced = buildSummarySession('2026-03-01', { fev1PctPred: 67 });

  it('keeps the last FEV1 when a later test has none', async () => {
    const peakFlow = buildSummarySession('2026-04-01', { pefLps: 6 }, { type: 'peak' });
    const earlier = buildSummarySession('2026-02-01', { fev1PctPred: 80 });
    const database = await createDatabase([forced, peakFlow, earlier]);

    expect(findPatientOverview(database, PATIENT.id, 'GLI')).toMatchObject({
      lastTestAt: peakFlow.startedAt,
      fev1Session: forced,
    });
  });

  it.each(['abandoned', 'in_progress'] as const)('ignores a session that is %s', async (status) => {
    const database = await createDatabase([
      forced,
      buildSummarySession('2026-04-01', { fev1PctPred: 40 }, { status }),
    ]);

    expect(findPatientOverview(database, PATIENT.id, 'GLI')).toMatchObject({
      lastTestAt: forced.startedAt,
      fev1Session: forced,
    });
  });
});

describe('listHistoryEntries', () => {
  const { bdTest, pre, post } = buildBdPair();

  it('returns the newest sessions, up to the limit', async () => {
    const dates = ['2026-02-01', '2026-03-01', '2026-01-01'];
    const database = await createDatabase(dates.map((date) => buildSummarySession(date, {})));

    const entries = listHistoryEntries(database, PATIENT.id, 2);

    expect(entries.map(({ session }) => session.id)).toEqual(['2026-03-01', '2026-02-01']);
  });

  it('returns a bronchodilator pair as one entry', async () => {
    const database = await createDatabase([pre.session, post!.session], bdTest);

    expect(listHistoryEntries(database, PATIENT.id, 5)).toEqual([
      { session: pre.session, bdTest, post: post!.session },
    ]);
  });

  it('returns both sessions of a pair whose bronchodilator test is not in the database', async () => {
    const database = await createDatabase([pre.session, post!.session]);

    expect(listHistoryEntries(database, PATIENT.id, 5)).toHaveLength(2);
  });
});
