import { execFileSync } from 'node:child_process';

import { buildDoseSchema, getDoseFormValues } from '@/src/shared/forms/dose-form';
import { buildBdPair } from '@/test/builders/bd-test-builder';
import { buildEqualTrials } from '@/test/builders/session-details-builder';

const DOSE_RANGE_ERROR = 'Enter a value from 1 to 10000 µg.';
const WAIT_RANGE_ERROR = 'Enter a value from 10 to 30 min.';
const TIME_RANGE_ERROR = 'Enter a time from 09:03, when the pre test ended, to 09:20.';

function toInstant(timeLocal: string) {
  return new Date(`2026-06-01T${timeLocal}`).toISOString();
}

/** The last pre trial was recorded at 09:03, and it is now 09:20:30. */
function parseDose(values: Record<string, string>, dosedAt: string | null = null) {
  const { bdTest, pre } = buildBdPair({
    bdTest: { startedAt: toInstant('09:00'), dosedAt },
    preTrials: buildEqualTrials(),
    postTrials: null,
  });
  const defaults = { drug: 'salbutamol', doseMcg: '400', waitMin: '15', dosedAt: '' };
  return buildDoseSchema(bdTest, [pre]).safeParse({ ...defaults, ...values });
}

describe('the dose form', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(toInstant('09:20:30')) }));
  afterEach(() => jest.useRealTimers());

  it.each([
    ['drug', ' ', 'Enter the name of the drug.'],
    ['doseMcg', '', DOSE_RANGE_ERROR],
    ['doseMcg', '0', DOSE_RANGE_ERROR],
    ['doseMcg', '0.4', DOSE_RANGE_ERROR],
    ['doseMcg', '10001', DOSE_RANGE_ERROR],
    ['doseMcg', '2.5 mg', 'Enter the value in µg, in digits.'],
    ['waitMin', '', WAIT_RANGE_ERROR],
    ['waitMin', '0', WAIT_RANGE_ERROR],
    ['waitMin', '9', WAIT_RANGE_ERROR],
    ['waitMin', '31', WAIT_RANGE_ERROR],
    ['waitMin', '12,5', 'Enter a whole number.'],
    ['dosedAt', '09:02', TIME_RANGE_ERROR],
    ['dosedAt', '09:21', TIME_RANGE_ERROR],
    ['dosedAt', '25:00', 'Enter a time from 00:00 to 23:59.'],
  ])('refuses %s "%s"', (field, text, message) => {
    expect(parseDose({ [field]: text }).error?.issues).toMatchObject([{ path: [field], message }]);
  });

  it.each([
    ['drug', ' SALBUTAMOL ', 'salbutamol'],
    ['doseMcg', '4,5 mcg', 4.5],
    ['doseMcg', '400 µg', 400],
    ['waitMin', '10', 10],
    ['waitMin', '30 min', 30],
    ['dosedAt', '', toInstant('09:20:30')],
    ['dosedAt', '9.03', toInstant('09:03')],
    ['dosedAt', '0920', toInstant('09:20')],
  ])('reads %s "%s" as %s', (field, text, expected) => {
    expect(parseDose({ [field]: text }).data).toMatchObject({ [field]: expected });
  });

  it('keeps the seconds of a stored dose time that was not edited', () => {
    const dosedAt = toInstant('09:10:45');

    expect(parseDose({ dosedAt: '09:10' }, dosedAt).data?.dosedAt).toBe(dosedAt);
  });
});

describe('the dose time of a test whose first post trial was at 09:21', () => {
  it.each(['', '09:22'])('refuses "%s"', (dosedAt) => {
    const trials = buildEqualTrials();
    const { bdTest, pre, post } = buildBdPair({
      bdTest: { startedAt: toInstant('09:00') },
      preTrials: trials,
      postTrials: trials,
    });

    const { error } = buildDoseSchema(bdTest, [pre, post!]).safeParse({
      ...getDoseFormValues(bdTest),
      dosedAt,
    });

    expect(error?.issues[0].message).toBe(
      'Enter a time from 09:03, when the pre test ended, to 09:21.',
    );
  });
});

describe('a typed dose time in Warsaw', () => {
  /** Jest cannot change its own time zone, so resolveDoseTime runs in a child process. */
  function resolveInWarsaw(timeLocal: string, now: string) {
    const script = `
      const { resolveDoseTime } = require('./src/shared/forms/dose-time.ts');
      const now = new Date('${now}');
      const earliest = new Date(now - 30 * 60_000);
      process.stdout.write(JSON.stringify(resolveDoseTime('${timeLocal}', earliest, now)));`;
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ: 'Europe/Warsaw' },
      encoding: 'utf8',
    });
    return JSON.parse(output);
  }

  it.each([
    ['before midnight', '23:55', '2026-06-01T22:05Z', '2026-06-01T21:55:00.000Z'],
    ['before the clocks went forward', '01:55', '2026-03-29T01:05Z', '2026-03-29T00:55:00.000Z'],
    ['in the skipped hour', '02:55', '2026-03-29T01:05Z', null],
    ['before the clocks went back', '02:55', '2026-10-25T01:05Z', '2026-10-25T00:55:00.000Z'],
    ['in the repeated hour', '02:02', '2026-10-25T01:05Z', '2026-10-25T01:02:00.000Z'],
  ])('%s, %s at %s, resolves to %s', (_, timeLocal, now, expected) => {
    expect(resolveInWarsaw(timeLocal, now)).toBe(expected);
  });
});
