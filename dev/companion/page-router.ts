import { randomInt } from 'node:crypto';

import { Router, urlencoded } from 'express';

import { renderCompanionPage } from '@/dev/companion/companion-page';
import type { CompanionState } from '@/dev/companion/companion-state';
import {
  buildHomeTestEvent,
  buildLinkEvent,
  buildMessageEvent,
  postEvent,
} from '@/dev/companion/patient-events';
import type { CompanionEvent } from '@/functions/src/companion/companion-event';
import { firestore } from '@/functions/src/firebase-admin';
import { patientSchema, type Patient } from '@/src/records/patient';
import { COLLECTIONS } from '@/src/records/server-documents';
import { generatePatientFlow, type Lungs } from '@/test/fakes/device/simulated-patient';

const HOME_TRIAL_COUNT = 3;

type EventForm = { type: CompanionEvent['type']; linkCode: string; text: string; lungs: Lungs };

/** Ordering by sortKey excludes tombstones. */
async function listPatients(): Promise<Patient[]> {
  const { docs } = await firestore.collection(COLLECTIONS.patient).orderBy('sortKey').get();
  return docs.flatMap((snapshot) => patientSchema.safeParse(snapshot.data()).data ?? []);
}

function buildFormEvent({ type, linkCode, text, lungs }: EventForm): CompanionEvent {
  if (type === 'link') return buildLinkEvent(linkCode);
  if (type === 'message') return buildMessageEvent(linkCode, text);
  const recordings = Array.from({ length: HOME_TRIAL_COUNT }, () =>
    generatePatientFlow({ lungs, manoeuvre: 'forced', seed: randomInt(2 ** 31) }),
  );
  return buildHomeTestEvent(linkCode, recordings);
}

/** Serves the page on which a developer acts as a patient. */
export function createPageRouter(state: CompanionState): Router {
  return Router()
    .use(urlencoded())
    .get('/', async ({ query }, response) => {
      const patients = await listPatients();
      const patient = patients.find(({ id }) => id === query.patientId) ?? patients.at(0);
      const notice = query.notice?.toString();
      response.send(renderCompanionPage({ state, patients, patient, notice }));
    })
    .post('/failure', ({ body }, response) => {
      state.isFailing = body.isFailing === 'true';
      response.redirect(303, `/?${new URLSearchParams({ patientId: body.patientId })}`);
    })
    .post('/events', async ({ body }, response) => {
      const { status, error, message } = await postEvent(buildFormEvent(body));
      const notice = error ? `Event refused (${error}): ${message}` : `Event ${status}.`;
      response.redirect(303, `/?${new URLSearchParams({ patientId: body.patientId, notice })}`);
    });
}
