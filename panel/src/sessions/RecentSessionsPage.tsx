import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/panel/src/layout/Page';
import { SessionTable } from '@/panel/src/sessions/SessionTable';

export function RecentSessionsPage(): ReactElement {
  const { t } = useTranslation('panel');

  return (
    <Page title={t('recent.title')} subtitle={t('recent.subtitle')}>
      <SessionTable label={t('recent.title')} />
    </Page>
  );
}
