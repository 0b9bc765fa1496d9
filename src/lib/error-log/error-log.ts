import { describeError, type ErrorDescription } from '@/src/lib/error-log/describe-error';

export type ErrorEntry = ErrorDescription & { source: string; loggedAt: string };

/** error is the original, with its message. Only entry may be stored or sent. */
type ErrorListener = (entry: ErrorEntry, error: unknown) => void;

const listeners = new Set<ErrorListener>();

/**
 * Every handler that continues after an error calls this. source is a constant such as
 * "sync.pull". An error without a code is a programming error, and fails a test.
 */
export function logError(source: string, error: unknown): void {
  const entry = { ...describeError(error), source, loggedAt: new Date().toISOString() };
  listeners.forEach((listener) => listener(entry, error));
}

export function addErrorListener(listener: ErrorListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
