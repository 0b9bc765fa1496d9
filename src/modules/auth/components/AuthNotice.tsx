import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAuthFailure } from '@/src/lib/firebase/auth-failure';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { Banner } from '@/src/shared/ui/Banner';

/** Renders the message for error or, if error is null, the offline notice. */
export function AuthNotice({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();

  if (error) return <Banner tone="danger" message={t(`failure.${getAuthFailure(error)}`)} />;
  return isOnline ? null : <Banner tone="warning" icon="cloud-off" message={t('offlineNotice')} />;
}
