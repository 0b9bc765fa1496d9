import { useMemo } from 'react';

import { listTrials } from '@/src/modules/sessions/sessions-repository';
import type { SessionDetails } from '@/src/records/session-details';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';

/**
 * Returns null until the details are on this phone. The trials have their own query, so that saving
 * a comment does not parse their samples again.
 */
export function useSessionDetails(sessionId: string | null): SessionDetails | null {
  const session = useRecord('session', sessionId);
  const sessionResults = useRecord('sessionResults', sessionId);
  const trials = useLocalQuery(listTrials, sessionId ?? '');
  return useMemo(
    () => session && sessionResults && { session, trials, results: sessionResults.results },
    [session, sessionResults, trials],
  );
}
