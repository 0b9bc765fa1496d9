import type { BdTest } from '@/src/records/bd-test';
import type { SessionDetails } from '@/src/records/session-details';

/** The unit of correction: one session, or a bronchodilator test with its pre and post sessions. */
export type TestDetails = { bdTest: BdTest | null; sessions: SessionDetails[] };
