import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { startCompanionService, type CompanionService } from '@/dev/companion/companion-service';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from '@/dev/emulators/function-settings';
import { runScheduledFunction } from '@/dev/scheduler/run-scheduled-function';
import { deleteCompanionData } from '@/functions/src/companion/delete-companion-data';
import {
  pushMessage,
  pushReminder,
  retryCompanionDeliveries,
} from '@/functions/src/companion/delivery-triggers';
import { firestore } from '@/functions/src/firebase-admin';
import type { Reminder } from '@/src/records/reminder';
import { createTombstone } from '@/src/records/server-documents';
import { buildMessage } from '@/test/builders/message-builder';
import { buildReminder } from '@/test/builders/reminder-builder';
import { readServerDocument, writeServerDocument } from '@/test/emulator/support/server-data';
import { waitUntil } from '@/test/emulator/support/wait-until';

const LATER_INSTANT = '2026-06-02T09:00:00.000Z';
const FEBRUARY_30 = '2026-02-30T09:00:00.000Z';

let service: CompanionService;

function waitForOutcome({ id, updatedAt }: Reminder) {
  return waitUntil(async () => {
    const data = await readServerDocument(`reminders/${id}`);
    return data?.deliveryUpdatedAt === updatedAt;
  });
}

async function isQueuedForRetry(path: string) {
  return (await firestore.doc(`companionRetries/${encodeURIComponent(path)}`).get()).exists;
}

/** The entry is the first in the queue. */
async function queueForRetry(path: string, fields = {}) {
  const entry = { reference: firestore.doc(path), attemptedAt: Timestamp.fromMillis(0), ...fields };
  await firestore.doc(`companionRetries/${encodeURIComponent(path)}`).set(entry);
}

async function expectAbandoned(path: string) {
  expect((await readServerDocument(path))?.deliveryState).toBe('abandoned');
  expect(await isQueuedForRetry(path)).toBe(false);
}

async function createReminder(overrides: Partial<Reminder> = {}) {
  const reminder = buildReminder({ ownerId: randomUUID(), patientId: randomUUID(), ...overrides });
  await writeServerDocument(`reminders/${reminder.id}`, reminder);
  await waitForOutcome(reminder);
  return reminder;
}

async function editReminder(reminder: Reminder, changes: Partial<Reminder>) {
  await firestore.doc(`reminders/${reminder.id}`).update(changes);
  await waitForOutcome({ ...reminder, ...changes });
}

function runScheduledRetry() {
  return runScheduledFunction(retryCompanionDeliveries);
}

async function restoreServiceAndRetry() {
  service.state.isFailing = false;
  await runScheduledRetry();
}

function listRequestKeys(recordId: string) {
  return service.state.idempotencyKeys.filter((key) => key.includes(recordId));
}

beforeAll(async () => {
  Object.assign(process.env, FUNCTION_PARAMETERS, FUNCTION_SECRETS);
  service = await startCompanionService();
});
afterEach(() => {
  service.state.isFailing = false;
  jest.restoreAllMocks();
});
afterAll(() => service.close());

describe('pushReminder', () => {
  it('delivers a deactivation', async () => {
    const reminder = await createReminder();

    await editReminder(reminder, { active: false, updatedAt: LATER_INSTANT });

    expect(service.state.reminders.get(reminder.id)?.active).toBe(false);
  });

  it("delivers the stored edit although its phone's clock is behind", async () => {
    const reminder = await createReminder();

    await editReminder(reminder, { timeLocal: '09:30', updatedAt: '2020-01-01T00:00:00.000Z' });

    expect(service.state.reminders.get(reminder.id)?.timeLocal).toBe('09:30');
  });

  it.each([false, true])(
    'ignores the write of its own outcome (isFailing %s)',
    async (isFailing) => {
      service.state.isFailing = isFailing;
      const { id } = await createReminder();
      const after = await firestore.doc(`reminders/${id}`).get();

      await pushReminder.run({ document: after.ref.path, data: { after } } as never);

      expect(listRequestKeys(id)).toHaveLength(1);
    },
  );

  it('cancels a deleted reminder', async () => {
    const reminder = await createReminder();

    await writeServerDocument(`reminders/${reminder.id}`, createTombstone(reminder));

    await waitUntil(() => listRequestKeys(reminder.id).length === 2);
    expect(service.state.reminders.has(reminder.id)).toBe(false);
  });
});

describe('pushMessage', () => {
  it("sends no request for a patient's message", async () => {
    const message = buildMessage({ patientId: randomUUID(), sender: 'patient' });
    const document = `conversations/${message.patientId}/messages/${message.id}`;
    await writeServerDocument(document, message);

    await pushMessage.run({ document, data: await firestore.doc(document).get() } as never);

    expect(listRequestKeys(message.id)).toEqual([]);
  });
});

