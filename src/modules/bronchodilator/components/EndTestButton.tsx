import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { closeBdTestWithoutPost } from '@/src/modules/bronchodilator/bd-tests-repository';
import { DestructiveButton } from '@/src/shared/ui/DestructiveButton';

export function EndTestButton({ bdTestId }: { bdTestId: string }): ReactElement {
  const { t } = useTranslation('bronchodilator');
  return (
    <DestructiveButton
      label={t('end.action')}
      title={t('end.title')}
      message={t('end.message')}
      confirmLabel={t('end.confirm')}
      operation={(writer) => closeBdTestWithoutPost(writer, bdTestId)}
    />
  );
}
