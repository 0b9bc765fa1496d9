import path from 'node:path';

import { z } from 'zod';

import { readCsvRows } from '@/scripts/validate/read-rows';
import { checkTolerance, type ValidationCheck } from '@/scripts/validate/validation-check';
import {
  calculateReferenceValues,
  type ReferenceValues,
} from '@/src/clinical/reference/calculate-reference-values';
import { ETHNICITIES, SEXES } from '@/src/records/patient';
import { RESULT_PARAMS } from '@/src/records/result';
import { sessionSchema } from '@/src/records/session';

const TOLERANCE = 0.00051;
const FEV075_TOLERANCE = 0.005;
const CHECKED_COLUMNS = [
  ['predicted', 'predicted'],
  ['lln', 'lln'],
  ['z_score', 'z'],
] as const;

const numberCellSchema = z.string().min(1).transform(Number).pipe(z.number());
const optionalNumberCellSchema = z
  .string()
  .transform((cell) => cell || null)
  .pipe(numberCellSchema.nullable());
const referenceRowSchema = z.object({
  equation_set: sessionSchema.shape.equationSet.unwrap(),
  parameter: z.enum(RESULT_PARAMS),
  sex: z.enum(SEXES),
  /** Empty for the equation sets that have no ethnicity term. */
  ethnicity: z.enum([...ETHNICITIES, '']),
  age_years: numberCellSchema,
  height_cm: numberCellSchema,
  measured: optionalNumberCellSchema,
  status: z.enum(['ok', 'out_of_range']),
  predicted: optionalNumberCellSchema,
  lln: optionalNumberCellSchema,
  z_score: optionalNumberCellSchema,
});

type ReferenceRow = z.output<typeof referenceRowSchema>;
type ReferenceCase = { id: string; row: ReferenceRow; actual: ReferenceValues | null };

function evaluateRow(row: ReferenceRow, index: number): ReferenceCase {
  const actual = calculateReferenceValues({
    equationSet: row.equation_set,
    parameter: row.parameter,
    sex: row.sex,
    ethnicity: row.ethnicity || 'other',
    ageYears: row.age_years,
    heightCm: row.height_cm,
    measuredValue: row.measured,
  });
  return { id: `row ${index + 1} (${row.equation_set} ${row.parameter})`, row, actual };
}

function checkValues(label: string, cases: ReferenceCase[], tolerance: number): ValidationCheck {
  const numericCases = cases.flatMap(({ id, row, actual }) =>
    CHECKED_COLUMNS.filter(([column]) => row[column] !== null).map(([column, field]) => ({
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
  const cases = readCsvRows(path.join(directory, 'reference_cases.csv'), referenceRowSchema).map(
    evaluateRow,
  );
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
