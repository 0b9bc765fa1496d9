import { info as logInfo } from 'firebase-functions/logger';

import { companionSecret } from '@/functions/src/companion/companion-settings';

/** timeoutSeconds is the maximum for a triggered function. retryDeletions continues after it. */
export const DELETION_OPTIONS = { secrets: [companionSecret], timeoutSeconds: 540 };

/** A first failure is not an error: retryDeletions repeats the work, and fails if it fails again. */
export function logDeferral(error: unknown): void {
  logInfo('Deletion deferred to retryDeletions', { cause: String(error) });
}
