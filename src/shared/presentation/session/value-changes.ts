import { isPattern } from '@/src/clinical/interpretation/patterns';
import { filterDiff, type SessionDiff } from '@/src/clinical/session/diff-tests';
import type { CorrectedValues } from '@/src/records/correction';
import type { Session } from '@/src/records/session';
import { formatCalendarDate, formatDateTime } from '@/src/shared/format/dates';
import { MISSING_VALUE } from '@/src/shared/format/numbers';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatDrugName } from '@/src/shared/presentation/bronchodilator/comparison-format';
import { formatOximetryConclusion } from '@/src/shared/presentation/oximetry/oximetry-conclusion';
import { getFlowUnit } from '@/src/shared/presentation/spirometry/parameter-format';
import { getPatternTitle } from '@/src/shared/presentation/spirometry/spirometry-headline';
import { describeTrialCode } from '@/src/shared/presentation/spirometry/trial-messages';

const translate = getTranslator('corrections');
const translateComparison = getTranslator('comparison');
const translatePatients = getTranslator('patients');
const translateResults = getTranslator('results');

type Values = Required<Omit<CorrectedValues, 'trials'>>;
type Field = keyof Values;
type Context = { session: Session; units: Units };
type TrialValues = NonNullable<CorrectedValues['trials']>[number];

/** In display order: inputs first, then what follows from them. */
const FORMATTERS: { [Name in Field]: (value: Values[Name], context: Context) => string } = {
  sex: (sex) => translateResults(`sex.${sex}`),
  dob: formatCalendarDate,
  heightCm: (heightCm) => translatePatients('height', { heightCm }),
  weightKg: (weightKg) => (weightKg ? translatePatients('weight', { weightKg }) : MISSING_VALUE),
  ethnicity: (ethnicity) => translateResults(`ethnicity.${ethnicity}`),
  drug: formatDrugName,
  doseMcg: (doseMcg) => translateComparison('dose', { doseMcg }),
  dosedAt: (dosedAt) => (dosedAt ? formatDateTime(dosedAt) : MISSING_VALUE),
  waitMin: (value) => translateComparison('minutes', { value }),
  algorithmVersion: String,
  isPlateauWaived: (isWaived) => translate(isWaived ? 'value.confirmed' : 'value.notConfirmed'),
  fev1L: formatVolume,
  fvcL: formatVolume,
  vcL: formatVolume,
  icL: formatVolume,
  pefLps: (pefLps, { session, units }) => formatQuantity(pefLps, getFlowUnit(session.type, units)),
  fev1Grade: (grade) => grade ?? MISSING_VALUE,
  fvcGrade: (grade) => grade ?? MISSING_VALUE,
  interpretation: formatConclusion,
  verdict: (verdict) => translateComparison(`list.${verdict}`),
};

const FIELDS = Object.keys(FORMATTERS) as Field[];

const OUTCOME_FIELDS: readonly (keyof CorrectedValues)[] = [
  'fev1L',
  'fvcL',
  'vcL',
  'icL',
  'pefLps',
  'fev1Grade',
  'fvcGrade',
  'interpretation',
  'verdict',
];

function formatVolume(volumeL: number | null, { units }: Context): string {
  return formatQuantity(volumeL, units.volume);
}

function formatConclusion(interpretation: string | null, { session }: Context): string {
  if (interpretation === null || isPattern(interpretation)) return getPatternTitle(interpretation);
  return formatOximetryConclusion({ ...session, interpretation });
}

function formatValue<Name extends Field>(
  field: Name,
  values: Partial<Values>,
  context: Context,
): string | null {
  const value: Values[Name] | undefined = values[field];
  return value === undefined ? null : FORMATTERS[field](value, context);
}

/** after is null in an entry of release 1.0.0. */
export function listValueChanges(
  { session, ...diff }: SessionDiff,
  units: Units,
): { label: string; before: string; after: string | null }[] {
  return FIELDS.flatMap((field) => {
    const before = formatValue(field, diff.before, { session, units });
    const after = formatValue(field, diff.after, { session, units });
    return before === null || before === after
      ? []
      : { label: translate(`field.${field}`), before, after };
  });
}

function formatTrial({ accepted, errorCodes }: TrialValues): string {
  const decision = accepted === null ? 'undecided' : accepted ? 'accepted' : 'excluded';
  const faults = errorCodes.map((code) => describeTrialCode(code).title.toLowerCase());
  return [translate(`value.${decision}`), ...faults].join(', ');
}

function describeDiff(diff: SessionDiff, units: Units): string[] {
  const revisedTrials = diff.after.trials ?? [];
  const trialChanges = (diff.before.trials ?? []).map((trial, offset) => ({
    label: translate('value.trial', { index: trial.index }),
    before: formatTrial(trial),
    after: formatTrial(revisedTrials[offset] ?? trial),
  }));
  return [...trialChanges, ...listValueChanges(diff, units)].map((change) =>
    translate(change.after === null ? 'history.formerValue' : 'history.change', change),
  );
}

/**
 * One line for each changed value: "Height: 194 cm → 164 cm". For a pre and a post session, a shared
 * line appears once, and any other is prefixed with its session.
 */
export function describeChanges(diffs: SessionDiff[], units: Units): string[] {
  const linesBySession = diffs.map((diff) => describeDiff(diff, units));
  const isShared = (line: string): boolean => linesBySession.every((lines) => lines.includes(line));
  const ownLines = linesBySession.flatMap((lines, sessionIndex) => {
    const stage = translateComparison(sessionIndex === 0 ? 'table.pre' : 'table.post');
    return lines
      .filter((line) => !isShared(line))
      .map((line) => translate('history.stage', { stage, line }));
  });
  return [...linesBySession[0].filter(isShared), ...ownLines];
}

/** describeChanges for the reported values, grades, conclusion and verdict alone. */
export function describeOutcomeChanges(diffs: SessionDiff[], units: Units): string[] {
  return describeChanges(
    diffs.map((diff) => ({
      ...diff,
      ...filterDiff(diff, (field) => OUTCOME_FIELDS.includes(field)),
    })),
    units,
  );
}
