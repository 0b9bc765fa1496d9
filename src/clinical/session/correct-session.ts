import { parseISO } from 'date-fns/parseISO';

import { assessForcedTrial } from '@/src/clinical/forced/assess-forced-trial';
import { assessFindings } from '@/src/clinical/forced/findings';
import { isYoungChild } from '@/src/clinical/forced/limits';
import { getDemographics } from '@/src/clinical/session/create-session';
import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import { MAX_CORRECTION_COUNT, type Demographics, type Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { Trial } from '@/src/records/trial';

type Correction = {
  /** Another patient's id moves the session to that patient. */
  patientId: string;
  demographics: Omit<Demographics, 'ageYears'>;
  correctedAt: string;
};

/** Repeats the automatic assessment, and keeps what the clinician marked or dismissed. */
function reassessTrial(trial: Trial, ageYears: number): Trial {
  if (trial.kind !== 'forced') return trial;
  const dismissedCodes = trial.findings
    .filter(({ isDismissed }) => isDismissed)
    .map(({ code }) => code);
  const signalFindings = assessForcedTrial(trial.flowSamples, trial, ageYears).findings.map(
    (finding) => ({ ...finding, isDismissed: dismissedCodes.includes(finding.code) }),
  );
  const clinicianFindings = trial.findings.filter(({ source }) => source === 'clinician');
  return { ...trial, ...assessFindings([...signalFindings, ...clinicianFindings]) };
}

/** A move drops the previous patient's demographics, which must not travel with the session. */
function appendCorrection(
  session: Session,
  { patientId, correctedAt }: Correction,
): Session['corrections'] {
  if (patientId === session.patientId) {
    return [...session.corrections, { correctedAt, previousDemographics: session.demographics }];
  }
  const moves = session.corrections.filter(({ previousDemographics }) => !previousDemographics);
  return [...moves, { correctedAt, previousDemographics: null }];
}

/**
 * Recalculates a session and records the correction. The trials must have their samples, because
 * acceptability changes at the 7th birthday. Apply it to both sessions of a bronchodilator test.
 */
export function correctSession(
  { session, trials }: SessionDetails,
  correction: Correction,
): SessionDetails {
  const demographics = getDemographics(correction.demographics, new Date(session.startedAt));
  const { ageYears, dob } = demographics;
  if (parseISO(dob) > parseISO(session.startedAt)) {
    throw new RangeError(`dob must not be after startedAt ${session.startedAt}, received ${dob}`);
  }
  const isSameAgeGroup = isYoungChild(ageYears) === isYoungChild(session.demographics.ageYears);
  const correctedSession = {
    ...session,
    patientId: correction.patientId,
    demographics,
    corrections: appendCorrection(session, correction).slice(-MAX_CORRECTION_COUNT),
    updatedAt: correction.correctedAt,
  };
  return evaluateSession(
    correctedSession,
    isSameAgeGroup ? trials : trials.map((trial) => reassessTrial(trial, ageYears)),
  );
}
