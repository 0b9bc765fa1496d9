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
  return gradeHomeTest(event, buildPatient({ dob: '1968-08-12' }), new Date(RECEIVED_AT), 'GLI');
}

it('grades trials with FVC 3.50, 3.45 and 3.40 L as A and reports 3.50 L', () => {
  const { session } = gradeRecordings([3.5, 3.45, 3.4].map((fvcL) => generateRecording(fvcL)));

  expect(session.grade).toBe('A');
  expect(session.summary.fvcL).toBeCloseTo(3.5, 2);
});

it('grades FEV1 as A and FVC as U for three blows without a plateau', () => {
  const recording = generateForcedFlow({ fvcL: 2.4, fev1L: 1.2, fault: 'NO_PLATEAU' });

  const { session } = gradeRecordings([recording, recording, recording]);

  expect(session).toMatchObject({
    fev1Grade: 'A',
    fvcGrade: 'U',
    summary: { fev1L: expect.closeTo(1.2, 2) },
  });
});

it('reports the FVC but not the FEV1 of a larger trial with a cough', () => {
  const { session } = gradeRecordings([generateRecording(3), generateRecording(4, 'COUGH')]);

  expect(session.summary).toMatchObject({
    fvcL: expect.closeTo(4, 2),
    fev1L: expect.closeTo(2.34, 1),
  });
});

it('rejects a trial without a usable value', () => {
  expect(gradeRecordings([generateRecording(3.5, 'BEV')]).trials).toMatchObject([
    { accepted: false },
  ]);
});

it('accepts an FVC of 9.9 L', () => {
  expect(gradeRecordings([generateRecording(9.9)]).session.summary.fvcL).toBeCloseTo(9.9, 2);
});

it('refuses a test with an FVC of 10.1 L', () => {
  expect(() => gradeRecordings([generateRecording(3), generateRecording(10.1)])).toThrow(
    'trials.1 must have an FVC of at most 10 L',
  );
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
