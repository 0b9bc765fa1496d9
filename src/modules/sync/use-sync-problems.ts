import type { SyncNotice } from '@/src/lib/database/sync-notices';
import { listFailedReports } from '@/src/modules/reports/failed-reports';
import { listOrphanGroups, type OrphanGroup } from '@/src/modules/sync/orphans-repository';
import {
  listDuplicatePairs,
  listSyncNotices,
  malformedPathsPreference,
} from '@/src/modules/sync/problems-repository';
import type { Patient } from '@/src/records/patient';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { usePreference } from '@/src/shared/store/use-preference';

type SyncProblems = {
  orphanGroups: OrphanGroup[];
  duplicatePairs: [Patient, Patient][];
  notices: SyncNotice[];
  malformedPaths: string[];
};

type ProblemCount = { kind: keyof SyncProblems | 'failedReports'; count: number };

/** The problems that need the clinician's action. mostUrgent is undefined when there is no problem. */
export function useSyncProblems(): SyncProblems & { mostUrgent: ProblemCount | undefined } {
  const orphanGroups = useLocalQuery(listOrphanGroups);
  const failedReports = useLocalQuery(listFailedReports);
  const duplicatePairs = useLocalQuery(listDuplicatePairs);
  const notices = useLocalQuery(listSyncNotices);
  const malformedPaths = usePreference(malformedPathsPreference);
  const problemCounts: ProblemCount[] = [
    { kind: 'orphanGroups', count: orphanGroups.length },
    { kind: 'failedReports', count: failedReports.length },
    { kind: 'duplicatePairs', count: duplicatePairs.length },
    { kind: 'notices', count: notices.length },
    { kind: 'malformedPaths', count: malformedPaths.length },
  ];
  const mostUrgent = problemCounts.find(({ count }) => count > 0);
  return { orphanGroups, duplicatePairs, notices, malformedPaths, mostUrgent };
}
