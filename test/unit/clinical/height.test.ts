import { isHeightDue, isHeightJump, isHeightPlausible } from '@/src/clinical/height';
import { buildPatient } from '@/test/builders/patient-builder';

describe('isHeightDue on 1 June 2026', () => {
  it.each([
    { dob: '2006-06-02', heightConfirmedOn: '2026-06-01', expected: false },
    { dob: '2006-06-02', heightConfirmedOn: '2026-05-31', expected: true },
    { dob: '2006-06-01', heightConfirmedOn: '2025-06-02', expected: false },
    { dob: '2006-06-01', heightConfirmedOn: '2025-06-01', expected: true },
  ])(
    'is $expected for a birth on $dob and a height from $heightConfirmedOn',
    ({ expected, ...fields }) => {
      expect(isHeightDue(buildPatient(fields), new Date(2026, 5, 1, 9))).toBe(expected);
    },
  );
});

describe('isHeightPlausible', () => {
  it.each([
    [70, 58, false],
    [145, 85, true],
    [205, 25, true],
    [230, 25, false],
    [88, 3, true],
    [170, 6, false],
    [178, 13, true],
  ])('for %d cm at age %d is %s', (heightCm, ageYears, expected) => {
    expect(isHeightPlausible(heightCm, ageYears)).toBe(expected);
  });
});

describe('isHeightJump to a measurement on 1 June 2026', () => {
  it.each([
    ['1968-08-12', 160, '2026-01-10', 177, true],
    ['1968-08-12', 166, '2025-06-01', 163, false],
    ['1946-08-12', 166, '2011-06-01', 158, false],
    ['2013-01-01', 140, '2024-06-01', 160, false],
    ['2013-01-01', 140, '2026-05-01', 160, true],
    ['2013-01-01', 160, '2025-06-01', 150, true],
  ])(
    'for a birth on %s, from %d cm on %s to %d cm is %s',
    (dob, earlierCm, date, laterCm, expected) => {
      const earlier = { dob, heightCm: earlierCm, measuredAt: new Date(date) };
      const later = { dob, heightCm: laterCm, measuredAt: new Date('2026-06-01') };

      expect(isHeightJump(earlier, later)).toBe(expected);
    },
  );
});
