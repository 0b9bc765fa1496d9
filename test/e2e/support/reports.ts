import type { Page } from '@playwright/test';

import { firestore } from '@/functions/src/firebase-admin';
import { writeSessionDetails } from '@/functions/src/server-writes';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { confirmRegion, pressButton, submitSignIn } from '@/test/e2e/support/account';
import { createTestAccount } from '@/test/emulator/support/accounts';
import { createServerPatient } from '@/test/emulator/support/server-data';

/** Creates an account with one forced session on the server, signs in and opens its result. */
export async function openNewAccountResult(page: Page, options: { emailVerified: boolean }) {
  const account = await createTestAccount(options);
  const patient = await createServerPatient(account.uid);
  const batch = firestore.batch();
  writeSessionDetails(batch, buildForcedDetails({ patient, session: { id: `${patient.id}-1` } }));
  await batch.commit();

  await confirmRegion(page);
  await submitSignIn(page, account);
  await pressButton(page, /Marta Nowak/);
  await pressButton(page, /Forced.*1\.78 L/);
  return account;
}
