import { addMinutes } from 'date-fns/addMinutes';

import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { OximetryContext, OximetrySample } from '@/src/records/oximetry';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { Trial } from '@/src/records/trial';
import {
  buildOximetryContext,
  buildOximetrySamples,
  buildOximetryTrial,
} from '@/test/builders/oximetry-builder';
import { buildSession } from '@/test/builders/session-builder';
import {
  buildForcedTrial,
  buildMeasuredPeakFlowTrial,
  buildMeasuredSlowTrial,
  buildMeasuredTrial,
} from '@/test/builders/trial-builder';

type SessionOptions = { patient?: Patient; session?: Partial<Session> };

/** The builder numbers trials in order, and gives them ids and an owner from the session. */
type SpirometryOptions = SessionOptions & { trials?: Trial[] };

type OximetryOptions = SessionOptions & {
  samples?: OximetrySample[];
  context?: Partial<OximetryContext>;
};

function buildDetails(session: Session, trials: Trial[]): SessionDetails {
  const sessionTrials = trials.map((trial, offset) => ({
    ...trial,
    id: `${session.id}-trial-${offset + 1}`,
    ownerId: session.ownerId,
    sessionId: session.id,
    index: offset + 1,
    recordedAt: addMinutes(session.startedAt, offset + 1).toISOString(),
  }));
  return evaluateSession(session, sessionTrials);
}

/** Equal trials with exact values and no samples. Three give grade A. */
export function buildEqualTrials(
  overrides: Partial<ForcedTrial> = {},
  trialCount = 3,
): ForcedTrial[] {
  return Array.from({ length: trialCount }, () => buildForcedTrial(overrides));
}

/** Trials with curves. The first has fev1L and fvcL, and each later one is 1% smaller. */
export function buildMeasuredTrials(fev1L: number, fvcL: number, trialCount = 3): ForcedTrial[] {
  return Array.from({ length: trialCount }, (_, offset) => {
    const scale = 1 - offset / 100;
    return buildMeasuredTrial({ fev1L: fev1L * scale, fvcL: fvcL * scale });
  });
}

/** By default, mild obstruction at grade A: FEV1 1.78 L and FVC 3.12 L. */
export function buildForcedDetails({
  patient,
  session,
  trials = buildMeasuredTrials(1.78, 3.12),
}: SpirometryOptions = {}): SessionDetails {
  return buildDetails(buildSession(session, patient), trials);
}

export function buildSlowDetails({
  patient,
  session,
  trials = [3.2, 3.15, 3.1].map((vcL) => buildMeasuredSlowTrial({ vcL })),
}: SpirometryOptions = {}): SessionDetails {
  return buildDetails(buildSession({ type: 'slow', ...session }, patient), trials);
}

export function buildPeakFlowDetails({
  patient,
  session,
  trials = [6, 6.5, 6.25].map((pefLps) => buildMeasuredPeakFlowTrial({ pefLps })),
}: SpirometryOptions = {}): SessionDetails {
  return buildDetails(buildSession({ type: 'peak', ...session }, patient), trials);
}

/** By default, a 60 s spot check at 96% on room air. */
export function buildOximetryDetails({
  patient,
  session,
  context,
  samples = buildOximetrySamples(60),
}: OximetryOptions = {}): SessionDetails {
  const oximetryContext = buildOximetryContext(context);
  return buildDetails(
    buildSession(
      { type: 'oximetry', deviceSerial: 'PLX-0001', oximetryContext, ...session },
      patient,
    ),
    [buildOximetryTrial({ oximetrySamples: samples })],
  );
}
