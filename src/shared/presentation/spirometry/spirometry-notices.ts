import { assessRepeatability } from '@/src/clinical/forced/assess-repeatability';
import { findLargerExcludedValues } from '@/src/clinical/forced/excluded-values';
import { canWaivePlateau } from '@/src/clinical/forced/plateau-waiver';
import {
  PEAK_FLOW_BLOW_COUNT,
  PEAK_FLOW_VARIATION_LIMIT_LPM,
  type PeakFlowSummary,
  summarizePeakFlowTrials,
} from '@/src/clinical/peak-flow/summarize-peak-flow-trials';
import {
  assessVcRepeatability,
  selectAcceptableSlowTrials,
} from '@/src/clinical/slow/assess-slow-trials';
import type { ForcedTrial } from '@/src/records/forced-trial';
import { findResult, type ResultParam } from '@/src/records/result';
import type { SessionType } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { filterTrialsByKind } from '@/src/records/trial';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { NoticeModel } from '@/src/shared/presentation/display-models';
import { formatQuantityNearLimits } from '@/src/shared/presentation/format-near-limits';
import { getParamLabel } from '@/src/shared/presentation/labels';
import { buildProvenanceNotices } from '@/src/shared/presentation/session/provenance-notices';
import { buildReferenceNotices } from '@/src/shared/presentation/spirometry/reference-notices';
import { describeTrialCode } from '@/src/shared/presentation/spirometry/trial-messages';

const translate = getTranslator('notices');

const PEAK_FLOW_RANGE_LIMIT_LPS = PEAK_FLOW_VARIATION_LIMIT_LPM / 60;

export function describeRepeatability(
  param: ResultParam,
  repeatability: { differenceL: number; limitL: number; isRepeatable: boolean } | null,
  units: Units,
): string[] {
  if (!repeatability || repeatability.isRepeatable) return [];
  const { differenceL, limitL } = repeatability;
  return [
    translate('notRepeatable', {
      param: getParamLabel(param),
      difference: formatQuantityNearLimits(differenceL, units.volume, { upper: [limitL] }),
      limit: formatQuantityNearLimits(limitL, units.volume, { upper: [limitL] }),
    }),
  ];
}

function describeExcludedValues(details: SessionDetails, units: Units): string[] {
  return findLargerExcludedValues(details).map(({ param, trialIndex, valueL }) =>
    translate('largerExcluded', {
      param: getParamLabel(param),
      index: trialIndex,
      value: formatQuantity(valueL, units.volume),
    }),
  );
}

function describeDismissals(trials: ForcedTrial[]): string[] {
  const dismissals = trials.flatMap(({ index, findings }) =>
    findings
      .filter(({ isDismissed }) => isDismissed)
      .map(({ code }) =>
        translate('dismissedFinding', { title: describeTrialCode(code).title, index }),
      ),
  );
  if (dismissals.length === 0) return [];
  return [translate('dismissed', { findings: dismissals.join('; ') })];
}

function describeForcedQuality(details: SessionDetails, units: Units): string[] {
  const { session, trials } = details;
  const { isPlateauWaived, demographics } = session;
  const forcedTrials = filterTrialsByKind(trials, 'forced');
  const { fev1, fvc } = assessRepeatability(forcedTrials, demographics.ageYears, isPlateauWaived);
  const texts = [
    ...describeExcludedValues(details, units),
    ...describeRepeatability('FEV1', fev1, units),
    ...describeRepeatability('FVC', fvc, units),
    ...describeDismissals(forcedTrials),
  ];
  if (isPlateauWaived && canWaivePlateau(forcedTrials, demographics.ageYears)) {
    texts.push(translate('plateauWaived'));
  }
  return texts;
}

function describeSlowQuality({ results, trials }: SessionDetails, units: Units): string[] {
  const slowTrials = filterTrialsByKind(trials, 'slow');
  const texts = describeRepeatability('VC', assessVcRepeatability(slowTrials), units);
  const count = selectAcceptableSlowTrials(slowTrials).length;
  if (count < 2 && slowTrials.some(({ accepted }) => accepted))
    texts.push(translate('slowCount', { count }));
  if (findResult(results, 'VC') && !findResult(results, 'IC'))
    texts.push(translate('noTidalBaseline'));
  return texts;
}

export function describePeakFlowSpread(
  summary: PeakFlowSummary,
  { peakFlow: unit }: Units,
): string[] {
  const { isVariable, areBestTwoRepeatable, comparedIndexes, rangeLps } = summary;
  if (!isVariable) return [];
  return [
    translate(areBestTwoRepeatable ? 'peakFlowBestTwoAgree' : 'peakFlowSpread', {
      firstIndexes: comparedIndexes.slice(0, -1).join(', '),
      lastIndex: comparedIndexes.at(-1),
      difference: formatQuantityNearLimits(rangeLps, unit, { upper: [PEAK_FLOW_RANGE_LIMIT_LPS] }),
      limit: formatQuantity(PEAK_FLOW_RANGE_LIMIT_LPS, unit),
    }),
  ];
}

function describePeakFlowQuality({ trials }: SessionDetails, units: Units): string[] {
  const summary = summarizePeakFlowTrials(filterTrialsByKind(trials, 'peak'));
  if (!summary) return [];
  const texts = describePeakFlowSpread(summary, units);
  if (summary.missingBlowCount > 0) {
    const count = PEAK_FLOW_BLOW_COUNT - summary.missingBlowCount;
    texts.push(translate('peakFlowCount', { count }));
  }
  return texts;
}

const QUALITY_DESCRIBERS: Record<SessionType, (details: SessionDetails, units: Units) => string[]> =
  {
    forced: describeForcedQuality,
    bd_pre: describeForcedQuality,
    bd_post: describeForcedQuality,
    slow: describeSlowQuality,
    peak: describePeakFlowQuality,
    oximetry: () => [],
  };

export function buildSpirometryNotices(details: SessionDetails, units: Units): NoticeModel[] {
  return [
    ...QUALITY_DESCRIBERS[details.session.type](details, units).map((text): NoticeModel => ({
      text,
      tone: 'warning',
    })),
    ...buildProvenanceNotices(details.session),
    ...buildReferenceNotices(details),
  ];
}
