import type { ResultParam } from '@/src/records/result';
import type { Demographics, EquationSet, Grade, Session } from '@/src/records/session';
import { formatDecimal } from '@/src/shared/format/numbers';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { BadgeModel } from '@/src/shared/presentation/display-models';
import type { Tone } from '@/src/shared/theme/tokens';

const translate = getTranslator('results');

export const SEPARATOR = ' · ';

export const GRADE_TONES: Record<Grade, Tone> = {
  A: 'success',
  B: 'success',
  C: 'success',
  D: 'warning',
  E: 'warning',
  U: 'warning',
  F: 'danger',
};

export function getTestTitle(
  { type, oximetryContext }: Pick<Session, 'type' | 'oximetryContext'>,
  length: 'long' | 'short' = 'long',
): string {
  const testName = oximetryContext?.protocol === 'sit_to_stand' ? 'sit_to_stand' : type;
  return translate(`testTitle.${length}.${testName}`);
}

export function getParamLabel(param: ResultParam): string {
  return translate(`param.${param}`);
}

export function getEquationSetLabel(equationSet: EquationSet): string {
  return translate(`equationSet.${equationSet}`);
}

/** "female · 58.4 y · 166 cm" */
export function formatDemographics({ sex, ageYears, heightCm }: Demographics): string {
  return translate('demographics', {
    sex: translate(`sex.${sex}`),
    ageYears: formatDecimal(ageYears, 1),
    heightCm,
  });
}

export function buildGradeBadge(grade: Grade, label: string): BadgeModel {
  return { label, tone: GRADE_TONES[grade] };
}
