import { addErrorListener, type ErrorEntry } from '@/src/lib/error-log/error-log';
import type { SecureStorage } from '@/src/lib/secure-storage/secure-storage';
import { ERROR_LOG_MAX_LENGTH } from '@/src/records/support-request';

/** In the keychain, so that it also records why the database failed. */
const STORAGE_KEY = 'error-log';

function formatFailure({ source, name, code, frames }: ErrorEntry): string {
  return [source, name, code ?? 'no code', ...frames].join(' | ');
}

/** Newest first. A repeated failure replaces its earlier line, so retries evict no other entry. */
function prependEntry(logText: string, entry: ErrorEntry): string {
  const failure = formatFailure(entry);
  const otherLines = logText.split('\n').filter((line) => line && !line.endsWith(failure));
  return [`${entry.loggedAt} ${failure}`, ...otherLines].join('\n').slice(0, ERROR_LOG_MAX_LENGTH);
}

export function readErrorLog(storage: SecureStorage): Promise<string | null> {
  return storage.getItem(STORAGE_KEY);
}

/** Stores every logged error until the returned function is called. */
export function startErrorLog(storage: SecureStorage): () => void {
  let previousWrite: Promise<unknown> = Promise.resolve();

  async function storeEntry(entry: ErrorEntry): Promise<void> {
    await storage.setItem(STORAGE_KEY, prependEntry((await readErrorLog(storage)) ?? '', entry));
  }

  return addErrorListener((entry) => {
    // A failure of the log's own storage cannot be logged.
    previousWrite = Promise.allSettled([previousWrite.then(() => storeEntry(entry))]);
  });
}
