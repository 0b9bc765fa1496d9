import { buildOwnedQuery } from '@/panel/src/data/account';
import { useAccount } from '@/panel/src/data/account-context';
import type { LiveState } from '@/panel/src/data/live-state';
import { useLiveRecord, useLiveRecords } from '@/panel/src/data/use-live-records';
import { resultSchema, sortResults } from '@/src/records/result';
import { COLLECTIONS, getResultsPath, getTrialsPath } from '@/src/records/server-documents';
import { sessionSchema } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { trialSchema } from '@/src/records/trial';

/** data is null unless every document of the session is readable: a partial result could mislead. */
export function useSessionDetails(sessionId: string): LiveState<SessionDetails | null> {
  const account = useAccount();
  const states = [
    useLiveRecord(COLLECTIONS.session, sessionId, sessionSchema),
    useLiveRecords(buildOwnedQuery(account, getTrialsPath(sessionId)), trialSchema),
    useLiveRecords(buildOwnedQuery(account, getResultsPath(sessionId)), resultSchema),
  ] as const;
  const [{ data: session }, { data: trials }, { data: results }] = states;
  const retries = states.flatMap(({ retry }) => retry ?? []);
  const status = {
    skippedCount: states.reduce((sum, { skippedCount }) => sum + skippedCount, 0),
    isOffline: states.some(({ isOffline }) => isOffline),
    retry: retries.length > 0 ? () => retries.forEach((retry) => retry()) : null,
  };

  if (session === undefined || !trials || !results) return { ...status, data: undefined };
  if (session === null || status.skippedCount > 0) return { ...status, data: null };
  const details = {
    session,
    trials: [...trials].sort((left, right) => left.index - right.index),
    results: sortResults(results),
  };
  return { ...status, data: details };
}
