import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/src/modules/sync/components/ConnectionBanner';
import { useHasListenerError } from '@/src/modules/sync/use-has-listener-error';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { Banner } from '@/src/shared/ui/Banner';

/** Shows the offline state and listener errors. ConnectionBanner covers sign-in and upload failures. */
export function ChatConnectionBanner(): ReactElement {
  const { t } = useTranslation('chat');
  const isOnline = useIsOnline();
  const hasListenerError = useHasListenerError();

  if (!isOnline) return <Banner tone="neutral" icon="cloud-off" message={t('offline')} />;
  if (hasListenerError) return <Banner tone="danger" message={t('listenerError')} />;
  return <ConnectionBanner />;
}
