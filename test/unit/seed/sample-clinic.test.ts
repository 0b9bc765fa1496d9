import { z } from 'zod';

import { requireEmulators } from '@/dev/seed/require-emulators';
import { buildSampleClinic } from '@/dev/seed/sample-clinic';
import { bdTestSchema } from '@/src/records/bd-test';
import { messageSchema } from '@/src/records/message';
import { patientSchema } from '@/src/records/patient';
import { reminderSchema } from '@/src/records/reminder';
import { resultSchema } from '@/src/records/result';
import { sessionSchema } from '@/src/records/session';
import { symptomSchema } from '@/src/records/symptom';
import { trialSchema } from '@/src/records/trial';

describe('buildSampleClinic', () => {
  const beforeClinicHours = new Date(2027, 0, 7, 0, 5);
  const clinic = buildSampleClinic('owner-1', beforeClinicHours);
  const sessions = clinic.sessions.map(({ session }) => session);

  it('builds only records that their schemas accept', () => {
    const clinicSchema = z.object({
      patients: z.array(patientSchema),
      sessions: z.array(
        z.object({
          session: sessionSchema,
          trials: z.array(trialSchema),
          results: z.array(resultSchema),
        }),
      ),
      bdTests: z.array(bdTestSchema),
      symptoms: z.array(symptomSchema),
      reminders: z.array(reminderSchema),
      messages: z.array(messageSchema),
    });

    expect(clinicSchema.safeParse(clinic).error).toBeUndefined();
  });

  it('assigns each session its own id', () => {
    expect(new Set(sessions.map(({ id }) => id)).size).toBe(sessions.length);
  });

  it('starts no session in the future', () => {
    expect(sessions.filter(({ startedAt }) => new Date(startedAt) > beforeClinicHours)).toEqual([]);
  });

  it('covers the grades A to F', () => {
    expect(sessions.map(({ grade }) => grade)).toEqual(expect.arrayContaining([...'ABCDEF']));
  });

  it('covers both bronchodilator verdicts', () => {
    expect(new Set(clinic.bdTests.map(({ verdict }) => verdict))).toEqual(
      new Set(['positive', 'negative']),
    );
  });
});

describe('requireEmulators', () => {
  const emulatorEnvironment = {
    GCLOUD_PROJECT: 'demo-spirolume',
    FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080',
    FIREBASE_AUTH_EMULATOR_HOST: '127.0.0.1:9099',
  };

  it.each(Object.keys(emulatorEnvironment))('throws without %s', (name) => {
    expect(() => requireEmulators({ ...emulatorEnvironment, [name]: undefined })).toThrow(name);
  });
});
