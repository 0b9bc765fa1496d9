import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import {
  GINA_MIN_CHANGE_L,
  MIN_CHANGE_PCT_BASELINE,
  GOLD_GRADE_LIMITS_PCT_PRED,
  GOLD_RATIO_LIMIT,
  type BaselineCriterion,
  type GoldCriterion,
} from '@/src/clinical/bronchodilator/guideline-criteria';
import type { SessionDetails } from '@/src/records/session-details';
import { formatDateTime } from '@/src/shared/format/dates';
import { addPlusSign, formatDecimal, MISSING_VALUE } from '@/src/shared/format/numbers';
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

const translate = getTranslator('comparison');

function buildQualityRow(
  stage: 'pre' | 'post',
  { session }: SessionDetails,
  fetS: number | null,
): KeyValueModel {
  const { fev1Grade, fvcGrade } = session;
  const value = translate('quality', { fev1Grade, fvcGrade, fet: formatDecimal(fetS, 1) });
  return { label: translate(`stage.${stage}`), value };
}

export function buildQualityRows({ pre, post, fet }: Comparison): KeyValueModel[] {
  const preRow = buildQualityRow('pre', pre, fet.preS);
  return post ? [preRow, buildQualityRow('post', post, fet.postS)] : [preRow];
}

function buildBaselineRow(
  criterionName: 'gina' | 'child',
  { isMet, changeL, changePctBaseline }: BaselineCriterion,
  { volume: unit }: Units,
): KeyValueModel {
  const value = translate(`${criterionName}.line`, {
    outcome: translate(isMet ? 'criterion.met' : 'criterion.notMet'),
    percent: addPlusSign(
      formatNearLimits(changePctBaseline, 1, { lower: [MIN_CHANGE_PCT_BASELINE] }),
    ),
    change: addPlusSign(formatQuantityNearLimits(changeL, unit, { lower: [GINA_MIN_CHANGE_L] })),
    limit: formatQuantity(GINA_MIN_CHANGE_L, unit),
  });
  return { label: translate(`${criterionName}.label`), value };
}

function buildGoldRow({ ratio, fev1PctPred, grade }: GoldCriterion): KeyValueModel {
  const value = translate(grade === null ? 'gold.notMet' : 'gold.met', {
    ratio: formatNearLimits(ratio, 2, { lower: [GOLD_RATIO_LIMIT] }),
    percent: formatNearLimits(fev1PctPred, 0, { lower: GOLD_GRADE_LIMITS_PCT_PRED }),
    grade,
  });
  return { label: translate('gold.label'), value };
}

export function buildGuidelineRows(
  { gina, gold, child }: Comparison,
  units: Units,
): KeyValueModel[] {
  return [
    child && buildBaselineRow('child', child, units),
    gina && buildBaselineRow('gina', gina, units),
    gold && buildGoldRow(gold),
  ].filter((row) => row !== null);
}

export function buildDoseRows(comparison: Comparison): KeyValueModel[] {
  const { bdTest } = comparison;
  const { dosedAt, waitMin, overrideReason } = bdTest;
  if (dosedAt === null) return [{ label: translate('row.drug'), value: translate('notGiven') }];
  const rows: KeyValueModel[] = [
    { label: translate('row.drug'), value: formatDose(bdTest) },
    { label: translate('row.dosedAt'), value: formatDateTime(dosedAt) },
    { label: translate('row.plannedWait'), value: translate('minutes', { value: waitMin }) },
    { label: translate('row.actualWait'), value: formatActualWait(comparison) ?? MISSING_VALUE },
  ];
  if (overrideReason !== null)
    rows.push({ label: translate('row.override'), value: overrideReason });
  return rows;
}
