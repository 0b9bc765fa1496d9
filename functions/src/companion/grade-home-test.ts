import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { min } from 'date-fns/min';

import type { HomeTestEvent } from '@/functions/src/companion/companion-event';
import { EventRefusal } from '@/functions/src/companion/event-refusal';
import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import { createEmptySession } from '@/src/clinical/session/create-session';
import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';

const MAX_UPLOAD_DELAY_DAYS = 365;
const MAX_CLOCK_SKEW_DAYS = 1;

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

function analyzeTrials(event: HomeTestEvent, session: Session): ForcedTrial[] {
  return event.trials
    .map(({ flowSamples }) => analyzeForcedTrial(flowSamples, session.demographics.ageYears))
    .filter((analysis) => analysis !== null)
    .map((analysis, trialIndex) => ({
      ...analysis,
      id: randomUUID(),
      ownerId: session.ownerId,
      sessionId: session.id,
      index: trialIndex + 1,
      recordedAt: session.startedAt,
      // Only a clinician can accept a trial with a fault, so it stays undecided and does not count.
      accepted: analysis.errorCodes.length === 0 ? true : null,
      isRepeated: false,
    }));
}

/** Measures and grades the raw flow with the code that grades a supervised test. */
export function gradeHomeTest(
  event: HomeTestEvent,
  patient: Patient,
  receivedAt: Date,
): SessionDetails {
  const session = createEmptySession(patient, {
    id: randomUUID(),
    type: 'forced',
    status: 'completed',
    location: 'home',
    isSupervised: false,
    // The default set: the clinician's selection is stored on the phone only.
    refSet: 'GLI',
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
