import { calculateAgeYears } from '@/src/clinical/age';

describe('calculateAgeYears', () => {
  it.each([
    ['to the nearest 0.1 year', '1968-08-12', '2027-01-05T09:00', 58.4],
    ['as 0 on the day of birth', '2026-06-01', '2026-06-01T09:00', 0],
    ['as whole from the first minute of a birthday', '2019-06-01', '2026-06-01T00:00', 7],
    ['without rounding up on the eve of a birthday', '2019-06-01', '2026-05-31T23:59', 6.9],
    ['of a leap day birth on 28 February of a common year', '2020-02-29', '2027-02-28T12:00', 6.9],
    ['of a leap day birth on 1 March of a common year', '2020-02-29', '2027-03-01T00:00', 7],
    ['of a leap day birth on the eve of a leap day', '2020-02-29', '2028-02-28T12:00', 7.9],
    ['of a leap day birth on a leap day', '2020-02-29', '2028-02-29T00:00', 8],
    ['of a 1 March birth on a leap day', '2010-03-01', '2028-02-29T12:00', 17.9],
  ])('returns the age %s', (_, dob, localTime, expectedYears) => {
    expect(calculateAgeYears(dob, new Date(localTime))).toBe(expectedYears);
  });
});
