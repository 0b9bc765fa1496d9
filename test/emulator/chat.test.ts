import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { buildMessageEvent, postEvent } from '@/dev/companion/patient-events';
import { insertClinicianMessage, listLatestMessages } from '@/src/modules/chat/messages-repository';
import { countUnreadMessages, markConversationRead } from '@/src/modules/chat/unread-messages';
import { buildMessage } from '@/test/builders/message-builder';
import { closeConnections, createTestAccount } from '@/test/emulator/support/accounts';
import { setUpCompanionService } from '@/test/emulator/support/companion-lifecycle';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import {
  createServerPatient,
  readServerDocument,
  writeServerDocument,
} from '@/test/emulator/support/server-data';
import { waitUntil } from '@/test/emulator/support/wait-until';

const companion = setUpCompanionService();

let phoneA: Phone;
let phoneB: Phone;
let patientId: string;

function getMessagePath(messageId: string) {
  return `conversations/${patientId}/messages/${messageId}`;
}

/** Uploads texts from phoneA in one commit, and waits for the outcome of each delivery. */
async function sendMessages(texts: string[], clock = new Date()) {
  const messages = texts.map((text) => ({ id: randomUUID(), patientId, text }));
  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(clock.getTime());
  phoneA.store.runTransaction((writer) =>
    messages.forEach((message) => insertClinicianMessage(writer, message)),
  );
  clockSpy.mockRestore();
  await phoneA.upload();
  for (const { id } of messages) {
    await waitUntil(async () => (await readServerDocument(getMessagePath(id)))?.deliveryState);
  }
}

async function pullThread(phone: Phone) {
  await phone.pull();
  return listLatestMessages(phone.store.database, patientId, 10).reverse();
}

async function pullUnreadCount(phone: Phone) {
  await phone.pull();
  return countUnreadMessages(phone.store.database, patientId);
}

beforeEach(async () => {
  const account = await createTestAccount();
  patientId = (await createServerPatient(account.uid, { companionLinked: true })).id;
  [phoneA, phoneB] = await Promise.all([createPhone(account), createPhone(account)]);
  await phoneA.pull();
});

afterAll(closeConnections);

describe('read marks', () => {
  it('counts only the messages that no phone has shown', async () => {
    await postEvent(buildMessageEvent(patientId, 'Read on A'));
    await phoneA.pull();
    phoneA.store.runTransaction((writer) => markConversationRead(writer, patientId));
    await phoneA.upload();

    await postEvent(buildMessageEvent(patientId, 'New'));

    expect(await pullUnreadCount(phoneB)).toBe(1);
  });

  it('counts a message that 1.0.0 stored as read on a new phone', async () => {
    const { ownerId } = phoneB.store;
    const { isRead, deliveryState, ...message } = buildMessage({
      ownerId,
      patientId,
      sender: 'patient',
    });
    await writeServerDocument(getMessagePath(message.id), message);

    expect(await pullUnreadCount(phoneB)).toBe(0);
  });
});

describe('order', () => {
  it.each([1, -1])('follows the server with a phone clock offset of %i days', async (dayCount) => {
    await postEvent(buildMessageEvent(patientId, '1'));
    await sendMessages(['2', '3', '4'], addDays(new Date(), dayCount));
    await postEvent(buildMessageEvent(patientId, '5'));

    const threads = [await pullThread(phoneA), await pullThread(phoneB)];

    const texts = threads.map((thread) => thread.map(({ text }) => text).join(''));
    expect(texts).toEqual(['12345', '12345']);
  });
});

describe('delivery state', () => {
  it.each([
    ['delivered', false],
    ['failed', true],
  ])('reaches the phone as %s when isFailing is %s', async (deliveryState, isFailing) => {
    companion.setFailing(isFailing);

    await sendMessages(['Hello']);

    expect(await pullThread(phoneA)).toMatchObject([{ deliveryState }]);
  });
});
