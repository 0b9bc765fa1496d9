import { calculateAgeYears } from '@/src/clinical/age';
import { evaluateBdTest } from '@/src/clinical/bronchodilator/compare-sessions';
import { isOnOrAfterDate } from '@/src/clinical/session/correction-offers';
import { ALGORITHM_VERSION } from '@/src/clinical/session/create-session';
import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import { reassessTrial } from '@/src/clinical/session/reassess-trial';
import type { Dose } from '@/src/records/bd-test';
import type { PatientDetails } from '@/src/records/patient';
import type { PreTestCheck } from '@/src/records/pre-test-check';
import type { Demographics, Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { TestDetails } from '@/src/records/test-details';
import type { Trial } from '@/src/records/trial';

/** The clinician's decisions and findings for one session. */
export type TrialReview = { sessionId: string; trials: Trial[]; isPlateauWaived: boolean };

export type HeightCheck = Pick<PreTestCheck, 'isHeightCurrent' | 'replacedHeight'>;

/** The inputs of a test to replace. An empty revision only recalculates. */
export type Revision = {
  patientId?: string;
  details?: Partial<PatientDetails>;
  heightCheck?: HeightCheck;
  dose?: Dose;
  reviews?: TrialReview[];
};

/** Evaluates a session under the current rules. Trials of an earlier version are assessed again. */
export function recalculateSession({
  session,
  trials,
}: Omit<SessionDetails, 'results'>): SessionDetails {
  if (session.algorithmVersion >= ALGORITHM_VERSION) return evaluateSession(session, trials);
  const { ageYears } = session.demographics;
  return evaluateSession(
    session,
    trials.map((trial) => reassessTrial(trial, ageYears)),
  );
}

/** Keeps the stored age for an unchanged dob, because it depends on the device's time zone. */
function reviseDemographics(
  { demographics, startedAt }: Session,
  details: Partial<PatientDetails> = {},
): Demographics {
  const revised = { ...demographics, ...details };
  const { dob } = revised;
  if (dob === demographics.dob) return revised;
  if (!isOnOrAfterDate(startedAt, dob)) {
    throw new RangeError(`dob must not be after startedAt ${startedAt}`);
  }
  return { ...revised, ageYears: calculateAgeYears(dob, new Date(startedAt)) };
}

/** A corrected height counts as confirmed. */
function revisePreTestCheck(
  { preTestCheck, demographics }: Session,
  { details, heightCheck }: Revision,
): PreTestCheck | null {
  if (preTestCheck === null) return null;
  const isHeightCorrected = (details?.heightCm ?? demographics.heightCm) !== demographics.heightCm;
  const isHeightCurrent = preTestCheck.isHeightCurrent || isHeightCorrected;
  return { ...preTestCheck, isHeightCurrent, ...heightCheck };
}

function applyReview(details: SessionDetails, reviews: TrialReview[] = []): SessionDetails {
  const review = reviews.find(({ sessionId }) => sessionId === details.session.id);
  if (!review) return details;
  return {
    ...details,
    session: { ...details.session, isPlateauWaived: review.isPlateauWaived },
    trials: details.trials.map((trial) => review.trials.find(({ id }) => id === trial.id) ?? trial),
  };
}

/**
 * Applies revision and derives every result, grade, pattern and verdict again. A post session takes
 * the patient and demographics of its pre session. The history is not changed.
 */
export function reviseTest(test: TestDetails, revision: Revision): TestDetails {
  const firstSession = test.sessions[0].session;
  const patientId = revision.patientId ?? firstSession.patientId;
  const demographics = reviseDemographics(firstSession, revision.details);
  const sessions = test.sessions.map((details) => {
    const { session, trials } = applyReview(details, revision.reviews);
    const preTestCheck = revisePreTestCheck(session, revision);
    return recalculateSession({
      session: { ...session, patientId, demographics, preTestCheck },
      trials,
    });
  });
  if (test.bdTest === null) return { bdTest: null, sessions };
  const bdTest = { ...test.bdTest, ...revision.dose, patientId };
  return { bdTest: evaluateBdTest(bdTest, sessions[0], sessions.at(1) ?? null), sessions };
}
