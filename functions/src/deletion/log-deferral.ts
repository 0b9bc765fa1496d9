import { info as logInfo } from 'firebase-functions/logger';

/** A first failure is not an error: retryDeletions repeats the work, and fails if it fails again. */
export function logDeferral(error: unknown): void {
  logInfo('Deletion left for the scheduled retry', { cause: String(error) });
}
