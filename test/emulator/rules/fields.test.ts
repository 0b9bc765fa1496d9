import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Timestamp } from 'firebase/firestore';

import { CALIBRATION_STATES } from '@/src/records/calibration-check';
import { PROFESSIONS } from '@/src/records/clinician';
import { MAX_CORRECTION_COUNT } from '@/src/records/correction';
import { ERROR_CODES } from '@/src/records/forced-trial';
import { DIAGNOSES, ETHNICITIES, SPO2_TARGETS } from '@/src/records/patient';
import { toPatientDocument } from '@/src/records/patient-document';
import { CONTRAINDICATIONS } from '@/src/records/pre-test-check';
import { REMINDER_KINDS } from '@/src/records/reminder';
import {
  getDocumentPath,
  listDetailDocuments,
  toSessionDocument,
} from '@/src/records/server-documents';
import { GRADES, LOCATIONS, REF_SETS, sessionSchema } from '@/src/records/session';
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
const correction = {
  correctedAt: INSTANT,
  kind: 'details',
  reason: 'Mistyped height',
  before: { heightCm: 194 },
  after: { heightCm: 164 },
};
const preTestCheck = {
  isHeightCurrent: true,
  replacedHeight: null,
  contraindications: [...CONTRAINDICATIONS],
  purpose: 'diagnostic',
  medications: [{ drugClass: 'saba', hoursSinceDose: 5 }],
};
const priorDose = { drug: 'Salbutamol', doseMcg: 400, dosedAt: INSTANT };

setUpRulesEnvironment();

describe.each<[Kind, string, unknown]>([
  ['clinician', 'role', 'investigator'],
  ['patient', 'companionLinked', true],
  ['patient', 'linkCode', 'code-2'],
  ['patient', 'serverUpdatedAt', Timestamp.fromMillis(0)],
  ['session', 'isSupervised', false],
  ['reminder', 'deliveryState', 'delivered'],
  ['reminder', 'deliveryUpdatedAt', INSTANT],
  ['message', 'sender', 'patient'],
  ['message', 'deliveryState', 'delivered'],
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
  ['priorDose', { ...priorDose, plan: 'premium' }],
])('refuses an unknown field inside session.%s', (field, value) =>
  assertFails(createDocument('owner', 'session', { [field]: value })),
);

it.each<[Kind, string, number]>([
  ['clinician', 'licenceNo', 40],
  ['clinician', 'clinicName', 120],
  ['clinician', 'clinicianName', 80],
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
  ['supportRequest', 'errorLog', 16_000],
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
  ['clinician', 'refSet', 'NHANES'],
  ['clinician', 'logoUri', 'https://clinic.example/images/logo.png'],
  ['patient', 'heightCm', 300],
  ['patient', 'searchPrefixMap', { a: 'text' }],
  ['session', 'calibrationState', 'perfect'],
  ['trial', 'fev1L', '9'.repeat(1_000_000)],
  ['trial', 'fivcL', 'high'],
  ['trial', 'accepted', 'yes'],
  ['trial', 'errorCodes', ['SNEEZE']],
  ['trial', 'fvcStatus', 'good'],
  ['reminder', 'updatedAt', '2026-02-30T10:00:00.000Z'],
  ['reminder', 'updatedAt', '2026-02-03T24:00:00.000Z'],
  ['report', 'sourceHash', 'abc'],
  ['patient', 'dob', Timestamp.fromMillis(0)],
  ['patient', 'searchPrefixes', Array(151).fill('a')],
  ['session', 'status', 'in_progress'],
  ['session', 'summary', { ...summary, fev1L: 'high' }],
  ['session', 'corrections', Array(101).fill(correction)],
  ['trial', 'flowSamples', Array(9001).fill(0)],
  ['result', 'value', 'high'],
  ['symptom', 'cough', 4],
  ['reminder', 'days', []],
  ['report', 'sentTo', 'one@clinic.example,two@clinic.example'],
  ['report', 'sentTo', 'one@clinic.example\nBcc: two'],
])('refuses an invalid %s.%s', (kind, field, value) =>
  assertFails(createDocument('owner', kind, { [field]: value })),
);

it.each(['2026-13-45', '2026-04-31', '2026-00-10', '2026-02-29', '1900-02-29'])(
  'refuses the date %s',
  (dob) => assertFails(createDocument('owner', 'patient', { dob })),
);

it.each(['2026-01-31', '2026-04-30', '2026-02-28', '1968-02-29', '1972-02-29', '2000-02-29'])(
  'accepts the date %s',
  (dob) => assertSucceeds(createDocument('owner', 'patient', { dob })),
);

it('refuses a change of profession', () =>
  assertFails(writeDocument('owner', 'clinician', { profession: 'nurse' })));

it('refuses a result that is written without its session', () =>
  assertFails(commitDocuments('owner', [DOCUMENTS.result])));

it('accepts a study code only with the investigator role', async () => {
  await updateOnServer('clinician', { role: 'clinician' });
  await assertFails(createDocument('owner', 'patient', { studyCode: 'AIRE-2' }));

  await updateOnServer('clinician', { role: 'investigator' });
  await assertSucceeds(createDocument('owner', 'patient', { studyCode: 'AIRE-2' }));
});

describe('the set of valid documents', () => {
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
          priorDose,
          deviceSerial: 'SN-1',
          deviceLastCalibration: '2026-06-01',
          calibrationState: 'checked_today',
          demographics: { ...demographics, weightKg: 70 },
          summary: { ...summary, vcL: 4 },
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
    ['clinician', 'refSet', REF_SETS],
    ['clinician', 'logoUri', [null, 'data:image/png;base64,iVBORw0KGgo=']],
    ['trial', 'errorCodes', [ERROR_CODES]],
    ['session', 'calibrationState', CALIBRATION_STATES],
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
