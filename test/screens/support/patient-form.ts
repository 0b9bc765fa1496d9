import { pressControl, selectOption, typeText } from '@/test/screens/support/actions';

/** Fills every required field of an open patient form. */
export async function fillPatientForm() {
  await typeText('First name', 'Inês');
  await typeText('Last name', 'Sousa');
  await typeText('Patient ID number', '40260');
  await pressControl('radio', 'Female');
  await typeText('Date of birth', '3.4.1981');
  await typeText('Height', '172,5');
  await selectOption('Ethnicity group', 'Caucasian');
}
