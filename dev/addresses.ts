import firebaseConfig from '@/firebase.json';

/** The Firebase CLI never contacts a real project whose id starts with "demo-". */
export const DEV_PROJECT_ID = 'demo-spirolume';

export const LOOPBACK_HOST = '127.0.0.1';

/** The address at which the app reaches this computer. `npm run dev -- --host` sets it. */
export const DEV_HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;

export const PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  metro: 8081,
  panel: 5173,
  smtp: 1025,
  mailInbox: 1080,
  companion: 4100,
  pdfRenderer: 4200,
};
