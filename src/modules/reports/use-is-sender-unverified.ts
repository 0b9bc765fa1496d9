import { useQuery } from '@tanstack/react-query';
import type { Auth } from 'firebase/auth';

import { useAccount } from '@/src/modules/auth/account-context';
import { useServices } from '@/src/shared/services/services';
import { useIsOnline } from '@/src/shared/services/use-is-online';

/** The link is opened in another app or on another computer, which sends this app no event. */
const POLL_INTERVAL_MS = 3000;

async function fetchIsUnverified(auth: Auth): Promise<boolean> {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user || user.emailVerified) return false;
  await user.reload();
  if (user.emailVerified) await user.getIdToken(true);
  return !user.emailVerified;
}

/** False while the answer is unknown, so that a report can be queued offline. The server checks too. */
export function useIsSenderUnverified(): boolean {
  const { auth } = useServices().firebase;
  const { uid } = useAccount();
  const isOnline = useIsOnline();
  const { data: isUnverified = false } = useQuery({
    queryKey: ['isSenderUnverified', uid],
    queryFn: () => fetchIsUnverified(auth),
    enabled: isOnline,
    refetchInterval: ({ state }) => state.data !== false && POLL_INTERVAL_MS,
  });
  return isOnline && isUnverified;
}
