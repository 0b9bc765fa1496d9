import { act, screen } from '@testing-library/react-native';

import { diffDetails } from '@/src/clinical/session/correction-offers';
import { getRecord } from '@/src/lib/database/record-rows';
import {
  applySessionEnd,
  startPostSession,
} from '@/src/modules/bronchodilator/bd-tests-repository';
import { closeSession } from '@/src/modules/sessions/sessions-repository';
import type { Patient } from '@/src/records/patient';
import { MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildPreTestCheck } from '@/test/builders/pre-test-check-builder';
import { buildSession } from '@/test/builders/session-builder';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import {
  advanceTime,
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
  writeRecords,
} from '@/test/screens/support/actions';
import { renderOpenBdTest } from '@/test/screens/support/bronchodilator';
import { fillPatientForm } from '@/test/screens/support/patient-form';
import { renderApp } from '@/test/screens/support/render-app';
import { renderResult } from '@/test/screens/support/results';

const OTHER_PATIENT = { ...MAN_AGED_60, id: 'patient-2', patientIdNo: '39105' };
const PREDICTED_3_L = /^FEV1 \(L\), Best 1\.78.*Pred 3\.00/;

async function submitCorrections(label: string) {
  await pressButton(label);
  await advanceTime(100);
}

describe('Correct details', () => {
  async function enterCorrectHeight() {
    const patient = { ...MAN_AGED_60, heightCm: 168 };
    const session = { preTestCheck: buildPreTestCheck({ isHeightCurrent: false }) };
    const app = await renderResult(buildForcedDetails({ patient, session }), [patient]);
    await pressButton('Correct details');
    await typeText('Height', '164');
    return app;
  }

  it('recalculates the result and lists the change in its history', async () => {
    await enterCorrectHeight();

    await pressButton('Save correction');

    expect(screen.getByLabelText(PREDICTED_3_L)).toBeVisible();
    expect(screen.getByText(/Reason: Entered incorrectly Height: 168 cm → 164 cm/)).toBeVisible();
  });

  it('leaves no notice about the old height', async () => {
    await enterCorrectHeight();

    await pressButton('Save correction');

    expect(screen.queryAllByRole('status')).toEqual([]);
  });

  it.each([
    [0, 'Enter the reason for this change.'],
    [201, /200 characters/],
  ])('refuses a reason of %d characters and keeps the entries', async (length, expectedError) => {
    await enterCorrectHeight();

    await typeText('Reason', 'x'.repeat(length));
    await pressButton('Save correction');

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('164');
  });

  it('preselects the other tests of the same visit', async () => {
    const { store } = await enterCorrectHeight();
    const patient = { ...MAN_AGED_60, heightCm: 168 };
    const otherIds = ['second', 'third'];
    await writeRecords(store, (writer) =>
      otherIds.forEach((id) =>
        storeSessionDetails(writer, buildForcedDetails({ patient, session: { id } })),
      ),
    );

    await pressButton('Save correction');
    await submitCorrections('Correct 2 tests');

    const heightsCm = otherIds.map(
      (id) => getRecord(store.database, 'session', id).demographics.heightCm,
    );
    expect(heightsCm).toEqual([164, 164]);
  });

  it("corrects the same mistake in the patient's record", async () => {
    const { store } = await enterCorrectHeight();

    await pressButton('Save correction');

    expect(getRecord(store.database, 'patient', 'patient-1').heightCm).toBe(164);
  });

  it("preserves the patient's record when that offer is declined", async () => {
    const { store } = await enterCorrectHeight();

    await pressControl('checkbox', 'Also correct the patient’s record');
    await pressButton('Save correction');

    expect(getRecord(store.database, 'patient', 'patient-1').heightCm).toBe(168);
  });

  it('records one correction for a double tap', async () => {
    const { findSession } = await enterCorrectHeight();

    await pressButtonTwice('Save correction');

    expect(findSession()?.corrections).toHaveLength(1);
  });

  it('records no correction when nothing changed', async () => {
    const { findSession } = await renderResult();

    await pressButton('Correct details');
    await pressButton('Save correction');

    expect(findSession()?.corrections).toEqual([]);
  });

  it('refuses a date of birth after the test', async () => {
    await renderResult(buildForcedDetails({ session: { startedAt: '2015-06-15T11:00:00.000Z' } }));
    await pressButton('Correct details');

    await typeText('Date of birth', '12/08/2016');
    await pressButton('Save correction');

    expect(screen.getByText(/^The date of birth cannot be after the test/)).toBeVisible();
  });

  it.each([
    ['the wrong patient', [buildPatient(), OTHER_PATIENT], 'Move to another patient'],
    ['a deleted patient', [OTHER_PATIENT], 'Choose a patient'],
  ])("moves a test from %s and uses the new patient's details", async (_, patients, label) => {
    await renderResult(buildForcedDetails(), patients);
    await pressButton('Correct details');

    await pressButton(label);
    await pressButton(/Luca Ferri/);
    await pressButton('Save correction');

    expect(screen.getByText('Luca Ferri · 1 Jun 1966 · ID 39105')).toBeVisible();
    expect(screen.getByLabelText(PREDICTED_3_L)).toBeVisible();
  });

  it("moves a measured height with the test and restores the former patient's", async () => {
    const patient = buildPatient({ heightCm: 177, heightConfirmedOn: '2026-06-01' });
    const preTestCheck = buildPreTestCheck({
      replacedHeight: { heightCm: 160, heightConfirmedOn: '2025-01-10' },
    });
    const { store, findSession } = await renderResult(
      buildForcedDetails({ patient, session: { preTestCheck } }),
      [patient, OTHER_PATIENT],
    );

    for (const name of [
      'Correct details',
      'Move to another patient',
      /Luca Ferri/,
      'Save correction',
    ])
      await pressButton(name);

    expect(findSession()?.demographics.heightCm).toBe(177);
    expect(getRecord(store.database, 'patient', patient.id).heightCm).toBe(160);
  });

  it('moves a test to a patient who is added from the picker', async () => {
    await renderResult();
    for (const name of ['Correct details', 'Move to another patient', 'New patient'])
      await pressButton(name);
    await fillPatientForm();

    await pressButton('Save');
    await pressButton('Save correction');

    expect(screen.getByText('Inês Sousa · 3 Apr 1981 · ID 40260')).toBeVisible();
  });
});

