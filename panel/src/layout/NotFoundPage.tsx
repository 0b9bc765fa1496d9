import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Page } from '@/panel/src/layout/Page';
import { Placeholder } from '@/panel/src/ui/Placeholder';

export function NotFoundPage({
  subject,
}: {
  subject: 'page' | 'patient' | 'session';
}): ReactElement {
  const { t } = useTranslation('panel');

  return (
    <Page title={t('notFound.title')}>
      <Placeholder title={t(`notFound.${subject}`)} message={t('notFound.message')}>
        <Link to="/patients" className="button">
          {t('notFound.action')}
        </Link>
      </Placeholder>
    </Page>
  );
}
