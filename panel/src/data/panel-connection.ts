import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserSessionPersistence } from 'firebase/auth';

import {
  createFirebaseConnection,
  type FirebaseConnection,
} from '@/src/lib/firebase/firebase-connection';

/** Clinic computers are shared: a sign-in ends with its tab, and Firestore caches in memory only. */
export function createPanelConnection(options: FirebaseOptions): FirebaseConnection {
  return createFirebaseConnection(initializeApp(options), browserSessionPersistence);
}
