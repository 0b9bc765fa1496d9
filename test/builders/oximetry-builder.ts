import {
  FULL_EXERCISE,
  type OximetryContext,
  type OximetrySample,
  type OximetryTrial,
} from '@/src/records/oximetry';
import { OWNER_ID } from '@/test/builders/patient-builder';

/** Returns durationS equal samples with a good signal. */
export function buildOximetrySamples(
  durationS: number,
  overrides: Partial<OximetrySample> = {},
): OximetrySample[] {
  return Array.from({ length: durationS }, () => ({
    spo2Percent: 96,
    heartRateBpm: 72,
    signalStatus: 'ok',
    ...overrides,
  }));
}

export type Spo2Segment = [durationS: number, spo2Percent: number | null];

/** Joins constant segments. A segment whose spo2Percent is null is missing. */
export function buildSpo2Trace(...segments: Spo2Segment[]): OximetrySample[] {
  return segments.flatMap(([durationS, spo2Percent]) =>
    buildOximetrySamples(durationS, {
      spo2Percent,
      signalStatus: spo2Percent === null ? 'missing' : 'ok',
    }),
  );
}

/** 210 s. From 45 s to 165 s, SpO2 dips from 96% to nadirPercent and heart rate rises from 78 to 123 bpm. */
export function buildSitToStandSamples(nadirPercent = 89): OximetrySample[] {
  return Array.from({ length: 210 }, (_, timeS) => {
    const exertion = Math.max(0, 1 - Math.abs(timeS - 105) / 60);
    return {
      spo2Percent: Math.round(96 - (96 - nadirPercent) * exertion),
      heartRateBpm: Math.round(78 + 45 * exertion),
      signalStatus: 'ok',
    };
  });
}

export function buildOximetryContext(overrides: Partial<OximetryContext> = {}): OximetryContext {
  return {
    protocol: 'spot_check',
    plannedDurationS: overrides.protocol === 'sit_to_stand' ? 210 : 60,
    oxygenFlowLpm: null,
    spo2Target: '94-98',
    exercise: overrides.protocol === 'sit_to_stand' ? FULL_EXERCISE : null,
    repetitionCount: null,
    partialReason: null,
    ...overrides,
  };
}

export function buildOximetryTrial(overrides: Partial<OximetryTrial> = {}): OximetryTrial {
  return {
    id: 'trial-1',
    ownerId: OWNER_ID,
    sessionId: 'session-1',
    index: 1,
    recordedAt: '2026-06-01T09:01:00.000Z',
    kind: 'oximetry',
    oximetrySamples: buildOximetrySamples(60),
    ...overrides,
  };
}
