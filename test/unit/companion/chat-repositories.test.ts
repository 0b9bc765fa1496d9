import type { LocalStore } from '@/src/lib/database/local-store';
import { listConversations } from '@/src/modules/chat/conversations-repository';
import { insertClinicianMessage, listLatestMessages } from '@/src/modules/chat/messages-repository';
import {
  countUnreadConversations,
  countUnreadMessages,
  markConversationRead,
} from '@/src/modules/chat/unread-messages';
import type { Message } from '@/src/records/message';
import { buildMessage } from '@/test/builders/message-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';

let store: LocalStore;

function storeMessages(...messages: Partial<Message>[]) {
  store.runTransaction((writer) =>
    messages.forEach((fields) => writer.saveLocalCopy('message', buildMessage(fields))),
  );
}

function markRead(patientId: string) {
  store.runTransaction((writer) => markConversationRead(writer, patientId));
}

function listThreadTexts(limit: number) {
  return listLatestMessages(store.database, 'patient-1', limit).map(({ text }) => text);
}

beforeEach(async () => {
  store = await createMemoryStore();
  store.runTransaction((writer) => {
    for (const id of ['patient-1', 'patient-2', 'patient-3']) {
      writer.saveLocalCopy('patient', buildPatient({ id }));
    }
  });
});

describe('thread', () => {
  it("returns a page of one patient's newest messages", () => {
    storeMessages(
      { text: 'second', sentAt: '2026-06-02T09:00:00.000Z' },
      { text: 'third', sentAt: '2026-06-03T09:00:00.000Z' },
      { text: 'first', sentAt: '2026-06-01T09:00:00.000Z' },
      { text: 'other thread', sentAt: '2026-06-04T09:00:00.000Z', patientId: 'patient-2' },
    );

    expect(listThreadTexts(2)).toEqual(['third', 'second']);
  });

  it("appends replies in order although the phone's clock is behind the thread", () => {
    storeMessages({ text: 'question', sender: 'patient', sentAt: '2099-01-01T00:00:00.000Z' });

    store.runTransaction((writer) => {
      insertClinicianMessage(writer, { id: 'b', patientId: 'patient-1', text: 'first reply' });
      insertClinicianMessage(writer, { id: 'a', patientId: 'patient-1', text: 'second reply' });
    });

    expect(listThreadTexts(3)).toEqual(['second reply', 'first reply', 'question']);
  });
});

describe('conversation list', () => {
  beforeEach(() =>
    storeMessages(
      { patientId: 'patient-2', text: 'newest', sentAt: '2026-06-03T09:00:00.000Z' },
      { patientId: 'patient-1', text: 'middle', sentAt: '2026-06-02T09:00:00.000Z' },
      { patientId: 'patient-2', text: 'oldest', sentAt: '2026-06-01T09:00:00.000Z' },
    ),
  );

  it('has the last message of each patient with messages, newest first', () => {
    expect(listConversations(store.database, 10)).toMatchObject([
      { patient: { id: 'patient-2' }, lastMessage: { text: 'newest' } },
      { patient: { id: 'patient-1' }, lastMessage: { text: 'middle' } },
    ]);
  });

  it('applies the limit after ordering', () => {
    expect(listConversations(store.database, 1)).toMatchObject([{ patient: { id: 'patient-2' } }]);
  });
});

describe('unread messages', () => {
  it("excludes the clinician's own messages", () => {
    storeMessages({ sender: 'patient' }, { sender: 'patient' }, { sender: 'clinician' });

    expect(countUnreadMessages(store.database, 'patient-1')).toBe(2);
  });

  it('includes a late message that is dated before one that was read', () => {
    storeMessages({ sender: 'patient', sentAt: '2099-01-01T00:00:00.000Z' });
    markRead('patient-1');

    storeMessages({ sender: 'patient', sentAt: '2020-01-01T00:00:00.000Z' });

    expect(countUnreadMessages(store.database, 'patient-1')).toBe(1);
    expect(countUnreadConversations(store.database)).toBe(1);
  });

  it('returns the unread count of each listed conversation', () => {
    storeMessages({ sender: 'patient', sentAt: '2026-06-02T09:00:00.000Z' });
    markRead('patient-1');

    storeMessages(
      { patientId: 'patient-1', sender: 'patient' },
      { patientId: 'patient-2', sender: 'patient' },
      { patientId: 'patient-2', sender: 'patient' },
    );

    expect(listConversations(store.database, 10)).toMatchObject([
      { patient: { id: 'patient-1' }, unreadCount: 1 },
      { patient: { id: 'patient-2' }, unreadCount: 2 },
    ]);
  });

  it.each([true, false])('keeps the local mark %s when a 1.0.0 server copy is stored', (isRead) => {
    storeMessages({ id: 'message-1', sender: 'patient', isRead });

    storeMessages({ id: 'message-1', sender: 'patient', isRead: null });

    expect(countUnreadMessages(store.database, 'patient-1')).toBe(isRead ? 0 : 1);
  });

  it('counts each unread conversation once, and no conversation that was read', () => {
    storeMessages(
      { patientId: 'patient-1', sender: 'patient' },
      { patientId: 'patient-1', sender: 'patient' },
      { patientId: 'patient-2', sender: 'patient' },
      { patientId: 'patient-3', sender: 'clinician' },
    );

    markRead('patient-2');

    expect(countUnreadConversations(store.database)).toBe(1);
  });
});
