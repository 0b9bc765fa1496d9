import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';

import { useClinician } from '@/panel/src/data/use-clinician';
import { EMPTY_PATIENT_FILTER } from '@/panel/src/patients/patient-queries';
import { Banner } from '@/panel/src/ui/Banner';
import { Logo } from '@/panel/src/ui/Logo';

type SignedInLayoutProps = { email: string | null; onSignOut: () => void };

export function SignedInLayout({ email, onSignOut }: SignedInLayoutProps): ReactElement {
  const { t } = useTranslation(['panel', 'auth']);
  const { isOffline } = useClinician();
  // The filter outlives the Patients page here, because a URL would put names in the history.
  const patientFilterState = useState(EMPTY_PATIENT_FILTER);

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
        <Outlet context={patientFilterState} />
      </main>
      <ScrollRestoration />
    </>
  );
}
