import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Placeholder } from '@/panel/src/ui/Placeholder';

/** Replaces a page that threw while rendering. Its link reloads the panel. */
export function RecoveryPage(): ReactElement {
  const { t } = useTranslation(['panel', 'common']);

  return (
    <Placeholder title={t('common:recovery.title')} message={t('recoveryMessage')}>
      <a href="/" className="button">
        {t('common:recovery.action')}
      </a>
    </Placeholder>
  );
}
