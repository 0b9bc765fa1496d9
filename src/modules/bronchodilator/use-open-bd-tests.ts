import { listOpenBdTests, type OpenBdTest } from '@/src/modules/bronchodilator/open-bd-tests';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

/** The tests that await their dose or their post session. */
export function useOpenBdTests(): OpenBdTest[] {
  return useLocalQuery({
    key: ['openBdTests'],
    topics: ['bdTest', 'session', 'preference:localBdTestIds'],
    read: listOpenBdTests,
  });
}
