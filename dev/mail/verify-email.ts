import { applyActionCode, sendEmailVerification, type Auth } from 'firebase/auth';

import { DEV_HOST, DEV_PROJECT_ID, PORTS } from '@/dev/addresses';

const ACTION_CODES_URL = `http://${DEV_HOST}:${PORTS.auth}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`;

type ActionCode = { email: string; oobCode: string };

/** Follows the signed-in user's verification link, which the Auth emulator lists but never mails. */
export async function verifyEmail(auth: Auth): Promise<void> {
  const user = auth.currentUser;
  if (!user) throw new Error('auth.currentUser is null');
  await sendEmailVerification(user);
  const response = await fetch(ACTION_CODES_URL);
  const { oobCodes }: { oobCodes: ActionCode[] } = await response.json();
  const [latestCode] = oobCodes.filter(({ email }) => email === user.email).reverse();
  await applyActionCode(auth, latestCode.oobCode);
}
