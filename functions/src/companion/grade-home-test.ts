import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { min } from 'date-fns/min';

import type { HomeTestEvent } from '@/functions/src/companion/companion-event';
import { EventRefusal } from '@/functions/src/companion/event-refusal';
import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import { hasUsableValue } from '@/src/clinical/forced/findings';
import { createEmptySession } from '@/src/clinical/session/create-session';
import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import { toMillilitres } from '@/src/clinical/signal/units';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { Patient } from '@/src/records/patient';
import type { RefSet, Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';

const MAX_UPLOAD_DELAY_DAYS = 365;
const MAX_CLOCK_SKEW_DAYS = 1;
const MAX_FVC_L = 10;

/** A wrong date would give a wrong age, and therefore wrong predicted values. */
function resolveStartedAt(startedAt: string, receivedAt: Date): string {
  const start = addDays(receivedAt, -MAX_UPLOAD_DELAY_DAYS);
  const end = addDays(receivedAt, MAX_CLOCK_SKEW_DAYS);
  if (!isWithinInterval(startedAt, { start, end })) {
    throw new EventRefusal(
      'implausible_time',
      `startedAt must be from ${start.toISOString()} to ${end.toISOString()}, received ${startedAt}`,
    );
  }
  return min([startedAt, receivedAt]).toISOString();
}

/** A larger FVC means a wrong unit or sample rate, which affects every trial of the event. */
function assertPlausibleFvc(fvcL: number, trialIndex: number): void {
  if (toMillilitres(fvcL) <= toMillilitres(MAX_FVC_L)) return;
  throw new EventRefusal(
    'implausible_volume',
    `trials.${trialIndex} must have an FVC of at most ${MAX_FVC_L} L, received ${fvcL.toFixed(3)} L`,
  );
}

function analyzeTrials(event: HomeTestEvent, session: Session): ForcedTrial[] {
  const analyses = event.trials.map(({ flowSamples }) =>
    analyzeForcedTrial(flowSamples, session.demographics.ageYears),
  );
  analyses.forEach((analysis, trialIndex) => assertPlausibleFvc(analysis?.fvcL ?? 0, trialIndex));
  return analyses
    .filter((analysis) => analysis !== null)
    .map((analysis, trialIndex) => ({
      ...analysis,
      id: randomUUID(),
      ownerId: session.ownerId,
      sessionId: session.id,
      index: trialIndex + 1,
      recordedAt: session.startedAt,
      // The decision that the app advises in clinic. Grading still omits each unusable value.
      accepted: hasUsableValue(analysis),
      isRepeated: false,
    }));
}

/** Measures and grades the raw flow with the code that grades a supervised test. */
export function gradeHomeTest(
  event: HomeTestEvent,
  patient: Patient,
  receivedAt: Date,
  refSet: RefSet,
): SessionDetails {
  const session = createEmptySession(patient, {
    id: randomUUID(),
    type: 'forced',
    status: 'completed',
    location: 'home',
    isSupervised: false,
    refSet,
    deviceSerial: event.deviceSerial,
    startedAt: resolveStartedAt(event.startedAt, receivedAt),
    updatedAt: receivedAt.toISOString(),
  });
  const trials = analyzeTrials(event, session);
  if (trials.length === 0) {
    throw new EventRefusal('no_expiration', 'No flowSamples in trials contain an expiration');
  }
  return evaluateSession(session, trials);
}
