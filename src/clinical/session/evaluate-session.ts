import { gradeSession, type SessionGrades } from '@/src/clinical/forced/grade-session';
import { selectReportedValues } from '@/src/clinical/forced/select-reported-values';
import { interpretSpirometry } from '@/src/clinical/interpretation/interpret-spirometry';
import { evaluateOximetryTrials } from '@/src/clinical/oximetry/evaluate-oximetry-trials';
import { summarizePeakFlowTrials } from '@/src/clinical/peak-flow/summarize-peak-flow-trials';
import { selectEquationSet } from '@/src/clinical/reference/select-equation-set';
import { buildResults } from '@/src/clinical/session/build-results';
import { ALGORITHM_VERSION } from '@/src/clinical/session/create-session';
import { summarizeSlowTrials } from '@/src/clinical/slow/summarize-slow-trials';
import { findResult, type Result } from '@/src/records/result';
import {
  EMPTY_SUMMARY,
  type Session,
  type SessionSummaryValues,
  type SessionType,
} from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { filterTrialsByKind, type Trial } from '@/src/records/trial';

type Evaluation = Pick<Session, 'equationSet' | 'interpretation'> & {
  results: Result[];
  grades?: SessionGrades;
  summary?: Partial<SessionSummaryValues>;
};

const NO_GRADES = { grade: null, fev1Grade: null, fvcGrade: null };

function evaluateForcedTrials(session: Session, trials: Trial[]): Evaluation {
  const { demographics, isPlateauWaived, refSet } = session;
  const forcedTrials = filterTrialsByKind(trials, 'forced');
  const grades = gradeSession(forcedTrials, demographics.ageYears, isPlateauWaived);
  const reported = selectReportedValues(forcedTrials, demographics.ageYears, isPlateauWaived);
  const { equationSet } = selectEquationSet(refSet, demographics);
  const values = {
    FVC: reported.fvcL,
    FEV1: reported.fev1L,
    FEV075: reported.fev075L,
    FEV1FVC: reported.fev1FvcRatio,
    PEF: reported.pefLps,
    FEF2575: reported.fef2575Lps,
  };
  const results = buildResults(session, values, equationSet);
  const interpretation = interpretSpirometry(results, {
    ...grades,
    isFvcWaived: reported.isFvcWaived,
  });
  return { results, equationSet, interpretation, grades };
}

function evaluateSlowTrials(session: Session, trials: Trial[]): Evaluation {
  const equationSet = 'gli_2021_volumes';
  const { vcL, icL, ervL, irvL, vtL } =
    summarizeSlowTrials(filterTrialsByKind(trials, 'slow')) ?? {};
  const values = { VC: vcL, IC: icL, ERV: ervL, IRV: irvL, VT: vtL };
  return { results: buildResults(session, values, equationSet), equationSet, interpretation: null };
}

function evaluatePeakFlowTrials(session: Session, trials: Trial[]): Evaluation {
  const equationSet = 'ecsc_1993';
  const values = { PEF: summarizePeakFlowTrials(filterTrialsByKind(trials, 'peak'))?.pefLps };
  return { results: buildResults(session, values, equationSet), equationSet, interpretation: null };
}

const EVALUATORS: Record<SessionType, (session: Session, trials: Trial[]) => Evaluation> = {
  forced: evaluateForcedTrials,
  bd_pre: evaluateForcedTrials,
  bd_post: evaluateForcedTrials,
  slow: evaluateSlowTrials,
  peak: evaluatePeakFlowTrials,
  oximetry: evaluateOximetryTrials,
};

function buildSummary({ results, summary }: Evaluation): SessionSummaryValues {
  const fev1 = findResult(results, 'FEV1');
  return {
    ...EMPTY_SUMMARY,
    fev1L: fev1?.value ?? null,
    fev1PctPred: fev1?.pctPred ?? null,
    fev1Z: fev1?.z ?? null,
    fvcL: findResult(results, 'FVC')?.value ?? null,
    pefLps: findResult(results, 'PEF')?.value ?? null,
    vcL: findResult(results, 'VC')?.value ?? null,
    spo2MinPercent: findResult(results, 'SPO2_MIN')?.value ?? null,
    spo2MeanPercent: findResult(results, 'SPO2_MEAN')?.value ?? null,
    ...summary,
  };
}

/**
 * Derives the results and every calculated field of session from trials, session.demographics and
 * session.refSet. It changes neither status nor updatedAt.
 */
export function evaluateSession(session: Session, trials: readonly Trial[]): SessionDetails {
  const orderedTrials = [...trials].sort((left, right) => left.index - right.index);
  const evaluation = EVALUATORS[session.type](session, orderedTrials);
  const { results, equationSet, interpretation, grades = NO_GRADES } = evaluation;
  return {
    session: {
      ...session,
      ...grades,
      equationSet,
      interpretation,
      summary: buildSummary(evaluation),
      algorithmVersion: ALGORITHM_VERSION,
    },
    trials: orderedTrials,
    results,
  };
}
