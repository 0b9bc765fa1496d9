import { fireEvent, screen, within } from '@testing-library/react-native';

import type { RecordWriter } from '@/src/lib/database/record-writer';
import type { Session } from '@/src/records/session';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { unitsPreference } from '@/src/shared/store/clinic-preferences';
import { buildBdPair } from '@/test/builders/bd-test-builder';
import { buildSpo2Trace } from '@/test/builders/oximetry-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildOximetryDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { buildGradedSession, buildSummarySession } from '@/test/builders/summary-session-builder';
import { buildSymptom } from '@/test/builders/symptom-builder';
import {
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
  writeRecords,
} from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';

const MONTHLY_SESSIONS = [
  buildSummarySession('2026-12-05', { fev1L: 1.9, fvcL: 3.2 }),
  buildSummarySession('2027-01-05', { fev1L: 1.78, fvcL: 3.12 }),
  buildSummarySession('2026-10-10', { fev1L: 1.84, fvcL: 3.3 }),
];

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 7, 12)));

async function openDetail(sessions: Session[] = [], seed?: (writer: RecordWriter) => void) {
  const app = await renderApp({
    seed: (writer) => {
      writer.saveRecord('patient', buildPatient());
      sessions.forEach((session) => writer.saveLocalCopy('session', session));
      seed?.(writer);
    },
  });
  await pressButton(/^Marta Nowak/);
  return app;
}

function getPointLabel(): string {
  return screen.getByRole('button', { name: /Open session$/ }).props.accessibilityLabel;
}

describe('the trend', () => {
  it('acceptance check 10: 3 sessions over 3 months give 3 FEV1 points in date order', async () => {
    await openDetail(MONTHLY_SESSIONS);

    const pointLabels = [getPointLabel()];
    await pressButton('Earlier result');
    pointLabels.unshift(getPointLabel());
    await pressButton('Earlier result');
    pointLabels.unshift(getPointLabel());

    expect(screen.getByLabelText(/^FEV1 trend with 3 results/)).toBeOnTheScreen();
    expect(pointLabels).toEqual([
      expect.stringMatching(/^1.84 L.*10 Oct 2026/),
      expect.stringMatching(/^1.90 L.*5 Dec 2026/),
      expect.stringMatching(/^1.78 L.*5 Jan 2027/),
    ]);
  });

  it('applies the selected parameter and period', async () => {
    await openDetail(MONTHLY_SESSIONS);

    await pressControl('radio', 'FVC');
    await pressControl('radio', '1 month');

    expect(
      screen.getByLabelText('FVC trend with 1 result: 3.12 L on 5 Jan 2027.'),
    ).toBeOnTheScreen();
  });

  it('hides home tests on request', async () => {
    const homeTest = buildSummarySession('2027-01-06', { fev1L: 1.5 }, { isSupervised: false });
    await openDetail([...MONTHLY_SESSIONS, homeTest]);

    await pressControl('checkbox', 'Show home tests');

    expect(screen.getByLabelText(/^FEV1 trend with 3 results/)).toBeOnTheScreen();
  });

  it('applies the units setting', async () => {
    await openDetail(MONTHLY_SESSIONS, (writer) =>
      writer.savePreference(unitsPreference, { ...DEFAULT_UNITS, volume: 'mL' }),
    );

    expect(getPointLabel()).toMatch(/^1780 mL/);
  });

  it('opens the session of the selected point', async () => {
    const { navigation } = await openDetail(MONTHLY_SESSIONS);

    await pressButton('Earlier result');
    await pressButton(/Open session$/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'SpirometryResult',
      params: { sessionId: '2026-12-05' },
    });
  });
});

describe('the session list', () => {
  it('shows a bronchodilator pair as one entry with its verdict', async () => {
    const { bdTest, pre, post } = buildBdPair();

    await openDetail([pre.session, post!.session], (writer) => writer.saveRecord('bdTest', bdTest));

    expect(screen.getByRole('button', { name: /Bronchodilator/ })).toHaveTextContent(
      /Response Positive/,
    );
  });

  it('shows the mean and minimum of an oximetry session', async () => {
    const details = buildOximetryDetails({ samples: buildSpo2Trace([30, 94], [30, 96]) });

    await openDetail([], (writer) => storeSessionDetails(writer, details));

    expect(screen.getByRole('button', { name: /Oximetry/ })).toHaveTextContent(
      /Mean SpO2 95% · Min SpO2 94%/,
    );
  });

  it('shows earlier sessions on request', async () => {
    await openDetail([1, 2, 3, 4, 5, 6].map((day) => buildSummarySession(`2026-03-0${day}`, {})));
    expect(screen.queryByText(/^1 Mar 2026/)).toBeNull();

    await pressButton('Show earlier sessions');

    expect(screen.getByText(/^1 Mar 2026/)).toBeOnTheScreen();
  });
});

describe('the symptom log', () => {
  async function openEntry() {
    await openDetail([], (writer) =>
      writer.saveRecord('symptom', buildSymptom({ date: '2026-06-01' })),
    );
    await pressButton(/1 Jun 2026/);
  }

  it('adds an entry dated today', async () => {
    await openDetail();
    await pressButton('Add symptoms');

    fireEvent.press(within(screen.getByLabelText('Wheeze')).getByRole('radio', { name: /Severe/ }));
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Today/ })).toHaveTextContent(
      /Cough 0Dyspnoea 0Wheeze 3/,
    );
  });

  it('adds one entry on a double tap', async () => {
    await openDetail();
    await pressButton('Add symptoms');

    await pressButtonTwice('Save');

    expect(screen.getAllByText('Cough 0')).toHaveLength(1);
  });

  it.each([
    ['08/01/2027', 'The date cannot be in the future.'],
    ['11/08/1968', 'The date cannot be before the patient was born.'],
  ])('refuses the date %s and keeps the note', async (date, expectedError) => {
    await openEntry();
    await typeText(/^Note/, 'Worse at night');

    await typeText('Date', date);
    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Note/)).toHaveDisplayValue('Worse at night');
  });

  it('edits an entry', async () => {
    await openEntry();

    await typeText(/^Note/, 'Worse at night');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /1 Jun 2026/ })).toHaveTextContent(/Worse at night/);
  });

  it('deletes an entry after the confirmation', async () => {
    await openEntry();

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByText(/^No symptoms logged/)).toBeOnTheScreen();
  });
});

describe('patient detail', () => {
  it('shows the latest change', async () => {
    await openDetail([
      buildGradedSession('2026-02-01', { fev1L: 2.5 }),
      buildGradedSession('2027-01-05', { fev1L: 2 }),
    ]);

    expect(
      screen.getByText(
        'FEV1 change −500 mL (−20.0%) from 1 Feb 2026 to 5 Jan 2027. Fall beyond expected variation.',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the deleted state when sync deletes the patient', async () => {
    const { store } = await openDetail(MONTHLY_SESSIONS);

    await writeRecords(store, (writer) => writer.deleteLocalCopy('patient', 'patient-1'));

    expect(screen.getByText('This patient has been deleted')).toBeOnTheScreen();
  });
});
