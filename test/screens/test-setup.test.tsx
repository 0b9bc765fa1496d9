import { act, screen } from '@testing-library/react-native';

import { findRecord } from '@/src/lib/database/record-rows';
import { bdTests } from '@/src/lib/database/tables';
import { listInProgressSessions } from '@/src/modules/sessions/sessions-repository';
import type { Patient } from '@/src/records/patient';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildPreTestCheck } from '@/test/builders/pre-test-check-builder';
import { buildSession } from '@/test/builders/session-builder';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeOpenBdTest } from '@/test/builders/stored-bd-test';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import {
  advanceTime,
  pressButton,
  pressButtonTwice,
  pressControl,
  pressTab,
  typeText,
  writeRecords,
} from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import { createPairedStore, renderSpirometryTest } from '@/test/screens/support/spirometry';

const OUTDATED_HEIGHT = { heightConfirmedOn: '2020-01-01' };

async function renderTestTab(patientOverrides?: Partial<Patient>) {
  const patient = buildPatient(patientOverrides);
  const app = await renderApp({ store: await createPairedStore(patient) });
  await act(async () =>
    app.navigation.navigate('Tabs', { screen: 'TestTab', params: { patientId: patient.id } }),
  );
  await advanceTime(100);
  return { ...app, listSessions: () => listInProgressSessions(app.store.database) };
}

async function renderPreTestCheck(patientOverrides?: Partial<Patient>) {
  const app = await renderTestTab(patientOverrides);
  await pressButton('Continue');
  return app;
}

describe('the Test tab', () => {
  it('starts the first blow four taps from Patient detail with a remembered device', async () => {
    const { services } = await renderApp({ store: await createPairedStore() });
    await pressButton(/^Marta Nowak/);

    for (const name of ['New test', 'Continue', 'None apply, continue', 'Start trial 1']) {
      await pressButton(name);
    }

    expect(services.deviceLink.isStreaming('spirometer')).toBe(true);
  });

  it('asks for a patient when there is no current one', async () => {
    await renderApp({ store: await createPairedStore() });
    await pressTab('Test');

    await pressButton('Continue');
    await pressButton(/^Marta Nowak/);

    expect(screen.getByText(/166 cm · ID 40217/)).toBeVisible();
  });

  it('remembers the location after a restart', async () => {
    const { store, unmount } = await renderTestTab();
    await pressControl('radio', 'Bedside');
    unmount();

    await renderApp({ store });
    await pressTab('Test');

    expect(screen.getByRole('radio', { name: 'Bedside' })).toBeChecked();
  });

  it('starts one session of the chosen type and location on a double tap', async () => {
    const { listSessions } = await renderTestTab();
    await pressControl('radio', 'Peak flow');
    await pressControl('radio', 'Home');

    await pressButtonTwice('Continue');

    expect(listSessions()).toMatchObject([{ type: 'peak', location: 'home' }]);
  });

  it('counts the waiting bronchodilator tests on its badge', async () => {
    await renderApp({ seed: (writer) => storeOpenBdTest(writer, 5) });

    expect(screen.getByRole('button', { name: 'Test, 1 waiting' })).toHaveTextContent(/1/);
  });

  it('identifies the patient of an unfinished session by date of birth and ID', async () => {
    await renderSpirometryTest({ trials: [buildForcedTrial()] });

    await pressButton('Close');
    await pressButton('Leave');
    await pressTab('Test');

    expect(screen.getByText('Born 12 Aug 1968 · ID 40217')).toBeVisible();
  });

  it('keeps the trials of an abandoned session', async () => {
    const { getSession, getTrials } = await renderSpirometryTest({ trials: [buildForcedTrial()] });
    await pressButton('Close');
    await pressButton('Leave');
    await pressTab('Test');

    await pressButton('Abandon the test of Marta Nowak');
    await pressButton('Abandon test');

    expect(getSession().status).toBe('abandoned');
    expect(getTrials()).toHaveLength(1);
  });

  it('keeps no bronchodilator test that was left before its first trial', async () => {
    const { store } = await renderTestTab();
    await pressControl('radio', 'Bronchodilator');
    await pressButton('Continue');
    await pressButton('None apply, continue');
    expect(store.database.select().from(bdTests).all()).toHaveLength(1);

    await pressButton('Close');
    await pressButton('Leave');

    expect(store.database.select().from(bdTests).all()).toEqual([]);
  });

  it('leads from pairing back to the test', async () => {
    await renderApp({
      seed: (writer) => writer.saveRecord('patient', buildPatient()),
      route: {
        name: 'PreTestCheck',
        params: { patientId: 'patient-1', location: 'office', sessionType: 'forced' },
      },
    });
    await pressButton('None apply, continue');

    await pressButton('Connect the spirometer');
    await advanceTime(1000);
    await pressButton('Connect to Simulated spirometer');
    await pressButton('Back to the test');

    expect(screen.getByText('Start trial 1')).toBeVisible();
  });
});

