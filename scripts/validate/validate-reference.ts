import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkTolerance, type ValidationCheck } from '@/scripts/validate/validation-check';
import {
  calculateReferenceValues,
  type ReferenceInput,
  type ReferenceValues,
} from '@/src/clinical/reference/calculate-reference-values';

const TOLERANCE = 0.00051;
const FEV075_TOLERANCE = 0.005;
const CHECKED_COLUMNS = [
  ['predicted', 'predicted'],
  ['lln', 'lln'],
  ['z_score', 'z'],
] as const;

type CsvRow = Record<string, string>;
type ReferenceCase = { id: string; row: CsvRow; actual: ReferenceValues | null };

/** The file has no quoted fields. */
function readCsvRows(filePath: string): CsvRow[] {
  const lines = readFileSync(filePath, 'utf8').trim().split(/\r?\n/);
  const [columns, ...rows] = lines.map((line) => line.split(','));
  return rows.map((cells) =>
    Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
  );
}

function evaluateRow(row: CsvRow, index: number): ReferenceCase {
  const actual = calculateReferenceValues({
    equationSet: row.equation_set,
    parameter: row.parameter,
    sex: row.sex,
    // The cell is empty for the equation sets that have no ethnicity term.
    ethnicity: row.ethnicity || 'other',
    ageYears: Number(row.age_years),
    heightCm: Number(row.height_cm),
    measuredValue: row.measured === '' ? null : Number(row.measured),
  } as ReferenceInput);
  return { id: `line ${index + 2} (${row.equation_set} ${row.parameter})`, row, actual };
}

function checkValues(label: string, cases: ReferenceCase[], tolerance: number): ValidationCheck {
  const numericCases = cases.flatMap(({ id, row, actual }) =>
    CHECKED_COLUMNS.filter(([column]) => row[column] !== '').map(([column, field]) => ({
      id: `${id} ${column}`,
      actual: actual?.[field],
      expected: Number(row[column]),
    })),
  );
  return checkTolerance(`Reference values, ${label}`, numericCases, tolerance);
}

function checkRanges(cases: ReferenceCase[]): ValidationCheck {
  const outOfRangeCount = cases.filter(({ row }) => row.status === 'out_of_range').length;
  return {
    label: 'Reference values, range of each equation',
    summary: `${cases.length} rows, ${outOfRangeCount} out of range`,
    failures: cases
      .filter(({ row, actual }) => (row.status === 'out_of_range') !== (actual === null))
      .map(
        ({ id, row, actual }) =>
          `${id}: expected ${row.status}, received ${JSON.stringify(actual)}`,
      ),
  };
}

export function validateReference(directory: string): ValidationCheck[] {
  const cases = readCsvRows(path.join(directory, 'reference_cases.csv')).map(evaluateRow);
  const fev075Cases = cases.filter(({ row }) => row.parameter === 'FEV075');
  const otherCases = cases.filter(({ row }) => row.parameter !== 'FEV075');
  const equationSets = [...new Set(cases.map(({ row }) => row.equation_set))];
  return [
    ...equationSets.map((equationSet) => {
      const setCases = otherCases.filter(({ row }) => row.equation_set === equationSet);
      return checkValues(equationSet, setCases, TOLERANCE);
    }),
    checkValues('FEV0.75', fev075Cases, FEV075_TOLERANCE),
    checkRanges(cases),
  ];
}
