import { listOpenBdTests } from '@/src/modules/bronchodilator/open-bd-tests';
import type { BdTest } from '@/src/records/bd-test';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

/** The tests that await their dose or their post session. */
export function useOpenBdTests(): BdTest[] {
  return useLocalQuery(listOpenBdTests);
}
