import type { FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_HOST, DEV_PROJECT_ID, PORTS } from '@/dev/addresses';
import type { FirebaseConnection } from '@/src/lib/firebase/firebase-connection';

export const EMULATOR_FIREBASE_OPTIONS: FirebaseOptions = {
  projectId: DEV_PROJECT_ID,
  apiKey: 'emulator',
};

export function connectEmulators(connection: FirebaseConnection): FirebaseConnection {
  connectAuthEmulator(connection.auth, `http://${DEV_HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(connection.firestore, DEV_HOST, PORTS.firestore);
  connectFunctionsEmulator(connection.functions, DEV_HOST, PORTS.functions);
  return connection;
}
