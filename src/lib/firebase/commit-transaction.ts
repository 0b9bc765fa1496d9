import { FirebaseError } from 'firebase/app';
import { runTransaction, type Firestore, type Transaction } from 'firebase/firestore';

/**
 * Makes one attempt, and rejects after timeoutMs; the commit may still reach the server. Unlike
 * setDoc, which never settles offline, a transaction leaves nothing in the SDK's memory queue.
 */
export function commitTransaction<Value>(
  firestore: Firestore,
  timeoutMs: number,
  operation: (transaction: Transaction) => Promise<Value>,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new FirebaseError('deadline-exceeded', `No response within timeoutMs ${timeoutMs}`));
    }, timeoutMs);
    runTransaction(firestore, operation, { maxAttempts: 1 })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
