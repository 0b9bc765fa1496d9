import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionDownload } from '@/src/modules/sync/use-session-download';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ErrorState } from '@/src/shared/ui/ErrorState';
import { LoadingState } from '@/src/shared/ui/LoadingState';

/** Downloads the details of a session, and replaces the content that needs them meanwhile. */
export function DownloadState({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation('results', { keyPrefix: 'download' });
  const isOnline = useIsOnline();
  const { status, retry } = useSessionDownload(sessionId);

  if (!isOnline) {
    return <EmptyState icon="cloud-off" title={t('offlineTitle')} message={t('offlineMessage')} />;
  }
  if (status === 'error') {
    return <ErrorState title={t('errorTitle')} message={t('errorMessage')} onRetry={retry} />;
  }
  return <LoadingState message={t('loading')} />;
}
