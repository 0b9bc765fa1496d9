import { buildHomeTestEvent } from '@/dev/companion/patient-events';
import { gradeHomeTest } from '@/functions/src/companion/grade-home-test';
import { correctTest } from '@/src/clinical/session/correct-test';
import type { StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import type { Patient } from '@/src/records/patient';
import type { SessionDetails } from '@/src/records/session-details';
import { buildAccountRecords } from '@/test/builders/account-records';
import { buildBdPair } from '@/test/builders/bd-test-builder';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildMessage } from '@/test/builders/message-builder';
import { buildSitToStandSamples } from '@/test/builders/oximetry-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildReminder } from '@/test/builders/reminder-builder';
import {
  buildEqualTrials,
  buildForcedDetails,
  buildOximetryDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';
import { buildSymptom } from '@/test/builders/symptom-builder';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';

const INSTANT = '2026-06-02T09:00:00.000Z';

export type ServerRecords = {
  sessions: SessionDetails[];
  records: { [Type in Exclude<SyncedRecordType, 'session'>]: StoredRecords[Type][] };
  reportChunk: StoredRecords['reportChunk'];
};

function buildCorrectedSession(formerPatient: Patient, patient: Patient): SessionDetails {
  const recorded = buildForcedDetails({
    patient: formerPatient,
    session: {
      id: 'corrected',
      comment: 'Good effort.',
      deviceLastCalibration: '2026-05-20',
      preTestCheck: {
        isHeightCurrent: true,
        contraindications: ['haemoptysis'],
        replacedHeight: null,
        purpose: 'diagnostic',
        medications: [{ drugClass: 'saba', hoursSinceDose: 2.5 }],
      },
    },
  });
  const moved = correctTest(
    { bdTest: null, sessions: [recorded] },
    { kind: 'move', patientId: patient.id, details: { heightCm: 196 } },
    '2026-06-01T12:00:00.000Z',
  );
  return correctTest(moved, { kind: 'details', details: { heightCm: 166 } }, INSTANT).sessions[0];
}

function buildHomeTest(patient: Patient): SessionDetails {
  const recordings = [
    generateForcedFlow({ fev1L: 1.8, fvcL: 3.1 }),
    generateForcedFlow({ fev1L: 1.85, fvcL: 3.2, fault: 'NO_PLATEAU' }),
  ];
  const event = { ...buildHomeTestEvent(patient.id, recordings), startedAt: INSTANT };
  return gradeHomeTest(event, patient, new Date(INSTANT), 'GLI');
}

/** One account with every record type and session type, and with its server-only fields set. */
export function buildServerRecords(): ServerRecords {
  const patient = buildPatient({ diagnoses: ['asthma'], studyCode: 'S-1', companionLinked: true });
  const secondPatient = buildPatient({
    id: 'patient-2',
    patientIdNo: 'ab-0012',
    lastName: "O'Brien",
  });
  const { bdTest, pre, post } = buildBdPair({ postTrials: buildEqualTrials() });
  const { report, reportChunk, supportRequest, calibrationCheck } = buildAccountRecords();
  const reminder = buildReminder({ id: 'reminder-1' });

  return {
    sessions: [
      buildCorrectedSession(secondPatient, patient),
      buildHomeTest(patient),
      pre,
      post!,
      buildForcedDetails({
        patient: secondPatient,
        session: { id: 'abandoned', status: 'abandoned', refSet: 'ERS' },
        trials: buildEqualTrials({ errorCodes: ['COUGH'], accepted: false }, 1),
      }),
      buildSlowDetails({ session: { id: 'slow' } }),
      buildPeakFlowDetails({ session: { id: 'peak' } }),
      buildOximetryDetails({ session: { id: 'oximetry' }, context: { oxygenFlowLpm: 2 } }),
      buildOximetryDetails({
        session: { id: 'sit-to-stand' },
        context: { protocol: 'sit_to_stand', repetitionCount: 24 },
        samples: buildSitToStandSamples(),
      }),
    ],
    records: {
      clinician: [buildClinician({ clinicName: 'Riverside Chest Clinic' })],
      patient: [patient, secondPatient],
      bdTest: [bdTest],
      symptom: [buildSymptom({ note: 'Worse at night.' })],
      reminder: [
        { ...reminder, deliveryState: 'delivered', deliveryUpdatedAt: reminder.updatedAt },
      ],
      message: [
        buildMessage({ id: 'message-1' }),
        buildMessage({ id: 'message-2', sender: 'patient', sentAt: INSTANT, writtenAt: INSTANT }),
      ],
      report: [
        { ...report, id: 'sent', sessionId: 'slow', sendState: 'sent', sentAt: INSTANT },
        {
          ...report,
          id: 'failed',
          sessionId: 'peak',
          sendState: 'failed',
          failureReason: 'mail_unavailable',
        },
      ],
      supportRequest: [{ ...supportRequest, id: 'support-1', sendState: 'sent', sentAt: INSTANT }],
      calibrationCheck: [{ ...calibrationCheck, id: 'check-1' }],
    },
    reportChunk: { ...reportChunk, id: 'failed-0', reportId: 'failed' },
  };
}
