import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, NavLink, Outlet } from 'react-router';

import { useClinician } from '@/panel/src/data/use-clinician';
import { useScrollRestoration } from '@/panel/src/layout/use-scroll-restoration';
import { useSearchKeyUpdate } from '@/panel/src/patients/use-search-key-update';
import { Banner } from '@/panel/src/ui/Banner';
import { Logo } from '@/panel/src/ui/Logo';

type SignedInLayoutProps = { email: string | null; onSignOut: () => void };

export function SignedInLayout({ email, onSignOut }: SignedInLayoutProps): ReactElement {
  const { t } = useTranslation(['panel', 'auth', 'export']);
  const { isOffline } = useClinician();
  useScrollRestoration();
  useSearchKeyUpdate();

  return (
    <>
      <header className="top-bar">
        <div className="container row">
          <Logo />
          <nav>
            <NavLink to="/patients">{t('patients.title')}</NavLink>
            <NavLink to="/sessions" end>
              {t('recent.title')}
            </NavLink>
            <NavLink to="/export">{t('export:navigation')}</NavLink>
          </nav>
          <div className="row">
            <span className="secondary account-email">{email}</span>
            <button type="button" className="button text" onClick={onSignOut}>
              {t('auth:signOut')}
            </button>
          </div>
        </div>
      </header>
      <main className="container stack">
        {isOffline && <Banner tone="warning" text={t('offline.banner')} />}
        <Outlet />
      </main>
      <footer className="container caption">
        <Link to="/delete-account">{t('deleteAccount.title')}</Link>
      </footer>
    </>
  );
}
