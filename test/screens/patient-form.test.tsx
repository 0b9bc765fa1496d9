import { act, screen } from '@testing-library/react-native';

import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { patients } from '@/src/lib/database/tables';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import {
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
  writeRecords,
} from '@/test/screens/support/actions';
import { fillPatientForm } from '@/test/screens/support/patient-form';
import { renderApp } from '@/test/screens/support/render-app';

const PATIENT = buildPatient({ patientIdNo: 'AB-12' });

async function fillNewPatientForm(seed?: (writer: RecordWriter) => void) {
  const app = await renderApp({ seed });
  await pressButton('Add');
  await fillPatientForm();
  return app;
}

async function openEditForm() {
  const app = await renderApp({
    seed: (writer) => {
      writer.saveRecord('patient', PATIENT);
      storeSessionDetails(writer, buildForcedDetails());
    },
  });
  await pressButton(/^Marta Nowak/);
  await pressButton('Edit patient');
  return app;
}

describe('adding a patient', () => {
  it("leads to the new patient's detail", async () => {
    await fillNewPatientForm();

    await pressButton('Save');

    expect(screen.getByText(/^Female · \d+ y · 172.5 cm$/)).toBeOnTheScreen();
  });

  it('acceptance check 2: a height of 300 blocks saving with a range error', async () => {
    const { store } = await fillNewPatientForm();

    await typeText('Height', '300');
    await pressButton('Save');

    expect(screen.getByText('Enter a height from 50 to 250 cm.')).toBeOnTheScreen();
    expect(store.database.select().from(patients).all()).toEqual([]);
  });

  it("acceptance check 3: another patient's ID number gives a duplicate error", async () => {
    const { store } = await fillNewPatientForm((writer) => writer.saveRecord('patient', PATIENT));

    await typeText('Patient ID number', ' ab-12 ');
    await pressButton('Save');

    expect(screen.getByText('Another patient already has this ID number.')).toBeOnTheScreen();
    expect(store.database.select().from(patients).all()).toHaveLength(1);
  });

  it.each([
    ['No, save as entered', 'Inês Sousa'],
    ['Yes, use their record', 'Marta Nowak'],
  ])('with an ID that differs only in punctuation, "%s" opens %s', async (answer, expectedName) => {
    await fillNewPatientForm((writer) => writer.saveRecord('patient', PATIENT));
    await typeText('Patient ID number', 'A-B12');

    await pressButton('Save');
    await pressButton(answer);

    expect(screen.getByRole('heading', { name: expectedName })).toBeOnTheScreen();
  });

  it('suggests a swap for a height of 70 and a weight of 170', async () => {
    await fillNewPatientForm();
    await typeText('Height', '70');
    await typeText(/^Weight/, '170');

    await pressButton('Save');
    await pressButton('Swap to 170 cm and 70 kg');
    await pressButton('Save');

    expect(screen.getByText(/170 cm · 70 kg$/)).toBeOnTheScreen();
  });

  it('creates one patient on a double tap', async () => {
    const { store } = await fillNewPatientForm();

    await pressButtonTwice('Save');

    expect(store.database.select().from(patients).all()).toHaveLength(1);
  });

  it('keeps the entries when the save fails', async () => {
    const { store } = await fillNewPatientForm();
    setStoreReadOnly(store, true);

    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Sousa');
  });

  it('offers no study code to a nurse', async () => {
    const nurse = buildClinician({ profession: 'nurse', role: 'clinician' });

    await renderApp({
      seed: (writer) => writer.saveLocalCopy('clinician', nurse),
      route: { name: 'PatientForm' },
    });

    expect(screen.getByLabelText(/Contact email/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Study code/)).toBeNull();
  });
});

describe('editing a patient', () => {
  it('shows the change on the detail screen', async () => {
    await openEditForm();

    await typeText(/Study code/, ' aire-2');
    await pressButton('Save');

    expect(screen.getByText('AIRE-2')).toBeOnTheScreen();
  });

  it('keeps an edit that arrived while the form was open', async () => {
    const { store } = await openEditForm();
    await typeText('Last name', 'Kowalska');
    await writeRecords(store, (writer) =>
      writer.saveLocalCopy('patient', { ...PATIENT, weightKg: 68 }),
    );

    await pressButton('Save');

    expect(findRecord(store.database, 'patient', PATIENT.id)).toMatchObject({
      lastName: 'Kowalska',
      weightKg: 68,
    });
  });

  it('merges a diagnosis that arrived while the form was open', async () => {
    const { store } = await openEditForm();
    await pressControl('checkbox', 'COPD');
    await writeRecords(store, (writer) =>
      writer.saveLocalCopy('patient', { ...PATIENT, diagnoses: ['bronchiectasis'] }),
    );

    await pressButton('Save');

    expect(findRecord(store.database, 'patient', PATIENT.id)?.diagnoses).toEqual([
      'bronchiectasis',
      'copd',
    ]);
  });

  it.each([
    ['Date of birth', '12/08/1969', 'CorrectEarlierSessions'],
    ['Weight (optional)', '68', 'PatientDetail'],
  ])('after a change of %s to %s opens %s', async (label, text, expectedRoute) => {
    const { navigation } = await openEditForm();

    await typeText(label, text);
    await pressButton('Save');

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
  });

  it('edits the patient in its header after a second tap opened it for another one', async () => {
    const { store, navigation } = await openEditForm();
    const otherPatient = buildPatient({ id: 'patient-2', patientIdNo: 'CD-34' });
    await writeRecords(store, (writer) => writer.saveLocalCopy('patient', otherPatient));
    await act(async () => navigation.navigate('PatientForm', { patientId: otherPatient.id }));

    await typeText('Height', '168');
    await pressButton('Save');

    expect(findRecord(store.database, 'patient', otherPatient.id)?.heightCm).toBe(168);
    expect(findRecord(store.database, 'patient', PATIENT.id)).toEqual(PATIENT);
  });

  it('asks before discarding an edit', async () => {
    await openEditForm();
    await typeText('Last name', 'Kowalska');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('deleting a patient', () => {
  it('removes the patient and their tests after the confirmation', async () => {
    const { store } = await openEditForm();

    await pressButton('Delete patient');
    await pressButton('Delete');

    expect(screen.getByText('No patients yet')).toBeOnTheScreen();
    expect(findRecord(store.database, 'session', 'session-1')).toBeNull();
  });

  it("removes the patient's detail from the navigation stack", async () => {
    const { navigation } = await openEditForm();

    await pressButton('Delete patient');
    await pressButton('Delete');

    expect(navigation.canGoBack()).toBe(false);
  });

  it('returns to the list after a second deletion', async () => {
    const { store } = await openEditForm();
    await writeRecords(store, (writer) =>
      writer.saveRecord('patient', buildPatient({ id: 'patient-2' })),
    );
    await pressButton('Delete patient');
    await pressButton('Delete');

    for (const name of [/^Marta Nowak/, 'Edit patient', 'Delete patient', 'Delete'])
      await pressButton(name);

    expect(screen.getByText('No patients yet')).toBeOnTheScreen();
  });

  it('keeps the patient when cancelled', async () => {
    const { store } = await openEditForm();

    await pressButton('Delete patient');
    await pressButton('Cancel');

    expect(findRecord(store.database, 'patient', PATIENT.id)).toEqual(PATIENT);
  });
});
