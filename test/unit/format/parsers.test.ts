import { parseDate } from '@/src/shared/format/parse-date';
import { parseDecimal } from '@/src/shared/format/parse-decimal';
import { parseEmail } from '@/src/shared/format/parse-email';
import { parseTime } from '@/src/shared/format/parse-time';

describe('parseDecimal', () => {
  it.each([
    ['172,5', 172.5],
    [' 172.5 ', 172.5],
    ['172 cm', 172],
    ['172CM', 172],
    ['172,', 172],
    [',5', 0.5],
    ['0,125', 0.125],
    ['2\u00A0500', 2500],
    ['−3', -3],
  ])('reads %p as %p', (text, value) => {
    expect(parseDecimal(text, ['cm'])).toEqual({ isValid: true, value });
  });

  it('treats the micro sign and the Greek mu as the same unit', () => {
    expect(parseDecimal('400 \u03BCg', ['\u00B5g'])).toEqual({ isValid: true, value: 400 });
  });

  it.each(['1,000', '1.000', '172.500 cm'])('refuses %p as ambiguous', (text) => {
    expect(parseDecimal(text, ['cm'])).toEqual({ isValid: false, reason: 'ambiguousSeparator' });
  });

  it.each(['', 'cm', '1.72 m', '1e2', '0x10', '17 2', '1,2,3', 'Infinity'])(
    'refuses %p as not a number',
    (text) => {
      expect(parseDecimal(text, ['cm'])).toEqual({ isValid: false, reason: 'notNumber' });
    },
  );
});

describe('parseDate', () => {
  it.each([
    '12/08/1968',
    '12.8.1968',
    ' 12. 8. 1968. ',
    '12-08-1968',
    '12081968',
    '19680812',
    '1968-08-12',
    '12 Aug 1968',
    '12AUG1968',
    '12th of August 1968',
    'August 12th, 1968',
    '\u200E12/08/1968',
  ])('reads %p as 12 August 1968', (text) => {
    expect(parseDate(text)).toEqual({ isValid: true, value: '1968-08-12' });
  });

  it('reads eight digits that start with 20 as day first when they end with a year', () => {
    expect(parseDate('20112012')).toEqual({ isValid: true, value: '2012-11-20' });
  });

  it('accepts 29 February in a leap year', () => {
    expect(parseDate('29/02/2000')).toEqual({ isValid: true, value: '2000-02-29' });
  });

  it.each([
    ['12/08/68', 'twoDigitYear'],
    ['120868', 'twoDigitYear'],
    ['08/23/1968', 'monthFirst'],
    ['29/02/1900', 'impossibleDate'],
    ['31 Apr 1968', 'impossibleDate'],
    ['00/08/1968', 'impossibleDate'],
    ['12 Ju 1968', 'notDate'],
    ['12/08/196', 'notDate'],
    ['1121968', 'notDate'],
    ['12/08', 'notDate'],
  ])('refuses %p with the reason %s', (text, reason) => {
    expect(parseDate(text)).toEqual({ isValid: false, reason });
  });
});

describe('parseTime', () => {
  it.each([
    ['8:00', '08:00'],
    ['08.00', '08:00'],
    ['0800', '08:00'],
    ['830', '08:30'],
    ['8h30', '08:30'],
    ['20h', '20:00'],
    ['8 pm', '20:00'],
    ['12:15 A.M.', '00:15'],
    ['12pm', '12:00'],
  ])('reads %p as %s', (text, value) => {
    expect(parseTime(text)).toEqual({ isValid: true, value });
  });

  it.each([
    ['24:00', 'impossibleTime'],
    ['8:60', 'impossibleTime'],
    ['13 am', 'impossibleTime'],
    ['8.5', 'notTime'],
    ['morning', 'notTime'],
  ])('refuses %p with the reason %s', (text, reason) => {
    expect(parseTime(text)).toEqual({ isValid: false, reason });
  });
});

describe('parseEmail', () => {
  it('trims the address and converts it to lower case', () => {
    expect(parseEmail(' Anna.Kowal@Example.ORG\n')).toEqual({
      isValid: true,
      value: 'anna.kowal@example.org',
    });
  });

  it.each([',', '; ', ' ', '\r\nBcc: '])('refuses two addresses separated by %j', (separator) => {
    expect(parseEmail(`anna@example.org${separator}luca@example.org`)).toEqual({
      isValid: false,
      reason: 'multipleEmails',
    });
  });

  it.each(['anna', 'anna@example', 'anna@@example.org', 'anna@example,org', 'an na@example.org'])(
    'refuses %p',
    (text) => {
      expect(parseEmail(text)).toEqual({ isValid: false, reason: 'notEmail' });
    },
  );
});
