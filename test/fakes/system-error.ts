/** An error as a native module or a service rejects with it: with a code. */
export function createSystemError(code = 'ERR_SYSTEM') {
  return Object.assign(new Error(`The operation failed with code ${code}`), { code });
}
