import { act, fireEvent, screen } from '@testing-library/react-native';
import { terminate } from 'firebase/firestore';
import { FlatList, Share } from 'react-native';

import type { LocalStore } from '@/src/lib/database/local-store';
import { listLatestMessages } from '@/src/modules/chat/messages-repository';
import { countUnreadMessages } from '@/src/modules/chat/unread-messages';
import type { Message } from '@/src/records/message';
import { buildMessage } from '@/test/builders/message-builder';
import { buildPatient, OWNER_ID } from '@/test/builders/patient-builder';
import { createFakeServices } from '@/test/fakes/fake-services';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import {
  advanceTime,
  changeAppState,
  pressButton,
  pressTab,
  typeText,
  writeRecords,
} from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';

function openThread({ companionLinked = true, services = createFakeServices() } = {}) {
  return renderApp({
    services,
    seed: (writer) => writer.saveLocalCopy('patient', buildPatient({ companionLinked })),
    route: { name: 'ChatThread', params: { patientId: 'patient-1' } },
  });
}

async function openChatTab() {
  const app = await openThread();
  await pressButton('Back');
  await pressTab('Chat');
  return app;
}

async function receiveMessages(store: LocalStore, ...messages: Partial<Message>[]) {
  await writeRecords(store, (writer) => {
    for (const fields of messages) {
      writer.saveLocalCopy('message', buildMessage({ sender: 'patient', ...fields }));
    }
  });
}

function listStoredTexts(store: LocalStore) {
  return listLatestMessages(store.database, 'patient-1', 10).map(({ text }) => text);
}

describe('conversation list', () => {
  it('starts a conversation with a picked patient', async () => {
    await openChatTab();

    await pressButton('Start a conversation');
    await pressButton(/Marta Nowak/);

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  it('marks a received message as unread on its row and on the tab', async () => {
    const { store } = await openChatTab();

    await receiveMessages(store, { text: 'I am wheezing' });

    expect(screen.getByRole('button', { name: /I am wheezing/ })).toHaveTextContent(/1 unread/);
    expect(screen.getByRole('button', { name: 'Chat, 1 unread' })).toBeOnTheScreen();
  });

  it('clears the unread mark once the thread was opened', async () => {
    const { store } = await openChatTab();
    await receiveMessages(store, { text: 'I am wheezing' });

    await pressButton(/I am wheezing/);
    await pressButton('Back');

    expect(screen.queryByRole('button', { name: /unread/ })).toBeNull();
  });
});

describe('composer', () => {
  it.each([
    ['blank', ' \n ', 'Write a message first.'],
    ['oversized', 'a'.repeat(2001), 'Use 2000 characters or fewer.'],
  ])('refuses a message that is %s and keeps the text', async (_, text, expectedError) => {
    const { store } = await openThread();

    await typeText('Message', text);
    await pressButton('Send');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByLabelText('Message')).toHaveProp('value', text);
    expect(listStoredTexts(store)).toEqual([]);
  });

  it('shows a failed save and keeps the text', async () => {
    const { store } = await openThread();
    setStoreReadOnly(store, true);

    await typeText('Message', 'Hello');
    await pressButton('Send');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  it('requires confirmation to discard an unsent message', async () => {
    await openThread();
    await typeText('Message', 'Hello');

    await pressButton('Back');

    expect(screen.getByText('Discard this message?')).toBeOnTheScreen();
  });
});

describe('thread', () => {
  it('shows a banner while messages cannot be received', async () => {
    const services = createFakeServices();
    // The sync starts for the signed-in owner, and a terminated client fails every read.
    jest.spyOn(services.firebase.auth, 'onAuthStateChanged').mockImplementation((listener) => {
      (listener as (user: object) => void)({ uid: OWNER_ID });
      return jest.fn();
    });
    await terminate(services.firebase.firestore);

    await openThread({ services });

    expect(screen.getByRole('alert')).toHaveTextContent(/New messages cannot be received/);
  });

  it('shares the link code of a patient who is not linked', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openThread({ companionLinked: false });

    await pressButton('How to link');
    await pressButton('Share code');

    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('patient-1') });
  });

  it('shows writtenAt under a late message', async () => {
    const { store } = await openThread();

    await receiveMessages(store, { writtenAt: new Date(2026, 4, 28, 21, 15).toISOString() });

    expect(screen.getByText(/Written 28 May 2026, 21:15/)).toBeOnTheScreen();
  });

  it.each([
    [null, 'Sent'],
    ['delivered', 'Delivered'],
    ['failed', 'Not delivered, retrying'],
  ] as const)('shows the delivery state %s as "%s"', async (deliveryState, expectedText) => {
    const { store } = await openThread();

    await receiveMessages(store, { sender: 'clinician', deliveryState });

    expect(screen.getByText(new RegExp(`· ${expectedText}$`))).toBeOnTheScreen();
  });

  it('loads the next 50 messages on reaching the oldest loaded one', async () => {
    const { store } = await openThread();
    await receiveMessages(store, ...Array.from({ length: 120 }, () => ({})));
    const list = screen.UNSAFE_getByType(FlatList);

    await act(async () => fireEvent(list, 'endReached'));

    expect(list.props.data).toHaveLength(100);
  });

  it('leaves a message unread while the app is in the background', async () => {
    const { store } = await openThread();
    await changeAppState('background');

    await receiveMessages(store, {});

    expect(countUnreadMessages(store.database, 'patient-1')).toBe(1);
  });
});

describe('Unlink', () => {
  async function confirmUnlink() {
    await pressButton('Unlink');
    await pressButton('Unlink and get a new code');
    await advanceTime(10);
  }

  it('shows the new link code', async () => {
    await openThread();
    const response = { status: 200, json: async () => ({ result: 'new-code' }) };
    jest.spyOn(global, 'fetch').mockResolvedValueOnce(response as Response);

    await confirmUnlink();

    expect(screen.getByText('new-code')).toBeOnTheScreen();
  });

  it('warns that the code may be valid when the call fails', async () => {
    await openThread();
    jest.spyOn(global, 'fetch').mockRejectedValueOnce(new TypeError('Network request failed'));

    await confirmUnlink();

    expect(screen.getByText(/the current code may still work/)).toBeOnTheScreen();
  });
});
