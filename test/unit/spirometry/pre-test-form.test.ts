import { isHeightDue } from '@/src/modules/test-setup/pre-test-form';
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
