import { DEV_PROJECT_ID, LOOPBACK_HOST, PORTS } from '@/dev/addresses';

const DOCUMENTS_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;

// The emulator scans a whole collection for each query, so leftover documents slow every later test.
afterAll(() => fetch(DOCUMENTS_URL, { method: 'DELETE' }));
