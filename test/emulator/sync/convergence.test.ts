import isEqual from 'fast-deep-equal';
import { setLogLevel } from 'firebase/firestore';

import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import { outbox } from '@/src/lib/database/tables';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import { downloadSession } from '@/src/modules/sync/download-session';
import { closeConnections, createTestAccount } from '@/test/emulator/support/accounts';
import {
  pullRecords,
  readRecords,
  runScenario,
  type History,
} from '@/test/emulator/support/convergence-scenario';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import { createSeededRandom } from '@/test/fakes/signals/seeded-random';

const STEP_COUNT = 150;
const SCENARIO_TIMEOUT_MS = 180_000;

// The SDK logs a warning for each refused write.
beforeAll(() => setLogLevel('error'));

describe.each([1, 2])(
  'three phones after random edits, moves, merges and deletions (seed %d)',
  (seed) => {
    let history: History;
    let phones: Phone[];
    let newPhone: Phone;
    let server: ReturnType<typeof readRecords>;

    const findSession = (sessionId: string) => server.sessions.find(({ id }) => id === sessionId);
    const findPatient = (patientId: string) => server.patients.find(({ id }) => id === patientId);

    beforeAll(async () => {
      const account = await createTestAccount();
      [newPhone, ...phones] = await Promise.all([0, 1, 2, 3].map(() => createPhone(account)));
      history = await runScenario(phones, createSeededRandom(seed), STEP_COUNT);
      await pullRecords(newPhone);
      server = readRecords(newPhone);
      await Promise.all(server.sessions.map(({ id }) => downloadSession(newPhone.client, id)));
    }, SCENARIO_TIMEOUT_MS);

    afterAll(closeConnections);

    it('equal the server, with empty outboxes', () => {
      expect(phones.map(readRecords)).toEqual([server, server, server]);
      expect(phones.flatMap(({ store }) => store.database.select().from(outbox).all())).toEqual([]);
    });

    it('lose a session only if a phone deleted it, or its patient, while showing it under that patient', () => {
      const { placements, departures, deletions } = history;
      const countEqual = (items: object[], item: object) =>
        items.filter((other) => isEqual(other, item)).length;
      // A deletion under a patient that the session was moved away from does not justify its loss.
      const deletedIds = deletions
        .filter(
          (deletion) =>
            countEqual(placements, deletion) > Math.min(1, countEqual(departures, deletion)),
        )
        .map(({ sessionId }) => sessionId);
      const lostIds = placements.map(({ sessionId }) => sessionId).filter((id) => !findSession(id));

      expect(lostIds).not.toEqual([]);
      expect(lostIds.filter((id) => !deletedIds.includes(id))).toEqual([]);
    });

    it('do not restore a deleted session that no phone moved', () => {
      const movedIds = history.departures.map(({ sessionId }) => sessionId);
      const deletedIds = history.deletions.map(({ sessionId }) => sessionId);

      expect(deletedIds.filter((id) => !movedIds.includes(id) && findSession(id))).toEqual([]);
    });

    it('hold every session under an existing patient that a phone assigned it to', () => {
      const placements = server.sessions.map(({ id, patientId }) => ({ sessionId: id, patientId }));

      expect(history.placements).toEqual(expect.arrayContaining(placements));
      expect(placements.filter(({ patientId }) => !findPatient(patientId))).toEqual([]);
    });

    it('keep each comment line of a session that no phone deleted exactly once', () => {
      const deletedIds = history.deletions.map(({ sessionId }) => sessionId);
      const sessions = server.sessions.filter(({ id }) => !deletedIds.includes(id));
      const expectedLines = history.commentLines.filter(
        ({ sessionId }) => !deletedIds.includes(sessionId),
      );

      expect(sessions.flatMap(({ comment }) => comment?.split('\n') ?? []).sort()).toEqual(
        expectedLines.map(({ line }) => line).sort(),
      );
    });

    it('keep every diagnosis of a remaining patient', () => {
      const lostDiagnoses = history.diagnoses.filter(
        ({ patientId, diagnosis }) =>
          findPatient(patientId)?.diagnoses.includes(diagnosis) === false,
      );

      expect(lostDiagnoses).toEqual([]);
    });

    it("hold the server's trials, and results that follow from them", () => {
      for (const session of server.sessions) {
        const { trials } = findSessionDetails(newPhone.store.database, session.id)!;
        const copies = [newPhone, ...phones].flatMap(
          ({ store }) => findSessionDetails(store.database, session.id) ?? [],
        );

        expect(copies).toEqual(copies.map(() => evaluateSession(session, trials)));
      }
    });
  },
);
