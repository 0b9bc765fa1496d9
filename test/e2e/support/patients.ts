import { expect, type Page } from '@playwright/test';

import { pressButton, tapControl, typeText } from '@/test/e2e/support/account';

const DEFAULT_PATIENT = {
  firstName: 'Marta',
  lastName: 'Nowak',
  patientIdNo: '40217',
  sex: 'Female',
  dob: '12/08/1968',
  heightCm: '166',
};

/** Registers a patient from the patient list, and ends on their detail screen. */
export async function addPatient(page: Page, overrides: Partial<typeof DEFAULT_PATIENT> = {}) {
  const patient = { ...DEFAULT_PATIENT, ...overrides };
  await pressButton(page, 'Add');
  await typeText(page, 'First name', patient.firstName);
  await typeText(page, 'Last name', patient.lastName);
  await typeText(page, 'Patient ID number', patient.patientIdNo);
  await tapControl(page.getByRole('radio', { name: patient.sex, exact: true }));
  await typeText(page, 'Date of birth', patient.dob);
  await typeText(page, 'Height', patient.heightCm);
  await page
    .getByRole('combobox', { name: 'Ethnicity group' })
    .selectOption({ label: 'Caucasian' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'New test' })).toBeVisible();
}

/** Opens a patient's detail screen from the patient list. */
export async function openPatient(page: Page, fullName = 'Marta Nowak') {
  await tapControl(page.getByRole('button', { name: `${fullName}, ID` }));
  await expect(page.getByRole('button', { name: 'New test' })).toBeVisible();
}
