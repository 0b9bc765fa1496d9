import { useSyncState } from '@/src/modules/sync/use-sync-state';
import type { DeliveryState } from '@/src/records/companion';
import type { Message } from '@/src/records/message';
import { useIsOnline } from '@/src/shared/services/use-is-online';

/** `sent`: the server has the message, and the companion service has not responded yet. */
export function useDeliveryStatus(
  message: Message,
): DeliveryState | 'offline' | 'pending' | 'sent' | null {
  const syncState = useSyncState('message', message.id);
  const isOnline = useIsOnline();
  if (message.sender === 'patient') return null;
  if (syncState === 'synced') return message.deliveryState ?? 'sent';
  if (!isOnline) return 'offline';
  return syncState === 'error' ? 'failed' : 'pending';
}
