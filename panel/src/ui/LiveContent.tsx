import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiveState } from '@/panel/src/data/live-state';
import { Banner } from '@/panel/src/ui/Banner';
import { LoadingState } from '@/panel/src/ui/LoadingState';
import { Placeholder } from '@/panel/src/ui/Placeholder';

type LiveContentProps<Data> = { state: LiveState<Data>; children: (data: Data) => ReactNode };

/** Shows the loading, offline or error state while state.data is undefined. */
export function LiveContent<Data>({ state, children }: LiveContentProps<Data>): ReactElement {
  const { t } = useTranslation(['panel', 'ui']);
  const { data, skippedCount, isOffline, retry } = state;

  if (retry) {
    return (
      <Placeholder title={t('ui:loadError.title')} message={t('loadError')}>
        <button type="button" className="button" onClick={retry}>
          {t('ui:loadError.retry')}
        </button>
      </Placeholder>
    );
  }
  if (data === undefined && isOffline) {
    return <Placeholder title={t('offline.title')} message={t('offline.message')} />;
  }
  if (data === undefined) return <LoadingState />;
  return (
    <>
      {skippedCount > 0 && <Banner tone="warning" text={t('skipped', { count: skippedCount })} />}
      {children(data)}
    </>
  );
}
