import { useQuery } from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';

import { useAccount } from '@/panel/src/data/account-context';

/** Requests the backfill of 1.0.0 search keys on mount. An open search receives its writes live. */
export function useSearchKeyUpdate(): void {
  const { functions, ownerId } = useAccount();
  useQuery({
    queryKey: ['updateSearchKeys', ownerId],
    queryFn: () => httpsCallable(functions, 'updateSearchKeys')(),
    retry: true,
  });
}
