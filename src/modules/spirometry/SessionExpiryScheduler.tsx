import { useEffect } from 'react';

import { closeExpiredSessions } from '@/src/modules/spirometry/session-expiry';
import { useStore } from '@/src/shared/store/store-context';
import { useNow } from '@/src/shared/ui/use-now';

/** Closes expired sessions at launch, on return to the foreground and every minute. */
export function SessionExpiryScheduler(): null {
  const store = useStore();
  const now = useNow();
  useEffect(() => closeExpiredSessions(store, now), [store, now]);
  return null;
}
