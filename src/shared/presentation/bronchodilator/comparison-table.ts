import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import { findResult } from '@/src/records/result';
import { addPlusSign, formatDecimal, MISSING_VALUE } from '@/src/shared/format/numbers';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatChangePctPred } from '@/src/shared/presentation/bronchodilator/comparison-format';
import type { TableModel, TableRowModel } from '@/src/shared/presentation/display-models';
import { getParamLabel } from '@/src/shared/presentation/labels';
import {
  formatParameterValue,
  getDisplayUnit,
} from '@/src/shared/presentation/spirometry/parameter-format';
import {
  formatReferenceFootnote,
  getMarkedLabel,
} from '@/src/shared/presentation/spirometry/parameter-table';

const translate = getTranslator('comparison');

const COLUMNS = ['pre', 'post', 'change', 'changePctPred'] as const;
const ROW_PARAMS = ['FEV1', 'FVC', 'FEV1FVC', 'PEF', 'FEF2575'] as const;

function buildParameterRow(
  param: (typeof ROW_PARAMS)[number],
  { changes, decision, pre }: Comparison,
  units: Units,
): TableRowModel {
  const values = changes[param];
  const unit = getDisplayUnit(param, pre.session.type, units);
  const preResult = findResult(pre.results, param);
  const isResponse =
    decision.verdict === 'positive' && decision.figures.some((figure) => figure.param === param);
  const changePctPred = addPlusSign(
    formatChangePctPred(param === 'FEV1FVC' ? null : values.changePctPred),
  );
  return {
    label: preResult ? getMarkedLabel(preResult, pre.session) : getParamLabel(param),
    unit,
    cells: [
      { text: formatParameterValue(values.pre, unit) },
      { text: formatParameterValue(values.post, unit) },
      { text: addPlusSign(formatParameterValue(values.change, unit)) },
      { text: changePctPred, emphasis: isResponse ? 'highlight' : undefined },
    ],
  };
}

function buildQualityRow(
  label: string,
  unit: string | null,
  texts: (string | null | undefined)[],
): TableRowModel {
  return {
    label,
    unit,
    cells: COLUMNS.map((_, index) => ({ text: texts[index] ?? MISSING_VALUE })),
  };
}

export function buildComparisonTable(comparison: Comparison, units: Units): TableModel {
  const { fet, pre, post } = comparison;
  const fetTexts = [
    formatDecimal(fet.preS, 1),
    formatDecimal(fet.postS, 1),
    addPlusSign(formatDecimal(fet.changeS, 1)),
  ];
  return {
    columns: COLUMNS.map((column) => translate(`table.${column}`)),
    rows: [
      ...ROW_PARAMS.map((param) => buildParameterRow(param, comparison, units)),
      buildQualityRow(translate('table.fet'), 's', fetTexts),
      buildQualityRow(translate('table.fev1Grade'), null, [
        pre.session.fev1Grade,
        post?.session.fev1Grade,
      ]),
      buildQualityRow(translate('table.fvcGrade'), null, [
        pre.session.fvcGrade,
        post?.session.fvcGrade,
      ]),
    ],
    footnote: formatReferenceFootnote(pre),
  };
}
