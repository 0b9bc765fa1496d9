import type { Result } from '@/src/records/result';
import type { Session } from '@/src/records/session';
import type { Trial } from '@/src/records/trial';

/** A session with its two subcollections. Trials are ordered by index. */
export type SessionDetails = { session: Session; trials: Trial[]; results: Result[] };
