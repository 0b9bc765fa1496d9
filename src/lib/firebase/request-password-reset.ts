import { FirebaseError } from 'firebase/app';
import { sendPasswordResetEmail, type Auth } from 'firebase/auth';

/** Also resolves for an unknown email, so that the outcome does not reveal who has an account. */
export async function requestPasswordReset(auth: Auth, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
  }
}
