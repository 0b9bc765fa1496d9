import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandPage } from '@/panel/src/layout/BrandPage';

export function DeletionRequestedPage(): ReactElement {
  const { t } = useTranslation('panel');
  return <BrandPage title={t('deleteAccount.requested')} subtitle={t('deleteAccount.server')} />;
}
