import { defineSecret, defineString } from 'firebase-functions/params';

export const companionUrl = defineString('COMPANION_URL', {
  description: 'Base URL of the companion service, without a trailing slash',
});

/** The bearer token of the requests in both directions. */
export const companionSecret = defineSecret('COMPANION_SECRET');
