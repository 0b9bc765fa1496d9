import { pauseClock, selectOption, selectRadio, waitForText } from '@/scripts/screenshots/actions';
import { captureScreen } from '@/scripts/screenshots/capture';
import { test } from '@/scripts/screenshots/fixtures';
import { pressButton, signUp } from '@/test/e2e/support/account';
import { addPatient } from '@/test/e2e/support/patients';
import {
  CHILD_PATIENT,
  pairSpirometer,
  runClockUntilPrompt,
  selectLungs,
  startTest,
} from '@/test/e2e/support/spirometry';

const STAGES = [
  { name: 'dandelion-ready', prompt: 'Spokojnie oddychać', delayMs: 500 },
  { name: 'dandelion-blast', prompt: 'Dalej, dalej', delayMs: 300 },
  { name: 'dandelion-last-seeds', prompt: 'Dalej, dalej', delayMs: 1600 },
  { name: 'dandelion-complete', prompt: 'Znów głęboki wdech', delayMs: 700 },
];

test('practice blows of a child, in Polish', async ({ page }) => {
  await signUp(page);
  await addPatient(page, CHILD_PATIENT);
  await pressButton(page, 'New test');
  await pairSpirometer(page);
  await selectLungs(page, 'Child of about 8');
  await startTest(page, 'Forced');
  await selectOption(page, 'Patient’s language', 'Polish · Polski');
  await captureScreen(page, 'trial-preparation-child');

  await selectOption(page, 'Next blow', 'No plateau');
  await pressButton(page, 'Practise first');
  await waitForText(page, 'Practise again');
  await captureScreen(page, 'practice-review');

  await selectRadio(page, '1x');
  // A capture resumes the clock, so each stage needs a blow of its own.
  for (const { name, prompt, delayMs } of STAGES) {
    await pauseClock(page);
    await pressButton(page, 'Practise again');
    await runClockUntilPrompt(page, prompt);
    await page.clock.runFor(delayMs);
    await captureScreen(page, name);
    await waitForText(page, 'Practise again');
  }
});
