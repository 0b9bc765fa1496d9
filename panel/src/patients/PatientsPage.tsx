import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';

import { usePageState } from '@/panel/src/data/page-state';
import { Page } from '@/panel/src/layout/Page';
import { PatientFilters } from '@/panel/src/patients/PatientFilters';
import { PatientTable } from '@/panel/src/patients/PatientTable';

export function PatientsPage(): ReactElement {
  const { t } = useTranslation(['panel', 'patients']);
  const location = useLocation();
  const [filter, setFilter] = usePageState('filter', { searchText: '', studyCode: '' });

  return (
    <Page
      title={t('patients.title')}
      subtitle={t('patients.subtitle')}
      action={
        <Link to="/patients/new" className="button primary">
          {t('patients:empty.action')}
        </Link>
      }
    >
      <PatientFilters key={location.key} filter={filter} onChange={setFilter} />
      <PatientTable filter={filter} />
    </Page>
  );
}