describe('the pre-test check', () => {
  it('stores a changed height on the patient and in the session', async () => {
    const { store, listSessions } = await renderPreTestCheck(OUTDATED_HEIGHT);

    await typeText('Height', '164,5');
    await pressButton('None apply, continue');

    expect(findRecord(store.database, 'patient', 'patient-1')?.heightCm).toBe(164.5);
    expect(listSessions()).toMatchObject([
      { demographics: { heightCm: 164.5 }, preTestCheck: { isHeightCurrent: true } },
    ]);
  });

  it('counts an unchanged height as current once it is confirmed', async () => {
    const { listSessions } = await renderPreTestCheck(OUTDATED_HEIGHT);

    await pressControl('checkbox', 'Measured today, and unchanged');
    await pressButton('None apply, continue');

    expect(listSessions()[0].preTestCheck?.isHeightCurrent).toBe(true);
  });

  it('records skipped questions as unanswered', async () => {
    const { listSessions } = await renderPreTestCheck(OUTDATED_HEIGHT);

    await pressButton('Skip');

    expect(listSessions()[0].preTestCheck).toEqual({
      isHeightCurrent: false,
      contraindications: null,
      replacedHeight: null,
      purpose: null,
      medications: null,
    });
  });

  it('refuses a height out of range', async () => {
    const { listSessions } = await renderPreTestCheck();

    await typeText('Height', '300');
    await pressButton('None apply, continue');

    expect(screen.getByText(/50 to 250 cm/)).toBeVisible();
    expect(listSessions()).toEqual([]);
  });

  it('records a contraindication without blocking the test', async () => {
    const { listSessions } = await renderPreTestCheck();

    await pressControl('checkbox', 'Aneurysm');
    await pressButton('Continue anyway');

    expect(listSessions()[0].preTestCheck?.contraindications).toEqual(['aneurysm']);
  });

  async function enterTwoMedications() {
    const app = await renderPreTestCheck();
    await pressControl('checkbox', 'LAMA');
    await typeText('Hours since LAMA', '20');
    await pressControl('checkbox', 'SABA');
    await typeText('Hours since SABA', '6,5');
    return app;
  }

  it('records several classes with their hours', async () => {
    const { listSessions } = await enterTwoMedications();

    await pressButton('None apply, continue');

    expect(listSessions()[0].preTestCheck?.medications).toEqual([
      { drugClass: 'saba', hoursSinceDose: 6.5 },
      { drugClass: 'lama', hoursSinceDose: 20 },
    ]);
  });

  it('warns about withholding only for a diagnostic test', async () => {
    await enterTwoMedications();
    expect(screen.getByText(/^LAMA may still be acting/)).toBeVisible();

    await pressControl('radio', 'On usual treatment');

    expect(screen.queryByText(/may still be acting/)).toBeNull();
  });

  it("offers the last visit's classes without their hours", async () => {
    const { store } = await renderPreTestCheck();
    const preTestCheck = buildPreTestCheck({
      medications: [{ drugClass: 'lama', hoursSinceDose: 40 }],
    });
    await writeRecords(store, (writer) =>
      writer.saveRecord('session', buildSession({ preTestCheck })),
    );

    await pressButton('As at the last visit: LAMA');

    expect(screen.getByLabelText('Hours since LAMA')).toHaveDisplayValue('');
  });

  it('asks for confirmation before it stores a height that has jumped', async () => {
    const { listSessions } = await renderPreTestCheck();
    await typeText('Height', '177');
    await pressButton('None apply, continue');
    expect(listSessions()).toEqual([]);

    await pressButton('177 cm is correct');

    expect(listSessions()).toMatchObject([{ demographics: { heightCm: 177 } }]);
  });

  it('offers a test of the same day for correction before the first blow', async () => {
    const { store } = await renderPreTestCheck();
    const session = { startedAt: new Date().toISOString() };
    await writeRecords(store, (writer) =>
      storeSessionDetails(writer, buildForcedDetails({ session })),
    );
    await typeText('Height', '163');

    await pressButton('None apply, continue');
    await pressButton('Correct 1 test');
    await advanceTime(100);

    expect(findRecord(store.database, 'session', 'session-1')?.demographics.heightCm).toBe(163);
    expect(screen.getByText('Start trial 1')).toBeVisible();
  });

  it('starts one session on a double tap', async () => {
    const { listSessions } = await renderPreTestCheck();

    await pressButtonTwice('None apply, continue');

    expect(listSessions()).toHaveLength(1);
  });
});
