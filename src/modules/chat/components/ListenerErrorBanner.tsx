import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasListenerError } from '@/src/modules/sync/use-has-listener-error';
import { Banner } from '@/src/shared/ui/Banner';

export function ListenerErrorBanner(): ReactElement | null {
  const { t } = useTranslation('chat');
  const hasError = useHasListenerError();
  return hasError ? <Banner tone="danger" message={t('listenerError')} /> : null;
}
