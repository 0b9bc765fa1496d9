import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  signInWithEmailAndPassword,
  type Auth,
} from 'firebase/auth';

import { logError } from '@/src/lib/error-log/error-log';
import type { StoredAccount } from '@/src/modules/auth/stored-account';
import { DEFAULT_REF_SET, type Clinician } from '@/src/records/clinician';

type Credentials = { email: string; password: string };
type SignUpDetails = Credentials & Pick<Clinician, 'profession' | 'licenceNo'>;

export async function signInAccount(
  auth: Auth,
  { email, password }: Credentials,
): Promise<StoredAccount> {
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  return { uid: user.uid, email, signUpProfile: null };
}

export async function signUpAccount(auth: Auth, details: SignUpDetails): Promise<StoredAccount> {
  const { email, password, profession, licenceNo } = details;
  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  // Only emailing a report needs a verified address, and that screen can send the link again.
  sendEmailVerification(user).catch((error) => logError('auth.sendVerification', error));
  const signUpProfile: Clinician = {
    id: user.uid,
    ownerId: user.uid,
    email,
    profession,
    licenceNo,
    clinicName: null,
    clinicianName: null,
    logoUri: null,
    refSet: DEFAULT_REF_SET,
    role: null,
    createdAt: new Date().toISOString(),
  };
  return { uid: user.uid, email, signUpProfile };
}
