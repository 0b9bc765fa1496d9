import { calculateAgeYears } from '@/src/clinical/age';
import type { Patient } from '@/src/records/patient';
import { EMPTY_SUMMARY, type Demographics, type Session } from '@/src/records/session';

/** Increment when a change under src/clinical can alter a stored value, status or grade. */
export const ALGORITHM_VERSION = 2;

type SessionOptions = Pick<Session, 'id' | 'type' | 'location' | 'refSet' | 'startedAt'> &
  Partial<Session>;

function getDemographics(patient: Omit<Demographics, 'ageYears'>, testDate: Date): Demographics {
  const { sex, dob, heightCm, weightKg, ethnicity } = patient;
  return { sex, dob, heightCm, weightKg, ethnicity, ageYears: calculateAgeYears(dob, testDate) };
}

/** Returns an in-progress session without trials. */
export function createEmptySession(patient: Patient, options: SessionOptions): Session {
  return {
    ownerId: patient.ownerId,
    patientId: patient.id,
    bdPairId: null,
    isSupervised: true,
    deviceSerial: null,
    deviceLastCalibration: null,
    calibrationState: null,
    status: 'in_progress',
    demographics: getDemographics(patient, new Date(options.startedAt)),
    preTestCheck: null,
    priorDose: null,
    oximetryContext: null,
    isPlateauWaived: false,
    grade: null,
    fev1Grade: null,
    fvcGrade: null,
    equationSet: null,
    algorithmVersion: ALGORITHM_VERSION,
    summary: EMPTY_SUMMARY,
    interpretation: null,
    comment: null,
    corrections: [],
    updatedAt: options.startedAt,
    ...options,
  };
}
