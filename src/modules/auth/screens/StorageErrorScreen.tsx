import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandLayout } from '@/src/shared/branding/BrandLayout';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';

type StorageErrorScreenProps = PropsWithChildren<{ isKeyMissing?: boolean; onRetry: () => void }>;

export function StorageErrorScreen({
  isKeyMissing,
  onRetry,
  children,
}: StorageErrorScreenProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <BrandLayout title={t('storage.title')}>
      <Banner
        tone="danger"
        message={t(isKeyMissing ? 'storage.missingKey' : 'storage.unreadable')}
      />
      <Button label={t('common:retry')} onPress={onRetry} />
      {children}
    </BrandLayout>
  );
}
