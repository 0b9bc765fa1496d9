import { execFileSync } from 'node:child_process';

/** Jest cannot change its own time zone, so expression runs in a child process. */
function evaluateInTimeZone(timeZone: string, expression: string): number {
  const script = `
    const { calculateAgeYears } = require('./src/clinical/age.ts');
    const { getRemainingWaitMs, applyExpiry } = require('./src/clinical/bronchodilator/wait.ts');
    process.stdout.write(String(${expression}));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return Number(output);
}

describe('age on the local calendar day', () => {
  it.each([
    ['Europe/Helsinki', '2019-06-01', '2026-05-31T21:30:00Z', 7],
    ['America/Martinique', '2019-06-01', '2026-06-01T02:00:00Z', 6.9],
    // Daylight saving skipped midnight on this date of birth.
    ['Atlantic/Azores', '2019-03-31', '2026-03-31T00:30:00Z', 7],
  ])('in %s, a birth on %s gives at %s an age of %d', (timeZone, dob, instant, expectedYears) => {
    const expression = `calculateAgeYears('${dob}', new Date('${instant}'))`;

    expect(evaluateInTimeZone(timeZone, expression)).toBe(expectedYears);
  });
});

describe('bronchodilator deadlines across a daylight saving change', () => {
  it.each(['2026-03-29', '2026-10-25'])('leaves 5 of 15 min after 10 min on %s', (date) => {
    const bdTest = `{ dosedAt: '${date}T00:55:00.000Z', waitMin: 15 }`;
    const expression = `getRemainingWaitMs(${bdTest}, new Date('${date}T01:05:00Z'))`;

    expect(evaluateInTimeZone('Europe/Warsaw', expression)).toBe(300_000);
  });

  it('expires after 12 elapsed hours', () => {
    const bdTest = `{ dosedAt: '2026-10-24T20:00:00.000Z', closedAt: null }`;
    const expression = `Date.parse(applyExpiry(${bdTest}, new Date('2026-10-26')).closedAt)`;

    expect(evaluateInTimeZone('Europe/Warsaw', expression)).toBe(Date.parse('2026-10-25T08:00Z'));
  });
});
