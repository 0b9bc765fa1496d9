import type { ReactElement } from 'react';

import type { SyncState } from '@/src/modules/sync/outbox-repository';
import { useSyncState } from '@/src/modules/sync/use-sync-state';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { ColorName } from '@/src/shared/theme/tokens';
import { Icon, type IconName } from '@/src/shared/ui/Icon';

const t = getTranslator('sync');

const STATE_ICONS: Record<SyncState, { name: IconName; color: ColorName }> = {
  local: { name: 'cloud-off', color: 'warning' },
  synced: { name: 'cloud-done', color: 'textSecondary' },
  error: { name: 'sync-problem', color: 'danger' },
};

export function SyncStateIcon({ sessionId }: { sessionId: string }): ReactElement {
  const syncState = useSyncState('session', sessionId);
  return <Icon {...STATE_ICONS[syncState]} label={t(`state.${syncState}`)} />;
}
