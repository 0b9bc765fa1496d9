import { act, fireEvent, screen } from '@testing-library/react-native';

import { listReminders } from '@/src/modules/reminders/reminders-repository';
import type { Reminder } from '@/src/records/reminder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildReminder } from '@/test/builders/reminder-builder';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import {
  pressButton,
  pressButtonTwice,
  pressControl,
  typeText,
  writeRecords,
} from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';

const UPDATED_AT = '2026-06-01T09:00:00.000Z';

async function openPatientDetail(reminder?: Partial<Reminder>) {
  const app = await renderApp({
    seed(writer) {
      writer.saveLocalCopy('patient', buildPatient());
      if (reminder) {
        writer.saveLocalCopy('reminder', buildReminder({ updatedAt: UPDATED_AT, ...reminder }));
      }
    },
  });
  await pressButton(/Marta Nowak/);
  return { ...app, listStoredReminders: () => listReminders(app.store.database, 'patient-1') };
}

async function openNewReminder() {
  const app = await openPatientDetail();
  await pressButton('Add reminder');
  return app;
}

async function openReminder(reminder: Partial<Reminder> = {}) {
  const app = await openPatientDetail(reminder);
  await pressButton(/Test · 08:00/);
  return app;
}

describe('reminder form', () => {
  it('stores the time as HH:mm and Sunday as day 0', async () => {
    const { listStoredReminders } = await openReminder({ days: [3] });

    await typeText('Time', '7.30');
    await pressControl('checkbox', 'Sun');
    await pressButton('Save');

    expect(listStoredReminders()).toMatchObject([{ timeLocal: '07:30', days: [0, 3] }]);
    expect(screen.getByText('Wed, Sun')).toBeOnTheScreen();
  });

  it('refuses a reminder with no days and keeps the message', async () => {
    const { listStoredReminders } = await openReminder({ days: [1] });
    await typeText('Message', 'Blow before breakfast');

    await pressControl('checkbox', 'Mon');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Blow before breakfast');
    expect(listStoredReminders()).toMatchObject([{ days: [1] }]);
  });

  it.each([
    ['an impossible time', 'Time', '25:00', 'Enter a time from 00:00 to 23:59.'],
    ['a blank message', 'Message', '  ', 'Enter the message for the patient.'],
    ['an oversized message', 'Message', 'a'.repeat(201), 'Use 200 characters or fewer.'],
  ])('refuses %s and keeps the text', async (_, label, text, expectedError) => {
    await openNewReminder();

    await typeText(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
  });

  it('changes the default message with the kind', async () => {
    await openNewReminder();

    await pressControl('radio', 'Medication');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Time to take your medication.');
  });

  it('keeps a typed message when the kind changes', async () => {
    await openNewReminder();
    await typeText('Message', 'Two puffs');

    await pressControl('radio', 'Medication');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Two puffs');
  });

  it('stores one reminder after a double tap', async () => {
    const { listStoredReminders } = await openNewReminder();

    await pressButtonTwice('Save');

    expect(listStoredReminders()).toHaveLength(1);
  });

  it('stays open after a failed save', async () => {
    const { store } = await openNewReminder();
    setStoreReadOnly(store, true);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });

  it('keeps a change to another field that arrived while the form was open', async () => {
    const { store, listStoredReminders } = await openReminder();
    const serverCopy = { ...listStoredReminders()[0], active: false };
    await writeRecords(store, (writer) => writer.saveLocalCopy('reminder', serverCopy));

    await typeText('Time', '09:00');
    await pressButton('Save');

    expect(listStoredReminders()).toMatchObject([{ timeLocal: '09:00', active: false }]);
  });

  it('merges the days as a set with a change that arrived while the form was open', async () => {
    const { store, listStoredReminders } = await openReminder({ days: [1] });
    const serverCopy = { ...listStoredReminders()[0], days: [1, 3] };
    await writeRecords(store, (writer) => writer.saveLocalCopy('reminder', serverCopy));

    await pressControl('checkbox', 'Fri');
    await pressButton('Save');

    expect(listStoredReminders()[0].days.sort()).toEqual([1, 3, 5]);
  });

  it('deactivates a reminder', async () => {
    await openReminder();

    await act(async () => fireEvent(screen.getByLabelText('Active'), 'valueChange', false));
    await pressButton('Save');

    expect(screen.getByText('Inactive')).toBeOnTheScreen();
  });

  it('deletes a reminder after confirmation', async () => {
    await openReminder();

    await pressButton('Delete reminder');
    await pressButton('Delete');

    expect(screen.getByText(/No reminders yet/)).toBeOnTheScreen();
  });
});

describe('delivery state', () => {
  it('shows a failed delivery', async () => {
    await openPatientDetail({ deliveryState: 'failed', deliveryUpdatedAt: UPDATED_AT });

    expect(screen.getByText('Not delivered, retrying')).toBeOnTheScreen();
  });

  it('shows the offline status after an offline edit of a delivered reminder', async () => {
    const { services } = await openReminder({
      deliveryState: 'delivered',
      deliveryUpdatedAt: UPDATED_AT,
    });
    await act(async () => services.network.setOnline(false));

    await typeText('Time', '09:00');
    await pressButton('Save');

    expect(screen.getByText('Will send when online')).toBeOnTheScreen();
  });

  it('warns that a patient who is not linked sees no reminders', async () => {
    await openPatientDetail({});

    expect(screen.getByText(/will not see reminders/)).toBeOnTheScreen();
  });
});
