import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Timestamp } from 'firebase/firestore';

import { PROFESSIONS } from '@/src/records/clinician';
import { DIAGNOSES, ETHNICITIES, SPO2_TARGETS } from '@/src/records/patient';
import { toPatientDocument } from '@/src/records/patient-document';
import { CONTRAINDICATIONS } from '@/src/records/pre-test-check';
import { REMINDER_KINDS } from '@/src/records/reminder';
import {
  getDocumentPath,
  listDetailDocuments,
  toSessionDocument,
} from '@/src/records/server-documents';
import {
  GRADES,
  LOCATIONS,
  MAX_CORRECTION_COUNT,
  REF_SETS,
  sessionSchema,
} from '@/src/records/session';
import { buildOximetryContext } from '@/test/builders/oximetry-builder';
import {
  buildForcedDetails,
  buildOximetryDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';
import {
  addTimestamp,
  commitDocuments,
  createDocument,
  DOCUMENTS,
  KINDS,
  RECORDS,
  setUpRulesEnvironment,
  updateOnServer,
  writeDocument,
  type Kind,
} from '@/test/emulator/support/rules-environment';

const INSTANT = '2026-06-02T10:00:00.000Z';
const { demographics, summary } = RECORDS.session;
const correction = { correctedAt: INSTANT, previousDemographics: demographics };
const preTestCheck = {
  isHeightCurrent: true,
  contraindications: [...CONTRAINDICATIONS],
  lastBronchodilator: 'saba',
  hoursSinceBronchodilator: 5,
};

setUpRulesEnvironment();

describe.each<[Kind, string, unknown]>([
  ['clinician', 'role', 'investigator'],
  ['patient', 'companionLinked', true],
  ['patient', 'serverUpdatedAt', Timestamp.fromMillis(0)],
  ['session', 'isSupervised', false],
  ['reminder', 'deliveryState', 'delivered'],
  ['reminder', 'deliveryUpdatedAt', INSTANT],
  ['message', 'sender', 'patient'],
  ['message', 'writtenAt', INSTANT],
  ['report', 'sendState', 'sent'],
  ['report', 'sendState', 'failed'],
  ['report', 'sentAt', INSTANT],
  ['report', 'failureReason', 'daily_limit'],
  ['supportRequest', 'sendState', 'sent'],
  ['supportRequest', 'sentAt', INSTANT],
  ['deletionRequest', 'state', 'done'],
])('the server-only value %s.%s = %s', (kind, field, value) => {
  const changes = { ...(kind === 'report' && { requestedAt: INSTANT }), [field]: value };

  it('is refused in a create', () => assertFails(createDocument('owner', kind, changes)));

  it('is refused in an update', () => assertFails(writeDocument('owner', kind, changes)));
});

it.each(KINDS)('refuses an unknown field in a %s', (kind) =>
  assertFails(createDocument('owner', kind, { plan: 'premium' })),
);

it.each([
  ['demographics', { ...demographics, plan: 'premium' }],
  ['summary', { ...summary, plan: 'premium' }],
  ['preTestCheck', { ...preTestCheck, plan: 'premium' }],
  ['oximetryContext', { ...buildOximetryContext(), plan: 'premium' }],
  ['corrections', [{ ...correction, plan: 'premium' }]],
  ['corrections', [{ ...correction, previousDemographics: { ...demographics, plan: 'premium' } }]],
])('refuses an unknown field inside session.%s', (field, value) =>
  assertFails(createDocument('owner', 'session', { [field]: value })),
);

it.each<[Kind, string, number]>([
  ['clinician', 'licenceNo', 40],
  ['clinician', 'clinicName', 120],
  ['patient', 'firstName', 80],
  ['patient', 'lastName', 80],
  ['patient', 'patientIdNo', 40],
  ['session', 'comment', 2000],
  ['session', 'deviceSerial', 64],
  ['bdTest', 'drug', 60],
  ['bdTest', 'overrideReason', 200],
  ['symptom', 'note', 2000],
  ['reminder', 'message', 200],
  ['message', 'text', 2000],
  ['report', 'pdfPath', 200],
  ['supportRequest', 'subject', 120],
  ['supportRequest', 'message', 4000],
])('limits %s.%s to %d characters, not bytes', async (kind, field, maxLength) => {
  await assertSucceeds(createDocument('owner', kind, { [field]: 'ż'.repeat(maxLength) }));
  await assertFails(createDocument('owner', kind, { [field]: 'z'.repeat(maxLength + 1) }));
});

it('counts an emoji as two characters, as the schemas do', async () => {
  await assertSucceeds(createDocument('owner', 'reminder', { message: '😀'.repeat(100) }));
  await assertFails(createDocument('owner', 'reminder', { message: '😀'.repeat(101) }));
});

it('limits a chunk to 700,000 characters', async () => {
  await assertSucceeds(createDocument('owner', 'chunk', { data: 'A'.repeat(700_000) }));
  await assertFails(createDocument('owner', 'chunk', { data: 'A'.repeat(700_001) }));
});

it.each<[Kind, string, unknown]>([
  ['patient', 'heightCm', 300],
  ['patient', 'dob', Timestamp.fromMillis(0)],
  ['patient', 'searchPrefixes', Array(151).fill('a')],
  ['session', 'status', 'in_progress'],
  ['session', 'summary', { ...summary, fev1L: 'high' }],
  ['session', 'corrections', Array(21).fill(correction)],
  ['trial', 'flowSamples', Array(9001).fill(0)],
  ['result', 'value', 'high'],
  ['bdTest', 'closedAt', null],
  ['symptom', 'cough', 4],
  ['reminder', 'days', []],
  ['report', 'sentTo', 'one@clinic.example,two@clinic.example'],
  ['report', 'sentTo', 'one@clinic.example\nBcc: two'],
])('refuses an invalid %s.%s', (kind, field, value) =>
  assertFails(createDocument('owner', kind, { [field]: value })),
);

it('refuses a change of profession', () =>
  assertFails(writeDocument('owner', 'clinician', { profession: 'nurse' })));

it('refuses a result that is written without its session', () =>
  assertFails(commitDocuments('owner', [DOCUMENTS.result])));

it('refuses a change to the signal of a home test', async () => {
  await updateOnServer('session', { isSupervised: false });
  const { session, trial } = DOCUMENTS;
  const homeSession = addTimestamp({ ...session, data: { ...session.data, isSupervised: false } });

  await assertSucceeds(commitDocuments('owner', [homeSession, trial]));
  await assertFails(
    commitDocuments('owner', [
      homeSession,
      { ...trial, data: { ...trial.data, flowSamples: [1] } },
    ]),
  );
});

it('accepts a study code only with the investigator role', async () => {
  await updateOnServer('clinician', { role: 'clinician' });
  await assertFails(createDocument('owner', 'patient', { studyCode: 'AIRE-2' }));

  await updateOnServer('clinician', { role: 'investigator' });
  await assertSucceeds(createDocument('owner', 'patient', { studyCode: 'AIRE-2' }));
});

it('queues a failed report again only with a later requestedAt', async () => {
  await updateOnServer('report', { sendState: 'failed' });

  await assertFails(writeDocument('owner', 'report'));
  await assertSucceeds(writeDocument('owner', 'report', { requestedAt: INSTANT }));
});

it('never queues a sent report again', async () => {
  await updateOnServer('report', { sendState: 'sent' });

  await assertFails(writeDocument('owner', 'report', { requestedAt: INSTANT }));
});

describe('what the schemas allow', () => {
  it.each([
    ['forced', buildForcedDetails],
    ['slow', buildSlowDetails],
    ['peak flow', buildPeakFlowDetails],
    ['oximetry', buildOximetryDetails],
  ])('includes a real %s session', (_, buildDetails) => {
    const details = buildDetails({ patient: RECORDS.patient, session: { id: randomUUID() } });
    const session = {
      path: getDocumentPath('session', details.session.id),
      data: toSessionDocument(details.session),
    };

    return assertSucceeds(
      commitDocuments('owner', [addTimestamp(session), ...listDetailDocuments(details)]),
    );
  });

  it.each([createDocument, writeDocument])(
    'includes a session with every optional field (%p)',
    (write) =>
      assertSucceeds(
        write('owner', 'session', {
          bdPairId: 'bd-test-1',
          preTestCheck,
          oximetryContext: buildOximetryContext(),
          comment: 'Good effort',
          corrections: Array(MAX_CORRECTION_COUNT).fill(correction),
        }),
      ),
  );

  it('includes a patient whose names have many words', () => {
    const [firstName, lastName] = [randomUUID() + randomUUID(), randomUUID() + randomUUID()];
    const patient = { ...RECORDS.patient, firstName, lastName, patientIdNo: randomUUID() };

    return assertSucceeds(createDocument('owner', 'patient', toPatientDocument(patient)));
  });

  it.each<[Kind, string, readonly unknown[]]>([
    ['clinician', 'profession', PROFESSIONS],
    ['patient', 'ethnicity', ETHNICITIES],
    ['patient', 'diagnoses', [DIAGNOSES]],
    ['patient', 'spo2Target', SPO2_TARGETS],
    ['patient', 'email', ["o'neill+home@mail.clinic.example"]],
    ['session', 'type', sessionSchema.shape.type.options],
    ['session', 'location', LOCATIONS],
    ['session', 'grade', GRADES],
    ['session', 'refSet', REF_SETS],
    ['session', 'equationSet', sessionSchema.shape.equationSet.unwrap().options],
    ['reminder', 'kind', REMINDER_KINDS],
  ])('includes every value of %s.%s', async (kind, field, values) => {
    for (const value of values)
      await assertSucceeds(createDocument('owner', kind, { [field]: value }));
  });
});
