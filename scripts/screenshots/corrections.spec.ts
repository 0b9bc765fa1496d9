import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import { waitForText } from '@/scripts/screenshots/actions';
import { capturePanelPage, captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { buildPreTestCheck } from '@/test/builders/pre-test-check-builder';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { pressButton, typeText } from '@/test/e2e/support/account';
import { followLink, signInToPanel } from '@/test/e2e/support/panel';
import { openPatient } from '@/test/e2e/support/patients';
import { signInOnPhone } from '@/test/e2e/support/phone-and-panel';
import { createTestAccount, type TestAccount } from '@/test/emulator/support/accounts';
import { createServerPatient } from '@/test/emulator/support/server-data';
import { writeServerTest } from '@/test/emulator/support/server-tests';

/** Marta Nowak has a test from today, and a bedside one whose stored conclusion is outdated. */
async function seedAccount(): Promise<TestAccount> {
  const account = await createTestAccount();
  const patient = await createServerPatient(account.uid, { heightCm: 176 });
  await createServerPatient(account.uid, { firstName: 'Anna', patientIdNo: '010190-1234' });
  const medications = (['saba', 'lama'] as const).map((drugClass) => ({
    drugClass,
    hoursSinceDose: 40,
  }));
  const [today, earlier] = (['office', 'bedside'] as const).map((location, index) =>
    buildForcedDetails({
      patient,
      session: {
        id: randomUUID(),
        location,
        startedAt: subDays(new Date(), 90 * index).toISOString(),
        preTestCheck: buildPreTestCheck({ medications }),
      },
    }),
  );
  const session = { ...earlier.session, interpretation: 'normal', algorithmVersion: 1 };
  await writeServerTest({ bdTest: null, sessions: [today, { ...earlier, session }] });
  return account;
}

test('corrections on the phone', async ({ page }) => {
  await signInOnPhone(page, await seedAccount());
  await openPatient(page);
  await pressButton(page, /Forced.*bedside/);
  await waitForText(page, 'Recalculate');
  await captureScreen(page, 'result-outdated-rules');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit patient');
  await typeText(page, 'Patient ID number', '0101901234');
  await typeText(page, 'Height', '71');
  await typeText(page, /^Weight/, '173');
  await pressButton(page, 'Save');
  await captureScreen(page, 'patient-form-height-question');
  await pressButton(page, /^Swap/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'patient-form-same-patient');
  await pressButton(page, 'No, save as entered');
  await waitForText(page, 'Correct 1 test');
  await captureScreen(page, 'correct-other-tests');
  await pressButton(page, 'Keep them as they are');

  await pressButton(page, /Forced.*office/);
  await waitForText(page, 'Give bronchodilator');
  await captureScreen(page, 'result-details-differ');
  await pressButton(page, 'Use the patient’s details');
  await pressButton(page, 'Correct 1 test');
  await waitForText(page, 'Give bronchodilator');
  await captureScreen(page, 'result-with-history');

  for (const name of ['Back', 'New test', 'Continue']) await pressButton(page, name);
  await captureScreen(page, 'pre-test-last-visit');
  await pressButton(page, /^As at the last visit/);
  await typeText(page, 'Hours since LAMA', '20');
  await captureScreen(page, 'pre-test-medications');
});

test('corrections in the panel', async ({ page }) => {
  await signInToPanel(page, await seedAccount());
  await followLink(page, 'Marta Nowak');
  await followLink(page, 'Edit patient');
  await typeText(page, 'Patient ID number', '0101901234');
  await typeText(page, 'Height in cm', '173');
  await pressButton(page, 'Save');
  await waitForText(page, 'Is this the same patient?');
  await capturePanelPage(page, 'panel-same-patient');
  await pressButton(page, 'No, save as entered');
  await waitForText(page, 'Correct 1 test');
  await capturePanelPage(page, 'panel-correct-other-tests');
  await pressButton(page, 'Correct 1 test');
  await followLink(page, 'Forced');
  await pressButton(page, '2');
  await capturePanelPage(page, 'panel-trial-and-history');
});
