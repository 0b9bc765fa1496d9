import { DEV_PROJECT_ID } from '@/dev/addresses';

/** The Admin SDK takes its target from these variables, which `firebase emulators:exec` sets. */
export function requireEmulators(environment: Record<string, string | undefined>): void {
  const { GCLOUD_PROJECT, FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = environment;
  if (GCLOUD_PROJECT !== DEV_PROJECT_ID) {
    throw new Error(`GCLOUD_PROJECT must be ${DEV_PROJECT_ID}, received ${GCLOUD_PROJECT}`);
  }
  if (!FIRESTORE_EMULATOR_HOST || !FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST must both be set');
  }
}
