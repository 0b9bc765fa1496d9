import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import {
  GINA_MIN_CHANGE_L,
  GINA_MIN_CHANGE_PCT_BASELINE,
  GOLD_GRADE_LIMITS_PCT_PRED,
  GOLD_RATIO_LIMIT,
  type GinaCriterion,
  type GoldCriterion,
} from '@/src/clinical/bronchodilator/guideline-criteria';
import type { BdTest } from '@/src/records/bd-test';
import type { SessionDetails } from '@/src/records/session-details';
import { formatDateTime } from '@/src/shared/format/dates';
import { addPlusSign, MISSING_VALUE } from '@/src/shared/format/numbers';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import {
  formatActualWait,
  formatDose,
} from '@/src/shared/presentation/bronchodilator/comparison-format';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';
import {
  formatNearLimits,
  formatQuantityNearLimits,
} from '@/src/shared/presentation/format-near-limits';
import { buildForcedHeadline } from '@/src/shared/presentation/spirometry/spirometry-headline';

const translate = getTranslator('comparison');

function buildInterpretationRow(stage: 'pre' | 'post', details: SessionDetails): KeyValueModel {
  const { title, sentences } = buildForcedHeadline(details);
  return { label: translate(`stage.${stage}`), value: `${title}. ${sentences.join(' ')}` };
}

export function buildInterpretationRows({ pre, post }: Comparison): KeyValueModel[] {
  const preRow = buildInterpretationRow('pre', pre);
  return post ? [preRow, buildInterpretationRow('post', post)] : [preRow];
}

function buildGinaRow(
  { isMet, changeL, changePctBaseline }: GinaCriterion,
  { volume: unit }: Units,
): KeyValueModel {
  const value = translate('gina.line', {
    outcome: translate(isMet ? 'gina.met' : 'gina.notMet'),
    percent: addPlusSign(
      formatNearLimits(changePctBaseline, 1, { lower: [GINA_MIN_CHANGE_PCT_BASELINE] }),
    ),
    change: addPlusSign(formatQuantityNearLimits(changeL, unit, { lower: [GINA_MIN_CHANGE_L] })),
    limit: formatQuantity(GINA_MIN_CHANGE_L, unit),
  });
  return { label: translate('gina.label'), value };
}

function buildGoldRow({ ratio, fev1PctPred, grade }: GoldCriterion): KeyValueModel {
  const value = translate(grade === null ? 'gold.notMet' : 'gold.met', {
    ratio: formatNearLimits(ratio, 2, { lower: [GOLD_RATIO_LIMIT] }),
    percent: formatNearLimits(fev1PctPred, 0, { lower: GOLD_GRADE_LIMITS_PCT_PRED }),
    grade,
  });
  return { label: translate('gold.label'), value };
}

export function buildGuidelineRows({ gina, gold }: Comparison, units: Units): KeyValueModel[] {
  return [gina && buildGinaRow(gina, units), gold && buildGoldRow(gold)].filter(
    (row) => row !== null,
  );
}

export function buildDoseRows(bdTest: BdTest): KeyValueModel[] {
  const { dosedAt, waitMin, overrideReason } = bdTest;
  if (dosedAt === null) return [{ label: translate('row.drug'), value: translate('notGiven') }];
  const rows: KeyValueModel[] = [
    { label: translate('row.drug'), value: formatDose(bdTest) },
    { label: translate('row.dosedAt'), value: formatDateTime(dosedAt) },
    { label: translate('row.plannedWait'), value: translate('minutes', { value: waitMin }) },
    { label: translate('row.actualWait'), value: formatActualWait(bdTest) ?? MISSING_VALUE },
  ];
  if (overrideReason !== null)
    rows.push({ label: translate('row.override'), value: overrideReason });
  return rows;
}
