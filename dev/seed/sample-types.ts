import type { Patient } from '@/src/records/patient';
import type { Grade, TestLocation } from '@/src/records/session';
import type { OximetryScenario } from '@/test/fakes/device/oximetry-scenarios';

export type LungFunction = { fev1L: number; fvcL: number; pefLps: number };

/** The grade that the simulated blows aim at. The real analysis assigns the stored grade. */
export type TargetGrade = Exclude<Grade, 'U'>;

export type Visit = {
  daysAgo: number;
  /** Multiplies the patient's lung function on that day. Defaults to 1. */
  scale?: number;
  location?: TestLocation;
  /** Uploaded by the patient's companion app. */
  isHomeTest?: boolean;
  comment?: string;
} & (
  | { test: 'forced'; targetGrade?: TargetGrade }
  | { test: 'slow' | 'peak' }
  | { test: 'bronchodilator'; fev1GainL: number }
  | { test: 'spot_check' | 'sit_to_stand'; scenario: OximetryScenario }
);

export type SamplePatient = {
  fields: Pick<Patient, 'firstName' | 'lastName' | 'patientIdNo'> & Partial<Patient>;
  demographics: Pick<Patient, 'sex' | 'dob' | 'heightCm' | 'weightKg'>;
  clinicalFields: Pick<Patient, 'diagnoses'> & Partial<Patient>;
  lungFunction: LungFunction;
  visits: Visit[];
};
