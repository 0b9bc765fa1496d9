import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function LoadingState(): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <p role="status" className="placeholder secondary">
      {t('loading')}
    </p>
  );
}
