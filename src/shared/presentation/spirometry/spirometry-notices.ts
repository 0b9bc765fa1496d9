import { assessRepeatability } from '@/src/clinical/forced/assess-repeatability';
import { canWaivePlateau } from '@/src/clinical/forced/plateau-waiver';
import {
  PEAK_FLOW_BLOW_COUNT,
  PEAK_FLOW_VARIATION_LIMIT_LPM,
  summarizePeakFlowTrials,
} from '@/src/clinical/peak-flow/summarize-peak-flow-trials';
import type { ForcedTrial } from '@/src/records/forced-trial';
import { findResult } from '@/src/records/result';
import type { Session } from '@/src/records/session';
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

function describeRepeatability(trials: ForcedTrial[], session: Session, units: Units): string[] {
  const { fev1, fvc } = assessRepeatability(
    trials,
    session.demographics.ageYears,
    session.isPlateauWaived,
  );
  const parameters = [
    { param: getParamLabel('FEV1'), repeatability: fev1 },
    { param: getParamLabel('FVC'), repeatability: fvc },
  ];
  return parameters.flatMap(({ param, repeatability }) => {
    if (!repeatability || repeatability.isRepeatable) return [];
    const { differenceL, limitL } = repeatability;
    return translate('notRepeatable', {
      param,
      difference: formatQuantityNearLimits(differenceL, units.volume, { upper: [limitL] }),
      limit: formatQuantityNearLimits(limitL, units.volume, { upper: [limitL] }),
    });
  });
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

function describeForcedQuality({ session, trials }: SessionDetails, units: Units): string[] {
  const { isPlateauWaived, demographics } = session;
  const forcedTrials = filterTrialsByKind(trials, 'forced');
  const texts = [
    ...describeRepeatability(forcedTrials, session, units),
    ...describeDismissals(forcedTrials),
  ];
  if (isPlateauWaived && canWaivePlateau(forcedTrials, demographics.ageYears)) {
    texts.push(translate('plateauWaived'));
  }
  return texts;
}

function describeSlowQuality({ results }: SessionDetails): string[] {
  const isVcOnly = findResult(results, 'VC') && !findResult(results, 'IC');
  return isVcOnly ? [translate('noTidalBaseline')] : [];
}

function describePeakFlowQuality({ trials }: SessionDetails, { peakFlow: unit }: Units): string[] {
  const summary = summarizePeakFlowTrials(filterTrialsByKind(trials, 'peak'));
  if (!summary) return [];
  const texts: string[] = [];
  if (summary.isVariable) {
    const key = summary.areBestTwoRepeatable ? 'peakFlowBestTwoAgree' : 'peakFlowSpread';
    const difference = formatQuantityNearLimits(summary.rangeLps, unit, {
      upper: [PEAK_FLOW_RANGE_LIMIT_LPS],
    });
    texts.push(
      translate(key, { difference, limit: formatQuantity(PEAK_FLOW_RANGE_LIMIT_LPS, unit) }),
    );
  }
  if (summary.missingBlowCount > 0) {
    const count = PEAK_FLOW_BLOW_COUNT - summary.missingBlowCount;
    texts.push(translate('peakFlowCount', { count }));
  }
  return texts;
}

function describeQuality(details: SessionDetails, units: Units): string[] {
  if (details.session.type === 'slow') return describeSlowQuality(details);
  if (details.session.type === 'peak') return describePeakFlowQuality(details, units);
  return describeForcedQuality(details, units);
}

export function buildSpirometryNotices(details: SessionDetails, units: Units): NoticeModel[] {
  return [
    ...describeQuality(details, units).map((text): NoticeModel => ({ text, tone: 'warning' })),
    ...buildProvenanceNotices(details.session),
    ...buildReferenceNotices(details),
  ];
}
