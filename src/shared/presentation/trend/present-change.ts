import {
  CHANGE_SCORE_LIMIT,
  FIBROSIS_LIMIT_POINTS,
  FIBROSIS_WINDOW_MONTHS,
  type ChangeCriterion,
} from '@/src/clinical/trend/change-criteria';
import {
  compareWithEarlierTests,
  isExcessiveFall,
  selectMainChange,
  type ParameterChange,
  type TestHistory,
} from '@/src/clinical/trend/compare-tests';
import { listMeasurements } from '@/src/clinical/trend/measurements';
import type { Session } from '@/src/records/session';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { addPlusSign, formatDecimal } from '@/src/shared/format/numbers';
import { formatInUnit, formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { TableModel, TableRowModel } from '@/src/shared/presentation/display-models';
import {
  formatNearLimits,
  formatQuantityNearLimits,
} from '@/src/shared/presentation/format-near-limits';
import { getParamLabel } from '@/src/shared/presentation/labels';

/** The changes since one earlier test. */
type ChangeTableModel = { title: string; table: TableModel };

type ChangeNoticeModel = { text: string; tone: 'warning' | 'neutral' };

const translate = getTranslator('trends');

function formatFigures(change: ParameterChange): { label: string; mL: string; percent: string } {
  const parameterLabel = getParamLabel(change.parameter);
  return {
    label: change.isAfterBronchodilator
      ? translate('change.postParameter', { parameterLabel })
      : parameterLabel,
    mL: addPlusSign(formatDecimal(change.changeMl, 0)),
    percent: addPlusSign(formatDecimal(change.changePercent, 1)),
  };
}

function formatCriterion(criterion: ChangeCriterion, currentL: number, units: Units): string {
  switch (criterion.kind) {
    case 'child':
      return translate('change.criterion.child', {
        limit: CHANGE_SCORE_LIMIT,
        score: formatNearLimits(criterion.score, 2, {
          lower: [-CHANGE_SCORE_LIMIT],
          upper: [CHANGE_SCORE_LIMIT],
        }),
      });
    case 'adult':
      return translate('change.criterion.adult', {
        limit: formatQuantityNearLimits(criterion.limitL, units.volume, { upper: [currentL] }),
      });
    case 'fibrosis':
      return translate('change.criterion.fibrosis', {
        limit: FIBROSIS_LIMIT_POINTS,
        monthCount: FIBROSIS_WINDOW_MONTHS,
        points: addPlusSign(
          formatNearLimits(criterion.changePoints, 1, { upper: [-FIBROSIS_LIMIT_POINTS] }),
        ),
      });
  }
}

function formatAssessment(
  { criterion, current }: ParameterChange,
  units: Units,
): string | undefined {
  if (criterion === null) return undefined;
  return translate('change.assessment', {
    outcome: translate(`change.outcome.${criterion.outcome}`),
    criterion: formatCriterion(criterion, current.valueL, units),
  });
}

function buildRow(change: ParameterChange, units: Units): TableRowModel {
  const { label, mL, percent } = formatFigures(change);
  const emphasis = isExcessiveFall(change) ? 'warning' : undefined;
  return {
    label,
    unit: units.volume,
    cells: [
      { text: formatInUnit(change.earlier.valueL, units.volume) },
      { text: formatInUnit(change.current.valueL, units.volume), emphasis: 'strong' },
      { text: mL, emphasis },
      { text: percent, emphasis },
    ],
    note: formatAssessment(change, units),
  };
}

function buildChangeTables(changes: readonly ParameterChange[], units: Units): ChangeTableModel[] {
  const tablesByBaseline = new Map<string, ChangeTableModel>();
  for (const change of changes) {
    const date = formatCalendarDate(change.earlier.startedAt);
    const model: ChangeTableModel = tablesByBaseline.get(change.baseline + date) ?? {
      title: translate('change.since', { date }),
      table: {
        columns: [translate('change.earlier'), translate('change.current'), 'mL', '%'],
        rows: [],
        footnote: translate(`change.baseline.${change.baseline}`),
      },
    };
    model.table.rows.push(buildRow(change, units));
    tablesByBaseline.set(change.baseline + date, model);
  }
  return [...tablesByBaseline.values()];
}

/** "FVC since 28 Jan 2026: 3.10 to 2.72 L, −380 mL (−12.3%).", followed by the assessment. */
export function formatChangeLine(change: ParameterChange, units: Units): string {
  const figures = translate('change.line', {
    ...formatFigures(change),
    date: formatCalendarDate(change.earlier.startedAt),
    earlier: formatInUnit(change.earlier.valueL, units.volume),
    current: formatQuantity(change.current.valueL, units.volume),
  });
  return [figures, formatAssessment(change, units)].filter(Boolean).join(' ');
}

/** "FVC change −380 mL (−12.3%) from 28 Jan 2026 to 31 Dec 2026.", followed by the outcome. */
export function summarizeChange(change: ParameterChange): ChangeNoticeModel {
  const { earlier, current, criterion } = change;
  const figures = translate('change.summary', {
    ...formatFigures(change),
    earlierDate: formatCalendarDate(earlier.startedAt),
    currentDate: formatCalendarDate(current.startedAt),
  });
  return {
    text: criterion ? `${figures} ${translate(`change.outcome.${criterion.outcome}`)}.` : figures,
    tone: isExcessiveFall(change) ? 'warning' : 'neutral',
  };
}

function hasEarlierForcedTest(testSessions: readonly Session[], history: TestHistory): boolean {
  const [first] = listMeasurements(testSessions, 'FEV1');
  return (
    first !== undefined &&
    listMeasurements(history.sessions, 'FEV1').some(({ timeMs }) => timeMs < first.timeMs)
  );
}

/** notice reports an excessive fall, or explains why no earlier forced test is comparable. */
export function presentChanges(
  testSessions: readonly Session[],
  history: TestHistory,
  units: Units,
): { notice: ChangeNoticeModel | null; tables: ChangeTableModel[] } {
  const changes = compareWithEarlierTests(testSessions, history);
  if (changes.length === 0 && hasEarlierForcedTest(testSessions, history)) {
    return { notice: { text: translate('change.notComparable'), tone: 'neutral' }, tables: [] };
  }
  const fall = selectMainChange(changes.filter(isExcessiveFall), history.diagnoses);
  return { notice: fall && summarizeChange(fall), tables: buildChangeTables(changes, units) };
}
