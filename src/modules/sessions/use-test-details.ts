import { useMemo } from 'react';

import { listMissingSessionIds } from '@/src/modules/sessions/session-pairs';
import { useSessionDetails } from '@/src/modules/sessions/use-session-details';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { TestDetails } from '@/src/records/test-details';
import { useLocalQuery, useRecord } from '@/src/shared/store/use-local-query';

type LoadedTest = {
  /** Null until the trials of the session are on this phone. */
  details: SessionDetails | null;
  /** Null until those of its pair are too. It omits a session that is in progress. */
  test: TestDetails | null;
};

export function useTestDetails(session: Session): LoadedTest {
  const bdTest = useRecord('bdTest', session.bdPairId);
  const isPre = session.id === bdTest?.preId;
  const details = useSessionDetails(session.id);
  const pairedDetails = useSessionDetails(bdTest && (isPre ? bdTest.postId : bdTest.preId));
  const isDownloaded = useLocalQuery(listMissingSessionIds, session).length === 0;

  return useMemo(() => {
    if (details === null || !isDownloaded) return { details, test: null };
    const sessions = isPre ? [details, pairedDetails] : [pairedDetails, details];
    return { details, test: { bdTest, sessions: sessions.filter((entry) => entry !== null) } };
  }, [bdTest, details, isDownloaded, isPre, pairedDetails]);
}