describe('a height of 194 cm that is corrected to 164 cm on the patient', () => {
  const patient = { ...MAN_AGED_60, heightCm: 194, heightConfirmedOn: '2026-06-01' };
  const details = buildForcedDetails({
    patient,
    trials: buildEqualTrials({ fev1L: 2.9, fvcL: 3.7 }),
  });

  beforeEach(() => jest.setSystemTime(new Date('2026-06-01T09:30:00Z')));

  async function correctOnPatientForm() {
    for (const name of ['Back', /^Luca Ferri/, 'Edit patient']) await pressButton(name);
    await typeText('Height', '164');
    await pressButton('Save');
    await pressButton('164 cm is correct');
  }

  it('shows a positive response when it is corrected during the wait', async () => {
    const { store, getBdTest } = await renderOpenBdTest(15, {
      patient,
      preTrials: buildEqualTrials({ fev1L: 2 }),
    });

    await correctOnPatientForm();
    await writeRecords(store, (writer) => {
      startPostSession(writer, { bdTestId: 'bd-test-1', sessionId: 'post', overrideReason: null });
      writer.saveRecord('trial', buildForcedTrial({ sessionId: 'post', fev1L: 2.4 }));
      applySessionEnd(writer, closeSession(writer, 'post', 'completed').session);
    });

    expect(getBdTest().verdict).toBe('positive');
  });

  it('updates an unfinished session before it is resumed', async () => {
    const session = buildSession({ status: 'in_progress' }, patient);
    const { findSession } = await renderResult({ ...details, session }, [patient]);

    await correctOnPatientForm();

    expect(findSession()?.demographics.heightCm).toBe(164);
  });

  it('turns "Possible restriction" of the same day into a normal result', async () => {
    const { findSession } = await renderResult(details, [patient]);
    expect(screen.getByText('Possible restriction')).toBeVisible();

    await correctOnPatientForm();
    await submitCorrections('Correct 1 test');

    expect(findSession()?.interpretation).toBe('normal');
  });

  it('is offered on the result when it arrives from the panel', async () => {
    const { store } = await renderResult(details, [patient]);
    await writeRecords(store, (writer) =>
      writer.saveLocalCopy('patient', { ...patient, heightCm: 164 }),
    );
    expect(screen.getByText(/height 194 cm here, 164 cm in the record/)).toBeVisible();

    await pressButton('Use the patient’s details');
    await submitCorrections('Correct 1 test');

    expect(screen.getByText('Within normal limits')).toBeVisible();
  });
});

describe('Correct other tests', () => {
  const YEARS = ['2015', '2025'];

  /** The patient had one session in each of YEARS before changes were made to her record. */
  async function renderEarlierSessions(changes: Partial<Patient>) {
    const change = diffDetails(buildPatient(), buildPatient(changes), new Date().toISOString());
    const app = await renderApp({
      route: { name: 'CorrectEarlierSessions', params: { patientId: 'patient-1', change } },
      seed(writer) {
        writer.saveRecord('patient', buildPatient(changes));
        for (const year of YEARS) {
          const session = { id: year, startedAt: `${year}-06-15T11:00:00.000Z` };
          storeSessionDetails(writer, buildForcedDetails({ session }));
        }
      },
    });
    const listDemographics = () =>
      YEARS.map((year) => getRecord(app.store.database, 'session', year).demographics);
    return { ...app, listDemographics };
  }

  it('applies the new sex to each session', async () => {
    const { listDemographics } = await renderEarlierSessions({ sex: 'M' });

    await submitCorrections('Correct 2 tests');

    expect(listDemographics()).toMatchObject(Array(2).fill({ sex: 'M' }));
  });

  it('skips a session that is deselected', async () => {
    const { listDemographics } = await renderEarlierSessions({ sex: 'M' });

    await pressControl('checkbox', /Jun 2015/);
    await submitCorrections('Correct 1 test');

    expect(listDemographics()).toMatchObject([{ sex: 'F' }, { sex: 'M' }]);
  });

  it('does not offer a session from before the new date of birth', async () => {
    await renderEarlierSessions({ dob: '2016-08-12' });

    expect(screen.getByText(/^Recorded before the new date of birth/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Correct 1 test' })).toBeVisible();
  });

  it('corrects the others and reports a session that cannot be downloaded offline', async () => {
    const { store, services, listDemographics } = await renderEarlierSessions({ sex: 'M' });
    await act(async () => {
      services.network.setOnline(false);
      store.runTransaction((writer) => writer.deleteLocalCopy('sessionResults', '2025'));
    });

    await submitCorrections('Correct 2 tests');

    expect(listDemographics()).toMatchObject([{ sex: 'M' }, { sex: 'F' }]);
    expect(screen.getByText(/could not be corrected/)).toBeVisible();
  });
});
