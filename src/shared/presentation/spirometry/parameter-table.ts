import { isBelowLln } from '@/src/clinical/interpretation/interpret-spirometry';
import { getParameterEquationSet } from '@/src/clinical/reference/select-equation-set';
import { sortResults, type Result } from '@/src/records/result';
import type { EquationSet, Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { formatDecimal } from '@/src/shared/format/numbers';
import type { Units } from '@/src/shared/format/units';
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

function buildRow(result: Result, session: Session, units: Units): TableRowModel {
  const { param, value, predicted, lln, z, pctPred } = result;
  const unit = getDisplayUnit(param, session.type, units);
  const isLow = isBelowLln(z);
  const isRoundedToLln = formatParameterValue(value, unit) === formatParameterValue(lln, unit);
  const extraDecimalCount = isLow && isRoundedToLln ? 1 : 0;
  return {
    label: getMarkedLabel(result, session),
    unit,
    cells: [
      buildValueCell(formatParameterValue(value, unit, extraDecimalCount), isLow),
      { text: formatParameterValue(predicted, unit) },
      { text: formatParameterValue(lln, unit, extraDecimalCount) },
      { text: formatZScore(z, param) },
      { text: formatDecimal(pctPred, 0) },
    ],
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
