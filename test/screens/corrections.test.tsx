import { act, screen } from '@testing-library/react-native';

import { getRecord } from '@/src/lib/database/record-rows';
import type { Patient } from '@/src/records/patient';
import { MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import {
  advanceTime,
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
} from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import { renderResult } from '@/test/screens/support/results';

const OTHER_PATIENT = { ...MAN_AGED_60, id: 'patient-2', patientIdNo: '39105' };
const PREDICTED_3_L = /^FEV1 \(L\), Best 1\.78.*Pred 3\.00/;

describe('Correct details', () => {
  async function enterCorrectHeight() {
    const patient = { ...MAN_AGED_60, heightCm: 146 };
    const app = await renderResult(buildForcedDetails({ patient }), [patient]);
    await pressButton('Correct details');
    await typeText('Height', '164');
    return app;
  }

  it('recalculates the result and notes the previous height', async () => {
    await enterCorrectHeight();

    await pressButton('Save correction');

    expect(screen.getByLabelText(PREDICTED_3_L)).toBeVisible();
    expect(screen.getByText(/^Details corrected on .* Before: .*146 cm/)).toBeVisible();
  });

  it("corrects the same mistake in the patient's record", async () => {
    const { store } = await enterCorrectHeight();

    await pressButton('Save correction');

    expect(getRecord(store.database, 'patient', 'patient-1').heightCm).toBe(164);
  });

  it("leaves the patient's record when that offer is declined", async () => {
    const { store } = await enterCorrectHeight();

    await pressControl('checkbox', 'Also correct the patient’s record');
    await pressButton('Save correction');

    expect(getRecord(store.database, 'patient', 'patient-1').heightCm).toBe(146);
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

    expect(screen.getByLabelText('Luca Ferri · 1 Jun 1966 · ID 39105')).toBeVisible();
    expect(screen.getByLabelText(PREDICTED_3_L)).toBeVisible();
  });
});

describe('Correct earlier tests', () => {
  const YEARS = ['2015', '2025'];

  /** The patient had one session in each of YEARS before changes were made to her record. */
  async function renderEarlierSessions(changes: Partial<Patient>) {
    const app = await renderApp({
      route: { name: 'CorrectEarlierSessions', params: { patientId: 'patient-1' } },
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

  async function submitCorrections(label: string) {
    await pressButton(label);
    await advanceTime(100);
  }

  it('applies the new sex to each session and keeps the height of its day', async () => {
    const { listDemographics } = await renderEarlierSessions({ sex: 'M', heightCm: 170 });

    await submitCorrections('Correct 2 tests');

    expect(listDemographics()).toMatchObject(Array(2).fill({ sex: 'M', heightCm: 166 }));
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
