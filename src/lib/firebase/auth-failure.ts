import { FirebaseError } from 'firebase/app';

type AuthFailure =
  | 'badCredentials'
  | 'emailInUse'
  | 'weakPassword'
  | 'offline'
  | 'tooManyAttempts'
  | 'disabled'
  | 'unknown';

const FAILURES_BY_CODE: Record<string, AuthFailure> = {
  // Production sends the first code; the emulator sends the next two.
  'auth/invalid-credential': 'badCredentials',
  'auth/wrong-password': 'badCredentials',
  'auth/user-not-found': 'badCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'disabled',
};

export function getAuthFailure(error: unknown): AuthFailure {
  return (error instanceof FirebaseError && FAILURES_BY_CODE[error.code]) || 'unknown';
}
