import {
  formatCalendarDate,
  formatDateTime,
  formatMinutesSeconds,
  formatRelativeDate,
  toCalendarDate,
} from '@/src/shared/format/dates';
import { formatIdentityLine, formatInitials } from '@/src/shared/format/patient-text';

describe('dates', () => {
  it('formats a calendar date with an abbreviated month', () => {
    expect(formatCalendarDate('1968-08-02')).toBe('2 Aug 1968');
  });

  it('formats an instant in local time on the 24-hour clock', () => {
    expect(formatDateTime(new Date(2027, 0, 5, 21, 7).toISOString())).toBe('5 Jan 2027, 21:07');
  });

  it.each([0, 23])('returns the local calendar day at hour %i', (hour) => {
    expect(toCalendarDate(new Date(2027, 0, 5, hour, 30))).toBe('2027-01-05');
  });

  it.each([
    ['2027-01-05', 'Today'],
    ['2027-01-04', '4 Jan 2027'],
  ])('formats %s as %p just after midnight on 5 January', (date, expected) => {
    expect(formatRelativeDate(date, new Date(2027, 0, 5, 0, 1))).toBe(expected);
  });

  it.each([
    [378, '6:18'],
    [59.2, '1:00'],
    [0.1, '0:01'],
    [-3, '0:00'],
  ])('formats %p s as %p', (durationS, expected) => {
    expect(formatMinutesSeconds(durationS)).toBe(expected);
  });
});

describe('patient text', () => {
  it('joins the name, date of birth and ID', () => {
    const patient = {
      firstName: 'Marta',
      lastName: 'Nowak',
      dob: '1968-08-12',
      patientIdNo: '40217',
    };

    expect(formatIdentityLine(patient)).toBe('Marta Nowak · 12 Aug 1968 · ID 40217');
  });

  it('keeps the accents of initials', () => {
    expect(formatInitials({ firstName: 'łucja', lastName: 'E\u0301mond' })).toBe('ŁÉ');
  });
});
