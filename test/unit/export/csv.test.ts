import { buildExportFormSchema, EMPTY_EXPORT_FORM } from '@/panel/src/export/export-form';
import { formatCsv } from '@/panel/src/export/format-csv';

describe('formatCsv', () => {
  it.each([
    ['=1+1', `"'=1+1"`],
    ['-12', `"'-12"`],
    ['@SUM(A1)', `"'@SUM(A1)"`],
    ['A,"1"', '"A,""1"""'],
    ['Łódź-7', 'Łódź-7'],
    [-2.25, '-2.25'],
    [0, '0'],
    [null, ''],
  ])('writes %j as %s', (cell, expectedText) => {
    expect(formatCsv({ columns: ['a', 'b'], rows: [[cell, 1]] })).toBe(
      `\ufeffa,b\r\n${expectedText},1`,
    );
  });
});

describe('the export form', () => {
  function parseDates(firstDate: string, lastDate: string) {
    return buildExportFormSchema().safeParse({ ...EMPTY_EXPORT_FORM, firstDate, lastDate });
  }

  it('includes the whole of both local days', () => {
    expect(parseDates('1.6.2026', '2026-06-02').data).toEqual({
      studyCode: null,
      startedFrom: new Date(2026, 5, 1).toISOString(),
      startedUntil: new Date(2026, 5, 2, 23, 59, 59, 999).toISOString(),
    });
  });

  it('refuses a reversed range', () => {
    expect(parseDates('02/06/2026', '01/06/2026').error?.issues).toMatchObject([
      { path: ['lastDate'] },
    ]);
  });
});
