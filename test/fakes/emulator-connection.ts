import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '@/dev/emulators/connect-emulators';
import {
  createFirebaseConnection,
  type FirebaseConnection,
} from '@/src/lib/firebase/firebase-connection';

/** A signed-out client of its own. It sends nothing until it is used. */
export function createEmulatorConnection(): FirebaseConnection {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  return connectEmulators(createFirebaseConnection(app, inMemoryPersistence));
}
