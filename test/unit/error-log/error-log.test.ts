import { describeError } from '@/src/lib/error-log/describe-error';
import { logError } from '@/src/lib/error-log/error-log';
import { readErrorLog, startErrorLog } from '@/src/lib/error-log/stored-error-log';
import { buildPatient } from '@/test/builders/patient-builder';
import { createMemorySecureStorage } from '@/test/fakes/memory-secure-storage';
import { createMemoryStore, setStoreReadOnly } from '@/test/fakes/memory-store';
import { createSystemError } from '@/test/fakes/system-error';
import { takeLoggedDefects } from '@/test/setup/fail-on-logged-defect';

describe('describeError', () => {
  it.each([
    new RangeError('lastName must be shorter, received Nowak'),
    new Error('invalid comment:\n    at home Nowak coughs'),
    Object.assign(new Error('refused'), { code: 'Anna Nowak', name: 'Anna Nowak' }),
    'Nowak',
  ])('omits the values in %p', (error) => {
    expect(JSON.stringify(describeError(error))).not.toContain('Nowak');
  });

  it('returns the code of a cause', () => {
    const error = new Error('outer', { cause: createSystemError('auth/network-request-failed') });

    expect(describeError(error).code).toBe('auth/network-request-failed');
  });

  it('returns no code for a violated SQLite constraint', () => {
    expect(describeError(createSystemError('ERR_INTERNAL_SQLITE_ERROR')).code).toBeNull();
  });

  it('returns stack frames without their directories', () => {
    expect(describeError(new Error('failed')).frames[0]).toMatch(/[ (]error-log\.test\.ts:\d+/);
  });
});

describe('the stored log', () => {
  async function logCodes(codes: string[], storage = createMemorySecureStorage()) {
    const stopErrorLog = startErrorLog(storage);
    codes.forEach((code) => logError('sync.pull', createSystemError(code)));
    stopErrorLog();
    await new Promise(setImmediate);
    return (await readErrorLog(storage)) ?? '';
  }

  it('preserves the entries of an earlier launch, newest first', async () => {
    const storage = createMemorySecureStorage();
    await logCodes(['first'], storage);

    expect(await logCodes(['second'], storage)).toMatch(/ second .*\n.* first /);
  });

  it('stores a repeated failure once', async () => {
    expect((await logCodes(['offline', 'offline'])).split('\n')).toHaveLength(1);
  });

  it('evicts the oldest entries beyond 16,000 characters', async () => {
    const logText = await logCodes(Array.from({ length: 500 }, (_, index) => `code-${index}`));

    expect(logText).toHaveLength(16_000);
    expect(logText).toContain('code-499');
  });
});

describe('tryTransaction', () => {
  it('returns a storage failure for a read-only database', async () => {
    const store = await createMemoryStore();
    setStoreReadOnly(store, true);

    const outcome = store.tryTransaction((writer) => writer.saveRecord('patient', buildPatient()));

    expect(outcome).toEqual({ failure: 'storage' });
  });

  it('returns and logs a defect for a programming error', async () => {
    const store = await createMemoryStore();

    const outcome = store.tryTransaction((writer) => writer.updateRecord('patient', 'unknown', {}));

    expect(outcome).toEqual({ failure: 'defect' });
    expect(takeLoggedDefects()).toHaveLength(1);
  });
});
