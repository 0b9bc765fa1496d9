import { buildHomeTestEvent } from '@/dev/companion/patient-events';
import { gradeHomeTest } from '@/functions/src/companion/grade-home-test';
import { buildPatient } from '@/test/builders/patient-builder';
import { generateForcedFlow, type ForcedFault } from '@/test/fakes/signals/forced-flow';

const RECEIVED_AT = '2026-08-20T12:00:00.000Z';
const ZERO_FLOW = new Array<number>(300).fill(0);

function generateRecording(fvcL: number, fault?: ForcedFault) {
  return generateForcedFlow({ fvcL, fev1L: 0.78 * fvcL, fault });
}

function gradeRecordings(recordings: number[][], startedAt = RECEIVED_AT) {
  const event = { ...buildHomeTestEvent('patient-1', recordings), startedAt };
  return gradeHomeTest(event, buildPatient({ dob: '1968-08-12' }), new Date(RECEIVED_AT));
}

it('grades trials with FVC 3.50, 3.45 and 3.40 L as A and reports 3.50 L', () => {
  const { session } = gradeRecordings([3.5, 3.45, 3.4].map((fvcL) => generateRecording(fvcL)));

  expect(session.grade).toBe('A');
  expect(session.summary.fvcL).toBeCloseTo(3.5, 2);
});

it.each(['BEV', 'COUGH', 'LEAK', 'NO_PLATEAU'] as const)(
  'keeps a larger trial with %s undecided, and reports none of its values',
  (fault) => {
    const { session, trials } = gradeRecordings([
      generateRecording(3),
      generateRecording(4, fault),
    ]);

    expect(trials).toMatchObject([{ accepted: true }, { accepted: null }]);
    expect(session.summary.fvcL).toBeCloseTo(3, 2);
    expect(session.summary.fev1L).toBeCloseTo(2.34, 1);
  },
);

it('gives grade F, not U, when the only trial is merely usable', () => {
  const { session } = gradeRecordings([generateRecording(3.5, 'LEAK')]);

  expect(session).toMatchObject({ grade: 'F', summary: { fev1L: null, fvcL: null } });
});

it('drops a recording without an expiration and numbers the rest from 1', () => {
  const { trials } = gradeRecordings([ZERO_FLOW, generateRecording(3.5)]);

  expect(trials).toMatchObject([{ index: 1 }]);
});

it('refuses a test without any expiration', () => {
  expect(() => gradeRecordings([ZERO_FLOW])).toThrow('No flowSamples in trials');
});

it('uses the age on the test date, not on the upload date', () => {
  const { session } = gradeRecordings([generateRecording(3.5)], '2026-02-12T12:00:00.000Z');

  expect(session.demographics.ageYears).toBe(57.5);
});

it("dates a test at its arrival when the patient's clock is an hour ahead", () => {
  const { session } = gradeRecordings([generateRecording(3.5)], '2026-08-20T13:00:00.000Z');

  expect(session.startedAt).toBe(RECEIVED_AT);
});

it.each(['1970-01-01T00:00:00.000Z', '2026-08-22T12:00:00.000Z'])(
  'refuses the implausible start time %s',
  (startedAt) => {
    expect(() => gradeRecordings([generateRecording(3.5)], startedAt)).toThrow('startedAt must be');
  },
);
