import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import { assessFindings, createSignalFinding } from '@/src/clinical/forced/findings';
import { analyzePeakFlowTrial } from '@/src/clinical/peak-flow/analyze-peak-flow-trial';
import { analyzeSlowTrial } from '@/src/clinical/slow/analyze-slow-trial';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { PeakFlowTrial } from '@/src/records/peak-flow-trial';
import type { SlowTrial } from '@/src/records/slow-trial';
import { OWNER_ID } from '@/test/builders/patient-builder';
import { type ForcedFlowOptions, generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { generatePeakFlow, type PeakFlowOptions } from '@/test/fakes/signals/peak-flow';
import { generateSlowFlow, type SlowFlowOptions } from '@/test/fakes/signals/slow-flow';

export const ADULT_AGE_YEARS = 40;

function buildRecordFields(index = 1) {
  return {
    id: `trial-${index}`,
    ownerId: OWNER_ID,
    sessionId: 'session-1',
    index,
    recordedAt: '2026-06-01T09:01:00.000Z',
    accepted: true,
    isRepeated: false,
    flowSamples: [],
    volumeSamples: [],
  };
}

function requireAnalysis<Analysis>(analysis: Analysis | null): Analysis {
  if (!analysis) throw new RangeError('flowOptions produced a signal without an expiration');
  return analysis;
}

/**
 * An accepted, acceptable trial without samples. overrides.errorCodes alone also sets the matching
 * findings (2 s after time zero) and statuses.
 */
export function buildForcedTrial(overrides: Partial<ForcedTrial> = {}): ForcedTrial {
  const findings = (overrides.errorCodes ?? []).map((code) => createSignalFinding(code, 2));
  return {
    ...buildRecordFields(overrides.index),
    kind: 'forced',
    expirationStartIndex: 0,
    expirationEndIndex: 0,
    timeZeroS: 0,
    fev1L: 2.8,
    fvcL: 3.5,
    pefLps: 7,
    fef2575Lps: 2.7,
    fef25Lps: 5.5,
    fef50Lps: 3.1,
    fef75Lps: 1.3,
    fev075L: 2.5,
    fev6L: 3.5,
    fivcL: null,
    bevL: 0.06,
    fetS: 6,
    riseTimeS: 0.06,
    hesitationTimeS: 0.5,
    ...assessFindings(overrides.findings ?? findings),
    ...overrides,
  };
}

/** An accepted trial from a generated signal and the real analysis. */
export function buildMeasuredTrial(
  flowOptions: ForcedFlowOptions & { ageYears?: number },
  overrides: Partial<ForcedTrial> = {},
): ForcedTrial {
  const { ageYears = ADULT_AGE_YEARS } = flowOptions;
  const analysis = analyzeForcedTrial(generateForcedFlow(flowOptions), ageYears);
  return { ...buildRecordFields(overrides.index), ...requireAnalysis(analysis), ...overrides };
}

export function buildSlowTrial(overrides: Partial<SlowTrial> = {}): SlowTrial {
  const volumes = { vcL: 4, icL: 2.8, vtL: 0.5, hasPassedRestingLevel: true };
  return { ...buildRecordFields(overrides.index), kind: 'slow', ...volumes, ...overrides };
}

export function buildMeasuredSlowTrial(
  flowOptions: SlowFlowOptions,
  overrides: Partial<SlowTrial> = {},
): SlowTrial {
  const analysis = analyzeSlowTrial(generateSlowFlow(flowOptions));
  return buildSlowTrial({ ...requireAnalysis(analysis), ...overrides });
}

export function buildPeakFlowTrial(overrides: Partial<PeakFlowTrial> = {}): PeakFlowTrial {
  return { ...buildRecordFields(overrides.index), kind: 'peak', pefLps: 8, ...overrides };
}

export function buildMeasuredPeakFlowTrial(
  flowOptions: PeakFlowOptions,
  overrides: Partial<PeakFlowTrial> = {},
): PeakFlowTrial {
  const analysis = analyzePeakFlowTrial(generatePeakFlow(flowOptions));
  return buildPeakFlowTrial({ ...requireAnalysis(analysis), ...overrides });
}