describe('while the companion service fails', () => {
  beforeEach(() => {
    service.state.isFailing = true;
  });

  it('keeps the reminder active and marks it as failed', async () => {
    const { id } = await createReminder();

    const data = await readServerDocument(`reminders/${id}`);

    expect(data).toMatchObject({ active: true, deliveryState: 'failed' });
  });

  it('retries a reminder with the same idempotency key until it is delivered', async () => {
    const { id } = await createReminder();

    await restoreServiceAndRetry();
    await runScheduledRetry();

    const [firstKey, ...retryKeys] = listRequestKeys(id);
    expect(retryKeys).toEqual([firstKey]);
    expect((await readServerDocument(`reminders/${id}`))?.deliveryState).toBe('delivered');
  });

  it('does not overwrite a concurrent edit with the outcome of a slow retry', async () => {
    const reminder = await createReminder();
    const sendRequest = global.fetch;
    jest.spyOn(global, 'fetch').mockImplementation(async (url, options) => {
      if (String(url).includes(reminder.id)) {
        await editReminder(reminder, { timeLocal: '09:30', updatedAt: LATER_INSTANT });
      }
      return sendRequest(url, options);
    });

    await restoreServiceAndRetry();

    const data = await readServerDocument(`reminders/${reminder.id}`);
    expect(data?.deliveryUpdatedAt).toBe(LATER_INSTANT);
    expect(service.state.reminders.get(reminder.id)?.timeLocal).toBe('09:30');
  });

  it('retries a cancellation', async () => {
    const reminder = await createReminder();
    await restoreServiceAndRetry();
    service.state.isFailing = true;
    await writeServerDocument(`reminders/${reminder.id}`, createTombstone(reminder));
    await waitUntil(() => isQueuedForRetry(`reminders/${reminder.id}`));

    await restoreServiceAndRetry();

    expect(service.state.deletedIds).toContain(reminder.id);
  });

  it("retries a clinician's message", async () => {
    const message = buildMessage({ patientId: randomUUID(), text: 'Please repeat the test' });
    const path = `conversations/${message.patientId}/messages/${message.id}`;
    await writeServerDocument(path, message);
    await waitUntil(() => isQueuedForRetry(path));

    await restoreServiceAndRetry();

    expect(service.state.messages.get(message.id)?.text).toBe('Please repeat the test');
  });

  it('retries a reminder that is queued behind a malformed one', async () => {
    const { id: malformedId } = await createReminder({ updatedAt: FEBRUARY_30 });
    await queueForRetry(`reminders/${malformedId}`);
    const { id } = await createReminder();

    await restoreServiceAndRetry();

    expect(service.state.reminders.has(id)).toBe(true);
  });

  it('drops the retry of a malformed reminder', async () => {
    const { id } = await createReminder({ updatedAt: FEBRUARY_30 });
    await queueForRetry(`reminders/${id}`);

    await runScheduledRetry();

    expect(await isQueuedForRetry(`reminders/${id}`)).toBe(false);
  });

  it('abandons a reminder whose content the service refuses', async () => {
    const { id } = await createReminder();
    jest.spyOn(global, 'fetch').mockResolvedValue(new Response(null, { status: 422 }));

    await runScheduledRetry();

    await expectAbandoned(`reminders/${id}`);
  });

  it('abandons a reminder whose retry period has expired', async () => {
    const { id } = await createReminder();
    await queueForRetry(`reminders/${id}`, { expiresAtMs: Date.now() - 1 });

    await runScheduledRetry();

    await expectAbandoned(`reminders/${id}`);
  });

  it('drops the retry of a reminder that was removed with its patient', async () => {
    const { id } = await createReminder();
    await firestore.doc(`reminders/${id}`).delete();

    await restoreServiceAndRetry();

    expect(service.state.reminders.has(id)).toBe(false);
    expect(await isQueuedForRetry(`reminders/${id}`)).toBe(false);
  });
});

describe('deleteCompanionData', () => {
  it("cancels one patient's reminders and no other's", async () => {
    const { id, ownerId, patientId } = await createReminder();
    const otherReminder = await createReminder({ ownerId });

    await deleteCompanionData({ ownerId, patientId });

    expect(service.state.reminders.has(id)).toBe(false);
    expect(service.state.reminders.has(otherReminder.id)).toBe(true);
  });

  it("cancels an account's reminders", async () => {
    const { id, ownerId } = await createReminder();

    await deleteCompanionData({ ownerId });

    expect(service.state.reminders.has(id)).toBe(false);
  });

  it('rejects when the service fails', async () => {
    const { ownerId } = await createReminder();
    service.state.isFailing = true;

    await expect(deleteCompanionData({ ownerId })).rejects.toThrow('returned status 503');
  });

  it('rejects when the request times out', async () => {
    const { ownerId } = await createReminder();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(AbortSignal.abort(new Error('timeout')));

    await expect(deleteCompanionData({ ownerId })).rejects.toThrow('timeout');
  });
});
