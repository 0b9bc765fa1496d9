/** Neither expo-sqlite nor sql.js exposes SQLite's result code, so these are its messages. */
const STORAGE_FAILURE_MESSAGES = [
  'database or disk is full',
  'disk I/O error',
  'attempt to write a readonly database',
  'database is locked',
  'database disk image is malformed',
  'unable to open database file',
  'file is not a database',
  'out of memory',
  // SQLite can roll back by itself after a full disk. Drizzle's own rollback then fails.
  'cannot rollback - no transaction is active',
];

/** expo-sqlite gives this code to a syntax error and to a violated constraint too. */
const GENERIC_SQLITE_CODE = 'ERR_INTERNAL_SQLITE_ERROR';

const IDENTIFIER_PATTERN = /^[\w/-]{1,64}$/;
const MAX_FRAME_COUNT = 4;
const FRAME_MAX_LENGTH = 80;

export type ErrorDescription = {
  name: string;
  /** Set for a failure outside the app: Firebase, Bluetooth, storage or a native module. */
  code: string | null;
  frames: string[];
};

/** Returns error and its causes, outermost first. */
function listErrors(error: unknown): Error[] {
  if (typeof error !== 'object' || error === null) return [];
  return [error as Error, ...listErrors((error as Error).cause)];
}

function findStorageMessage(error: unknown): string | undefined {
  const messages = listErrors(error).map(({ message }) => String(message));
  return STORAGE_FAILURE_MESSAGES.find((text) => messages.join().includes(text));
}

export function isStorageFailure(error: unknown): boolean {
  return findStorageMessage(error) !== undefined;
}

function findCode(error: unknown): string | undefined {
  return listErrors(error)
    .map((cause: Error & { code?: unknown; errorCode?: unknown }) => cause.code ?? cause.errorCode)
    .map((code) => String(code ?? ''))
    .find((code) => IDENTIFIER_PATTERN.test(code) && code !== GENERIC_SQLITE_CODE);
}

function listFrames({ stack = '', message }: Error): string[] {
  return stack
    .slice(stack.indexOf(message) + String(message).length)
    .split('\n')
    .filter((line) => line.startsWith('    at '))
    .slice(0, MAX_FRAME_COUNT)
    .map((line) =>
      line
        .replace(/[^\s(]*\//g, '')
        .trim()
        .slice(0, FRAME_MAX_LENGTH),
    );
}

/** Omits the message, which can hold a parameter's value and therefore patient data. */
export function describeError(error: unknown): ErrorDescription {
  const [outerError] = listErrors(error);
  if (!outerError) return { name: typeof error, code: null, frames: [] };
  return {
    name: IDENTIFIER_PATTERN.test(outerError.name ?? '') ? outerError.name : 'Error',
    code: findStorageMessage(error) ?? findCode(error) ?? null,
    frames: listFrames(outerError),
  };
}
