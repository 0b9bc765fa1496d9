import {
  listDuplicatePatients,
  listOrphanedSessions,
  malformedPathsPreference,
} from '@/src/modules/sync/problems-repository';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { usePreference } from '@/src/shared/store/use-preference';

type SyncProblems = {
  orphanedSessions: Session[];
  duplicatePatients: Patient[];
  malformedPaths: string[];
};

/** The two sessions of a bronchodilator test are moved or discarded together. */
function isFirstOfTest(session: Session, index: number, sessions: Session[]): boolean {
  const { bdPairId } = session;
  return bdPairId === null || sessions.findIndex((other) => other.bdPairId === bdPairId) === index;
}

/** What a retry cannot resolve. */
export function useSyncProblems(): SyncProblems {
  return {
    orphanedSessions: useLocalQuery(listOrphanedSessions).filter(isFirstOfTest),
    duplicatePatients: useLocalQuery(listDuplicatePatients),
    malformedPaths: usePreference(malformedPathsPreference),
  };
}
