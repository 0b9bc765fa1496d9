import cors from 'cors';

import { DEV_HOST, LOOPBACK_HOST, PORTS } from '@/dev/addresses';

/** Lets the browser preview, and no other site, read the responses of a dev server. */
export const previewCors = cors({
  origin: [DEV_HOST, LOOPBACK_HOST, 'localhost'].map((host) => `http://${host}:${PORTS.metro}`),
});
