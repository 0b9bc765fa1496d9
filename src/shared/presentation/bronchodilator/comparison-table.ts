import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import { findResult } from '@/src/records/result';
import { addPlusSign, MISSING_VALUE } from '@/src/shared/format/numbers';
import type { DisplayUnit, Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatChangePctPred } from '@/src/shared/presentation/bronchodilator/comparison-format';
import type {
  TableCellModel,
  TableModel,
  TableRowModel,
} from '@/src/shared/presentation/display-models';
import { getParamLabel, SEPARATOR } from '@/src/shared/presentation/labels';
import {
  formatParameterValue,
  getDisplayUnit,
} from '@/src/shared/presentation/spirometry/parameter-format';
import {
  buildResultCells,
  formatReferenceFootnote,
  getExtraDecimalCount,
  getMarkedLabel,
} from '@/src/shared/presentation/spirometry/parameter-table';

const translate = getTranslator('comparison');

const COLUMNS = [
  'predicted',
  'lln',
  'pre',
  'preZ',
  'prePctPred',
  'post',
  'postZ',
  'postPctPred',
  'change',
  'changePctPred',
] as const;
const PARAM_GROUPS = { main: ['FEV1', 'FVC', 'FEV1FVC'], flows: ['PEF', 'FEF2575'] } as const;
const ROW_PARAMS = [...PARAM_GROUPS.main, ...PARAM_GROUPS.flows];

type RowParam = (typeof ROW_PARAMS)[number];

function buildChangeCells(
  param: RowParam,
  { changes, decision }: Comparison,
  unit: DisplayUnit | null,
): TableCellModel[] {
  const { change, changePctPred } = changes[param];
  const isResponse =
    decision.verdict === 'positive' && decision.figures.some((figure) => figure.param === param);
  return [
    { text: addPlusSign(formatParameterValue(change, unit)), emphasis: 'strong' },
    {
      text: addPlusSign(formatChangePctPred(param === 'FEV1FVC' ? null : changePctPred)),
      emphasis: isResponse ? 'highlight' : undefined,
    },
  ];
}

function buildRow(param: RowParam, comparison: Comparison, units: Units): TableRowModel {
  const { session } = comparison.pre;
  const unit = getDisplayUnit(param, session.type, units);
  const results = [comparison.pre, comparison.post].map((details) =>
    findResult(details?.results ?? [], param),
  );
  const measuredResults = results.filter((result) => result !== undefined);
  const extraDecimalCount = getExtraDecimalCount(measuredResults, unit);
  const [pre, post] = results.map(
    (result) => result && buildResultCells(result, unit, extraDecimalCount),
  );
  const reference = pre ?? post;
  const valueCells = [
    reference?.predicted,
    reference?.lln,
    ...[pre, post].flatMap((cells) => [cells?.best, cells?.z, cells?.pctPred]),
  ];
  return {
    label: reference ? getMarkedLabel(measuredResults[0], session) : getParamLabel(param),
    unit,
    cells: [
      ...valueCells.map((cell) => cell ?? { text: MISSING_VALUE }),
      ...buildChangeCells(param, comparison, unit),
    ],
  };
}

export function buildComparisonTable(
  comparison: Comparison,
  units: Units,
  params: readonly RowParam[] = ROW_PARAMS,
): TableModel {
  const { pre } = comparison;
  const results = params.flatMap((param) => findResult(pre.results, param) ?? []);
  return {
    columns: COLUMNS.map((column) => translate(`table.${column}`)),
    rows: params.map((param) => buildRow(param, comparison, units)),
    footnote: [formatReferenceFootnote({ ...pre, results }), translate('table.lowKey')].join(
      SEPARATOR,
    ),
  };
}

function transposeTable({ columns, rows, footnote }: TableModel): TableModel {
  return {
    columns: rows.map(({ label, unit }) => (unit ? `${label} ${unit}` : label)),
    rows: columns.map((label, columnIndex) => ({
      label,
      unit: null,
      cells: rows.map(({ cells }) => cells[columnIndex]),
    })),
    footnote,
  };
}

/** Ten columns do not fit a phone, so it shows one column for each parameter. */
export function buildPhoneComparisonTable(
  comparison: Comparison,
  units: Units,
  group: keyof typeof PARAM_GROUPS,
): TableModel {
  return transposeTable(buildComparisonTable(comparison, units, PARAM_GROUPS[group]));
}
