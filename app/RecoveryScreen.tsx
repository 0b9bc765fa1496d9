import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { BrandLayout } from '@/src/shared/branding/BrandLayout';
import { Button } from '@/src/shared/ui/Button';
import { Typography } from '@/src/shared/ui/Typography';

/** Replaces the app after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BrandLayout title={t('recovery.title')}>
      <Typography>{t('recovery.message')}</Typography>
      <Button label={t('recovery.action')} onPress={resetErrorBoundary} />
    </BrandLayout>
  );
}
