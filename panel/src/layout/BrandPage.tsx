import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Logo } from '@/panel/src/ui/Logo';

type BrandPageProps = { title: string; subtitle: string; children?: ReactNode };

/** The layout of every page that needs no sign-in. */
export function BrandPage({ title, subtitle, children }: BrandPageProps): ReactElement {
  const { t } = useTranslation('panel');

  return (
    <main className="brand-page">
      <title>{t('documentTitle', { title })}</title>
      <header>
        <Logo />
        <h1>{title}</h1>
        <p className="secondary">{subtitle}</p>
      </header>
      {children}
    </main>
  );
}
