import type { Firestore } from 'firebase/firestore';

import type { LocalStore } from '@/src/lib/database/local-store';

/** The dependencies of the upload and the pull. Once signal is aborted, the store may be closed. */
export type SyncClient = { store: LocalStore; firestore: Firestore; signal: AbortSignal };

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted({ signal }: SyncClient): void {
  if (signal.aborted) throw new Error('signal was aborted');
}
