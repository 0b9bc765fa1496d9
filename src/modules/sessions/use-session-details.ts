import { useMemo } from 'react';

import type { Database } from '@/src/lib/database/database-driver';
import { listTrials } from '@/src/modules/sessions/sessions-repository';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { TestDetails } from '@/src/records/test-details';
import type { Trial } from '@/src/records/trial';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';

type LoadedTest = {
  details: SessionDetails | null;
  /** Null until the pair's details are on this phone too. It omits an unfinished post session. */
  test: TestDetails | null;
};

function listOptionalTrials(database: Database, sessionId: string | undefined): Trial[] {
  return sessionId ? listTrials(database, sessionId) : [];
}

/** The trials have their own query, so that saving a comment does not parse their samples again. */
function useDetailsOfSession(session: Session | null): SessionDetails | null {
  const sessionResults = useRecord('sessionResults', session?.id);
  const trials = useLocalQuery(listOptionalTrials, sessionResults?.id);
  return useMemo(
    () => session && sessionResults && { session, trials, results: sessionResults.results },
    [session, sessionResults, trials],
  );
}

/** Returns null until the details are on this phone. */
export function useSessionDetails(sessionId: string | null): SessionDetails | null {
  return useDetailsOfSession(useRecord('session', sessionId));
}

export function useTestDetails(session: Session): LoadedTest {
  const bdTest = useRecord('bdTest', session.bdPairId);
  const isPre = session.id === bdTest?.preId;
  const details = useDetailsOfSession(session);
  const pairedDetails = useSessionDetails(bdTest && (isPre ? bdTest.postId : bdTest.preId));

  if (details === null) return { details, test: null };
  if (bdTest === null) return { details, test: { bdTest, sessions: [details] } };
  const [pre, post] = isPre ? [details, pairedDetails] : [pairedDetails, details];
  const isPostMissing = post === null && bdTest.postId !== null && bdTest.closedAt !== null;
  if (pre === null || isPostMissing) return { details, test: null };
  return { details, test: { bdTest, sessions: post ? [pre, post] : [pre] } };
}
