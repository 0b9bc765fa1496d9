import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootNavigation } from '@/src/shared/navigation/routes';
import { Button } from '@/src/shared/ui/Button';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function DeletedTestView(): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation<RootNavigation>();

  return (
    <ScreenLayout title={t('screen.title')}>
      <EmptyState icon="delete-outline" title={t('deleted.title')} message={t('deleted.message')}>
        <Button label={t('deleted.action')} onPress={navigation.popToTop} />
      </EmptyState>
    </ScreenLayout>
  );
}
