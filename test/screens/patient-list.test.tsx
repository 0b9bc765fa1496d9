import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { sessionResults, trials } from '@/src/lib/database/tables';
import type { Patient } from '@/src/records/patient';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildGradedSession, buildSummarySession } from '@/test/builders/summary-session-builder';
import { advanceTime, pressControl, typeText, writeRecords } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';

const MARTA = buildPatient({ studyCode: 'AIRE-2' });
const INES = buildPatient({
  id: 'patient-2',
  firstName: 'Inês',
  lastName: 'Sousa',
  patientIdNo: '40260',
});
const SESSION = buildSummarySession('2026-06-01', { fev1PctPred: 66.9, fev1Z: -2.25 });

function renderList(patients: Patient[], sessions = [SESSION]) {
  return renderApp({
    seed: (writer) => {
      patients.forEach((patient) => writer.saveLocalCopy('patient', patient));
      sessions.forEach((session) => writer.saveLocalCopy('session', session));
    },
  });
}

async function searchPatients(query: string) {
  await typeText('Name or patient ID', query);
  await advanceTime(300);
}

function getListedNames() {
  return screen.queryAllByText(/^(Marta|Inês) /).map((text) => text.props.children);
}

describe('the patient list', () => {
  it('acceptance check 1: a fresh install shows "No patients yet" and Add', async () => {
    await renderApp();

    expect(screen.getByText('No patients yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  });

  it('shows the last test date and FEV1 % predicted', async () => {
    await renderList([MARTA]);

    expect(screen.getByRole('button', { name: /^Marta/ })).toHaveTextContent(/FEV1 67%↓1 Jun 2026/);
  });

  it('marks a fall beyond expected variation', async () => {
    await renderList(
      [{ ...MARTA, diagnoses: ['ipf'] }],
      [
        buildGradedSession('2025-07-01', { fvcL: 3.1 }),
        buildGradedSession('2026-06-01', { fvcL: 2.72 }),
      ],
    );

    expect(
      screen.getByRole('button', { name: /FVC fall beyond expected variation/ }),
    ).toHaveTextContent(/FVC decline/);
  });

  it('marks an unsupervised FEV1', async () => {
    await renderList([MARTA], [{ ...SESSION, isSupervised: false }]);

    expect(screen.getByText('Unsupervised')).toBeOnTheScreen();
  });

  it('shows the date of an FEV1 that is older than the last test', async () => {
    await renderList([MARTA], [SESSION, buildSummarySession('2026-09-01', {}, { type: 'peak' })]);

    expect(screen.getByText('FEV1: 1 Jun 2026')).toBeOnTheScreen();
  });

  it('searches without regard to case, accents or name order', async () => {
    await renderList([MARTA, INES]);

    await searchPatients('SOUSA ines');

    expect(getListedNames()).toEqual(['Inês Sousa']);
  });

  it('shows the empty state when no patient matches', async () => {
    await renderList([MARTA]);

    await searchPatients('Kowalska');

    expect(screen.getByText('No matching patients')).toBeOnTheScreen();
  });

  it('filters by study code', async () => {
    await renderList([MARTA, INES]);

    await pressControl('radio', 'AIRE-2');

    expect(getListedNames()).toEqual(['Marta Nowak']);
  });

  it('clears the filter when no patient has its study code', async () => {
    const { store } = await renderList([MARTA, INES]);
    await pressControl('radio', 'AIRE-2');

    await writeRecords(store, (writer) =>
      writer.saveLocalCopy('patient', { ...MARTA, studyCode: null }),
    );

    expect(getListedNames()).toEqual(['Marta Nowak', 'Inês Sousa']);
  });

  it('flags both patients who share an ID number', async () => {
    await renderList([MARTA, { ...INES, patientIdNo: '402 17' }]);

    expect(screen.getAllByText('Duplicate ID')).toHaveLength(2);
  });

  it('loads the next page at the end of the first', async () => {
    const patientIds = Array.from({ length: 55 }, (_, index) => String(100 + index));
    await renderList(patientIds.map((id) => buildPatient({ id, patientIdNo: id })));

    for (const y of [3150, 3550]) {
      fireEvent.scroll(screen.getAllByText('Marta Nowak')[0], {
        nativeEvent: { contentOffset: { x: 0, y } },
      });
      await advanceTime(300);
    }

    expect(screen.getByText(/^ID 154/)).toBeOnTheScreen();
  });

  it('starts and lists patients without reading samples or results', async () => {
    await renderApp({
      seed: (writer) => {
        writer.saveLocalCopy('patient', MARTA);
        writer.saveLocalCopy('session', SESSION);
        // Any query of a dropped table throws.
        [trials, sessionResults].forEach((table) => writer.database.run(sql`DROP TABLE ${table}`));
      },
    });

    expect(screen.getByText('FEV1 67%↓')).toBeOnTheScreen();
  });
});
