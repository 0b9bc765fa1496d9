import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAuthFailure } from '@/src/lib/firebase/auth-failure';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { Banner } from '@/src/shared/ui/Banner';

/** Shows the offline notice, or else the reason that the last request failed. */
export function AuthNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();

  if (!isOnline) return <Banner tone="warning" icon="cloud-off" message={t('offlineNotice')} />;
  return error && <Banner tone="danger" message={t(`failure.${getAuthFailure(error)}`)} />;
}
