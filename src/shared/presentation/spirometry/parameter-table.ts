import { isBelowLln } from '@/src/clinical/interpretation/interpret-spirometry';
import { getParameterEquationSet } from '@/src/clinical/reference/select-equation-set';
import { sortResults, type Result } from '@/src/records/result';
import type { EquationSet, Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { formatDecimal } from '@/src/shared/format/numbers';
import type { DisplayUnit, Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type {
  TableCellModel,
  TableModel,
  TableRowModel,
} from '@/src/shared/presentation/display-models';
import {
  formatDemographics,
  getEquationSetLabel,
  getParamLabel,
  SEPARATOR,
} from '@/src/shared/presentation/labels';
import {
  formatParameterValue,
  formatZScore,
  getDisplayUnit,
} from '@/src/shared/presentation/spirometry/parameter-format';

const translate = getTranslator('results');

const COLUMNS = ['best', 'predicted', 'lln', 'z', 'pctPred'] as const;
const FOOTNOTE_MARK = '*';
const LOW_MARK = '↓';

/** Returns the equation set of result when it is not the session's own. */
function findOtherEquationSet(result: Result, { equationSet }: Session): EquationSet | null {
  if (result.predicted === null || equationSet === null) return null;
  const parameterSet = getParameterEquationSet(result.param, equationSet);
  return parameterSet === equationSet ? null : parameterSet;
}

function buildValueCell(value: string, isLow: boolean): TableCellModel {
  if (!isLow) return { text: value, emphasis: 'strong' };
  return {
    text: `${value}${LOW_MARK}`,
    emphasis: 'warning',
    accessibilityLabel: translate('table.lowValue', { value }),
  };
}

/** A low value that would round to its LLN needs one more decimal, as does that LLN. */
export function getExtraDecimalCount(results: readonly Result[], unit: DisplayUnit | null): number {
  const isAmbiguous = ({ value, lln, z }: Result): boolean =>
    isBelowLln(z) && formatParameterValue(value, unit) === formatParameterValue(lln, unit);
  return results.some(isAmbiguous) ? 1 : 0;
}

export function buildResultCells(
  { param, value, predicted, lln, z, pctPred }: Result,
  unit: DisplayUnit | null,
  extraDecimalCount: number,
): Record<(typeof COLUMNS)[number], TableCellModel> {
  return {
    best: buildValueCell(formatParameterValue(value, unit, extraDecimalCount), isBelowLln(z)),
    predicted: { text: formatParameterValue(predicted, unit) },
    lln: { text: formatParameterValue(lln, unit, extraDecimalCount) },
    z: { text: formatZScore(z, param) },
    pctPred: { text: formatDecimal(pctPred, 0) },
  };
}

function buildRow(result: Result, session: Session, units: Units): TableRowModel {
  const unit = getDisplayUnit(result.param, session.type, units);
  const cells = buildResultCells(result, unit, getExtraDecimalCount([result], unit));
  return {
    label: getMarkedLabel(result, session),
    unit,
    cells: COLUMNS.map((column) => cells[column]),
  };
}

/** "GLI-2012 · female · 58.4 y · 166 cm · *ECSC 1993" */
export function formatReferenceFootnote({ session, results }: SessionDetails): string {
  const hasOwnPredicted = results.some(
    (result) => result.predicted !== null && !findOtherEquationSet(result, session),
  );
  const ownSets = hasOwnPredicted && session.equationSet ? [session.equationSet] : [];
  const otherSets = results.flatMap((result) => findOtherEquationSet(result, session) ?? []);
  return [
    ...ownSets.map(getEquationSetLabel),
    formatDemographics(session.demographics),
    ...otherSets.map((equationSet) => FOOTNOTE_MARK + getEquationSetLabel(equationSet)),
  ].join(SEPARATOR);
}

/** The label of result, with the footnote mark when it uses another equation set. */
export function getMarkedLabel(result: Result, session: Session): string {
  return getParamLabel(result.param) + (findOtherEquationSet(result, session) ? FOOTNOTE_MARK : '');
}

/** For a forced, slow or peak flow session. A parameter without a reported value has no row. */
export function buildParameterTable(details: SessionDetails, units: Units): TableModel {
  return {
    columns: COLUMNS.map((column) => translate(`table.${column}`)),
    rows: sortResults(details.results).map((result) => buildRow(result, details.session, units)),
    footnote: formatReferenceFootnote(details),
  };
}
