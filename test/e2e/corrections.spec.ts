import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Patient } from '@/src/records/patient';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { buildMeasuredTrial } from '@/test/builders/trial-builder';
import { pressButton, tapControl, typeText } from '@/test/e2e/support/account';
import { exportPdf } from '@/test/e2e/support/download';
import { followLink, signInToPanel } from '@/test/e2e/support/panel';
import { openPatient } from '@/test/e2e/support/patients';
import { readPdf } from '@/test/e2e/support/pdf';
import { signInOnPhone, test } from '@/test/e2e/support/phone-and-panel';
import { createTestAccount } from '@/test/emulator/support/accounts';
import { createServerPatient } from '@/test/emulator/support/server-data';
import { writeServerTest } from '@/test/emulator/support/server-tests';

/** An account with one home test from today: an undecided FEV1 of 2.60 L and an accepted 1.60 L. */
async function createAccountWithHomeTest(patientOverrides: Partial<Patient> = {}) {
  const account = await createTestAccount();
  const patient = await createServerPatient(account.uid, patientOverrides);
  const details = buildForcedDetails({
    patient,
    session: {
      id: randomUUID(),
      startedAt: new Date().toISOString(),
      location: 'home',
      isSupervised: false,
    },
    trials: [
      buildMeasuredTrial({ fev1L: 2.6, fvcL: 3.3 }, { accepted: null }),
      buildMeasuredTrial({ fev1L: 1.6, fvcL: 3.2 }),
    ],
  });
  await writeServerTest({ bdTest: null, sessions: [details] });
  return { account, patientId: patient.id, sessionId: details.session.id };
}

test('a review of a home test reaches the PDF, the list, the trend and the panel', async ({
  page,
  panelPage,
}) => {
  const { account, sessionId } = await createAccountWithHomeTest();
  await signInOnPhone(page, account);
  await openPatient(page);
  await pressButton(page, /Forced.*1\.60 L/);

  await pressButton(page, 'Review trials');
  await tapControl(page.getByRole('radio', { name: 'Accepted' }));
  await pressButton(page, 'Save changes');
  await typeText(page, 'Reason', 'Good blow');
  await pressButton(page, 'Save review');

  await expect(page.getByRole('heading', { name: 'Within normal limits' })).toBeInViewport();
  const { pageTexts } = await readPdf(await exportPdf(page));
  expect(pageTexts[0]).toMatch(/Within normal limits.*FEV1 L 2\.60/);
  expect(pageTexts.join()).toContain('Trials reviewed; Reason: Good blow');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Forced.*2\.60 L/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^2\.60 L.*Open session/ })).toBeVisible();
  await signInToPanel(panelPage, account, `/sessions/${sessionId}`);
  await expect(panelPage.getByRole('heading', { name: 'Within normal limits' })).toBeVisible();
  await expect(panelPage.getByText('Trial 1: not decided → accepted')).toBeVisible();
});

test('a height edit in the panel corrects the test of the same day', async ({ page }) => {
  const { account, patientId } = await createAccountWithHomeTest({ heightCm: 194 });
  await signInToPanel(page, account, `/patients/${patientId}/edit`);

  await typeText(page, 'Height in cm', '164');
  for (const name of ['Save', '164 cm is correct', 'Correct 1 test']) await pressButton(page, name);
  await followLink(page, 'Forced');

  await expect(page.getByText('Height: 194 cm → 164 cm')).toBeVisible();
});
