import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';

import { FUNCTIONS_REGION } from '@/src/records/server-region';

// Every function imports this module, so the region is set before any function is defined.
setGlobalOptions({ region: FUNCTIONS_REGION });

const app = initializeApp();

export const auth = getAuth(app);
export const firestore = getFirestore(app);
