import { addErrorListener } from '@/src/lib/error-log/error-log';

const loggedDefects: unknown[] = [];

addErrorListener(({ code }, error) => {
  if (code === null) loggedDefects.push(error);
});

/** Returns the programming errors logged so far, which then no longer fail the test. */
export function takeLoggedDefects() {
  return loggedDefects.splice(0);
}

afterEach(() => {
  const defects = takeLoggedDefects();
  if (defects.length > 0) throw defects[0];
});
