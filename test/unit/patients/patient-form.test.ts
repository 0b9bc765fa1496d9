import { patientSchema, type Patient } from '@/src/records/patient';
import {
  buildNewPatient,
  buildPatientFormSchema,
  getPatientChanges,
  getPatientFormValues,
  type PatientFormValues,
} from '@/src/shared/forms/patient-form';
import { canEditStudyCode } from '@/src/shared/forms/study-code-access';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildPatient } from '@/test/builders/patient-builder';

const NOW = new Date(2027, 0, 7, 12);
const HEIGHT_RANGE_ERROR = 'Enter a height from 50 to 250 cm.';
const METRES_ERROR = 'This looks like metres. Enter the height in centimetres, such as 172.';
const AGE_ERROR = 'The patient must be aged 3 to 95, the range of the reference equations.';

function parseForm(
  values: Partial<PatientFormValues>,
  patient: Patient | null = null,
  isIdTaken = false,
) {
  return buildPatientFormSchema(patient, () => isIdTaken).safeParseAsync({
    ...getPatientFormValues(patient ?? buildPatient()),
    ...values,
  });
}

beforeAll(() => jest.useFakeTimers({ now: NOW }));
afterAll(() => jest.useRealTimers());

describe('the patient form schema', () => {
  it.each([
    ['heightCm', '172,5', 172.5],
    ['heightCm', ' 172.5 CM ', 172.5],
    ['heightCm', '50', 50],
    ['heightCm', '250', 250],
    ['weightKg', ' ', null],
    ['weightKg', '71,4 kg', 71.4],
    ['dob', '1 Nov 2017', '2017-11-01'],
    ['dob', '07/01/2024', '2024-01-07'],
    ['dob', '08/01/1931', '1931-01-08'],
    ['firstName', ' Inês ', 'Inês'],
    ['studyCode', ' aire – 2 ', 'AIRE-2'],
    ['studyCode', ' ', null],
    ['email', ' Marta@Example.org ', 'marta@example.org'],
  ] as const)('reads %s %p as %p', async (name, text, expectedValue) => {
    const { data } = await parseForm({ [name]: text });

    expect(data?.[name]).toBe(expectedValue);
  });

  it.each([
    ['heightCm', '49.9', HEIGHT_RANGE_ERROR],
    ['heightCm', '250.1', HEIGHT_RANGE_ERROR],
    ['heightCm', '', HEIGHT_RANGE_ERROR],
    ['heightCm', '1.72', METRES_ERROR],
    ['heightCm', '1,725 m', METRES_ERROR],
    ['heightCm', '1m72', METRES_ERROR],
    ['weightKg', '401', 'Enter a weight from 5 to 400 kg.'],
    ['dob', '08/01/2027', 'The date of birth cannot be in the future.'],
    ['dob', '08/01/2024', AGE_ERROR],
    ['dob', '07/01/1931', AGE_ERROR],
    ['dob', '', 'Enter the date of birth.'],
    ['dob', '12/08/68', 'Enter all four digits of the year.'],
    ['lastName', ' ', 'Enter the last name.'],
    ['patientIdNo', ' ', 'Enter the patient ID number.'],
    ['studyCode', 'A'.repeat(31), 'Use 30 characters or fewer.'],
    ['sex', null, 'Choose the sex at birth.'],
    ['ethnicity', null, 'Choose an ethnicity group.'],
  ])('refuses %s %p', async (name, value, expectedMessage) => {
    const { error } = await parseForm({ [name]: value });

    expect(error?.issues[0]).toMatchObject({ path: [name], message: expectedMessage });
  });

  it('keeps a registered patient who has passed 95 editable', async () => {
    const { success } = await parseForm({ weightKg: '60' }, buildPatient({ dob: '1929-03-01' }));

    expect(success).toBe(true);
  });

  it('applies the age range to a changed date of birth', async () => {
    const { error } = await parseForm({ dob: '01/03/1929' }, buildPatient());

    expect(error?.issues[0].message).toBe(AGE_ERROR);
  });

  it('keeps a patient whose ID number was duplicated by sync editable', async () => {
    const { success } = await parseForm({ weightKg: '60' }, buildPatient(), true);

    expect(success).toBe(true);
  });
});

describe('buildNewPatient', () => {
  it('returns a valid patient record', async () => {
    const { data } = await parseForm({});

    const patient = buildNewPatient({ id: 'patient-2', ownerId: 'clinician-1' }, data!, NOW);

    expect(patientSchema.parse(patient)).toEqual(patient);
  });
});

describe('getPatientChanges', () => {
  const patient = buildPatient({ diagnoses: ['asthma'], heightConfirmedOn: '2025-01-01' });

  it('returns only the edited fields', async () => {
    const { data } = await parseForm({ lastName: 'Kowalska' }, patient);

    expect(getPatientChanges(patient, data!, NOW)).toEqual({
      lastName: 'Kowalska',
      updatedAt: NOW.toISOString(),
    });
  });

  it('confirms a changed height today', async () => {
    const { data } = await parseForm({ heightCm: '165' }, patient);

    expect(getPatientChanges(patient, data!, NOW).heightConfirmedOn).toBe('2027-01-07');
  });
});

describe('canEditStudyCode', () => {
  it.each([
    ['investigator', 'investigator', true],
    [null, 'investigator', true],
    ['clinician', 'investigator', false],
    [null, 'nurse', false],
  ] as const)('for role %p and profession %p returns %p', (role, profession, expectedResult) => {
    expect(canEditStudyCode(buildClinician({ role, profession }))).toBe(expectedResult);
  });
});
