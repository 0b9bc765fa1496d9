import type { Columns } from '@/functions/src/export/export-table';
import type { ExportedSession } from '@/functions/src/export/exported-session';
import {
  calculateParameterChange,
  type ParameterChange,
} from '@/src/clinical/bronchodilator/parameter-change';
import { DOSE_PRESETS } from '@/src/clinical/bronchodilator/presets';
import type { BdTest } from '@/src/records/bd-test';
import {
  findResult,
  RESULT_PARAMS,
  RESULT_UNITS,
  type Result,
  type ResultParam,
} from '@/src/records/result';

// docs/export.md is the data dictionary of these columns.

const UNIT_SUFFIXES: Record<Result['unit'], string> = {
  L: 'l',
  'L/s': 'l_s',
  fraction: 'ratio',
  '%': 'pct',
  bpm: 'bpm',
};

const OXIMETRY_PARAMS: ResultParam[] = ['SPO2_MIN', 'SPO2_MEAN', 'HR_MEAN'];
const SPIROMETRY_PARAMS = RESULT_PARAMS.filter((param) => !OXIMETRY_PARAMS.includes(param));

function buildResultColumns(param: ResultParam): Columns<ExportedSession> {
  const name = param.toLowerCase();
  const unit = UNIT_SUFFIXES[RESULT_UNITS[param]];
  return {
    [`${name}_${unit}`]: ({ results }) => findResult(results, param)?.value,
    [`${name}_predicted_${unit}`]: ({ results }) => findResult(results, param)?.predicted,
    [`${name}_lln_${unit}`]: ({ results }) => findResult(results, param)?.lln,
    [`${name}_z`]: ({ results }) => findResult(results, param)?.z,
    [`${name}_pct_predicted`]: ({ results }) => findResult(results, param)?.pctPred,
  };
}

function buildChangeColumns(param: 'FEV1' | 'FVC'): Columns<ExportedSession> {
  const name = `bd_${param.toLowerCase()}_change`;
  const getChange = ({ preResults, results }: ExportedSession): ParameterChange =>
    calculateParameterChange(param, preResults, results);
  return {
    [`${name}_l`]: (source) => getChange(source).change,
    [`${name}_pct_predicted`]: (source) => getChange(source).changePctPred,
    [`${name}_pct_baseline`]: (source) => getChange(source).changePctBaseline,
  };
}

/** Until dosedAt is set, the dose fields of a test hold defaults. */
function findDosedTest({ bdTest }: ExportedSession): BdTest | null {
  return bdTest?.dosedAt ? bdTest : null;
}

/** Any drug but a preset is free text. */
function getDrugCode(drug: string | undefined): string | undefined {
  return drug && (DOSE_PRESETS.some((preset) => preset.drug === drug) ? drug : 'other');
}

export const KEY_COLUMNS: Columns<ExportedSession> = {
  study_code: ({ patient }) => patient.studyCode,
  patient_id: ({ patient }) => patient.patientIdNo,
  session_id: ({ session }) => session.id,
  test_type: ({ session }) => session.type,
  started_at: ({ session }) => session.startedAt,
};

const CONTEXT_COLUMNS: Columns<ExportedSession> = {
  updated_at: ({ session }) => session.updatedAt,
  status: ({ session }) => session.status,
  location: ({ session }) => session.location,
  supervised: ({ session }) => session.isSupervised,
  sex: ({ session }) => session.demographics.sex,
  age_years: ({ session }) => session.demographics.ageYears,
  height_cm: ({ session }) => session.demographics.heightCm,
  weight_kg: ({ session }) => session.demographics.weightKg,
  ethnicity: ({ session }) => session.demographics.ethnicity,
  equation_set: ({ session }) => session.equationSet,
  algorithm_version: ({ session }) => session.algorithmVersion,
  grade: ({ session }) => session.grade,
  fev1_grade: ({ session }) => session.fev1Grade,
  fvc_grade: ({ session }) => session.fvcGrade,
  plateau_waived: ({ session }) => session.fvcGrade && session.isPlateauWaived,
  conclusion: ({ session }) => session.interpretation,
  device_serial: ({ session }) => session.deviceSerial,
  calibration_state: ({ session }) => session.calibrationState,
  last_calibration_on: ({ session }) => session.deviceLastCalibration,
  correction_count: ({ session }) => session.corrections.length,
};

const BRONCHODILATOR_COLUMNS: Columns<ExportedSession> = {
  bd_test_id: ({ session }) => session.bdPairId,
  bd_drug: (source) => getDrugCode(findDosedTest(source)?.drug),
  bd_dose_mcg: (source) => findDosedTest(source)?.doseMcg,
  bd_dosed_at: ({ bdTest }) => bdTest?.dosedAt,
  bd_planned_wait_min: (source) => findDosedTest(source)?.waitMin,
  bd_actual_wait_min: ({ bdTest }) => bdTest?.actualWaitMin,
  bd_started_early: ({ bdTest }) => bdTest && bdTest.overrideReason !== null,
  bd_verdict: ({ bdTest }) => bdTest && (bdTest.closedAt ? bdTest.verdict : 'in_progress'),
  ...buildChangeColumns('FEV1'),
  ...buildChangeColumns('FVC'),
  prior_dose_at: ({ session }) => session.priorDose?.dosedAt,
};

const OXIMETRY_COLUMNS: Columns<ExportedSession> = {
  oximetry_protocol: ({ session }) => session.oximetryContext?.protocol,
  oximetry_planned_s: ({ session }) => session.oximetryContext?.plannedDurationS,
  oximetry_partial_reason: ({ session }) => session.oximetryContext?.partialReason,
  oxygen_flow_l_min: ({ session: { oximetryContext } }) =>
    oximetryContext && (oximetryContext.oxygenFlowLpm ?? 0),
  spo2_target_pct: ({ session }) => session.oximetryContext?.spo2Target,
  spo2_min_pct: ({ session }) => session.summary.spo2MinPercent,
  spo2_mean_pct: ({ session }) => session.summary.spo2MeanPercent,
  spo2_below_70: ({ session }) => session.oximetryContext && session.summary.hasSpo2BelowRange,
  spo2_low_reading_s: ({ session }) => session.summary.spo2LowDurationS,
  spo2_baseline_pct: ({ session }) => session.summary.spo2BaselinePercent,
  spo2_nadir_pct: ({ session }) => session.summary.spo2NadirPercent,
  heart_rate_mean_bpm: ({ results }) => findResult(results, 'HR_MEAN')?.value,
  heart_rate_resting_bpm: ({ session }) => session.summary.restingHeartRateBpm,
  exercise_repetitions: ({ session }) => session.oximetryContext?.repetitionCount,
  exercise_end_reason: ({ session }) => session.oximetryContext?.exercise?.endReason,
};

export const SESSION_COLUMNS: Columns<ExportedSession> = Object.assign(
  {},
  KEY_COLUMNS,
  CONTEXT_COLUMNS,
  ...SPIROMETRY_PARAMS.map(buildResultColumns),
  BRONCHODILATOR_COLUMNS,
  OXIMETRY_COLUMNS,
);
