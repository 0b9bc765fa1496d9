import { useAccount } from '@/src/modules/auth/account-context';
import { isRestoredPreference } from '@/src/modules/sync/pull-cursor';
import { usePreference } from '@/src/shared/store/use-preference';

/** False until the first pull has finished, except on the phone that created the account. */
export function useIsRestored(): boolean {
  const isRestored = usePreference(isRestoredPreference);
  return useAccount().signUpProfile !== null || isRestored;
}
