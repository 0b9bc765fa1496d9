import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import { setFaultMarked } from '@/src/clinical/forced/findings';
import { correctSession } from '@/src/clinical/session/correct-session';
import type { Patient } from '@/src/records/patient';
import type { SessionDetails } from '@/src/records/session-details';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';

const correctedAt = '2026-06-02T10:00:00.000Z';

function applyCorrection(details: SessionDetails, overrides: Partial<Patient>) {
  const patient = buildPatient(overrides);
  return correctSession(details, { patientId: patient.id, demographics: patient, correctedAt });
}

describe('correctSession', () => {
  const details = buildForcedDetails();

  it('recalculates the pattern for a corrected height', () => {
    expect(applyCorrection(details, { heightCm: 146 }).session.interpretation).toBe(
      'obstruction_normal_fev1',
    );
  });

  it('calculates the age on the date of the test', () => {
    expect(applyCorrection(details, { dob: '1986-06-02' }).session.demographics.ageYears).toBe(
      39.9,
    );
  });

  it('records the previous demographics', () => {
    expect(applyCorrection(details, { heightCm: 156 }).session.corrections).toMatchObject([
      { correctedAt, previousDemographics: { heightCm: 166 } },
    ]);
  });

  it('moves a session without any demographics of its previous patient', () => {
    const corrected = applyCorrection(details, { heightCm: 156 });

    expect(applyCorrection(corrected, { id: 'patient-2' }).session).toMatchObject({
      patientId: 'patient-2',
      corrections: [{ previousDemographics: null }],
    });
  });

  it('refuses a date of birth after the test', () => {
    expect(() => applyCorrection(details, { dob: '2026-06-03' })).toThrow(RangeError);
  });
});

describe('a correction from age 5 to age 9', () => {
  // Flow decays with a time constant of 0.12 s, so the plateau begins in the first second.
  const flowSamples = [
    0,
    0,
    2,
    ...Array.from({ length: 300 }, (_, index) => 5 * Math.exp(-index / 12)),
  ];
  const trial = buildForcedTrial(analyzeForcedTrial(flowSamples, 5)!);
  const patient = buildPatient({ dob: '2021-01-01' });

  it('applies the acceptability rule of the corrected age', () => {
    const details = buildForcedDetails({ patient, trials: [trial] });

    expect(trial.errorCodes).toEqual([]);
    expect(applyCorrection(details, { dob: '2017-01-01' }).trials).toMatchObject([
      { errorCodes: ['EARLY_TERMINATION'] },
    ]);
  });

  it('keeps a fault that the clinician marked', () => {
    const details = buildForcedDetails({ patient, trials: [setFaultMarked(trial, 'LEAK', true)] });

    expect(applyCorrection(details, { dob: '2017-01-01' }).trials).toMatchObject([
      { errorCodes: ['EARLY_TERMINATION', 'LEAK'] },
    ]);
  });
});
