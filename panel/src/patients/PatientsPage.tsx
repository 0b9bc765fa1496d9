import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useOutletContext } from 'react-router';

import { Page } from '@/panel/src/layout/Page';
import { PatientFilters, type PatientFilterState } from '@/panel/src/patients/PatientFilters';
import { PatientTable } from '@/panel/src/patients/PatientTable';

export function PatientsPage(): ReactElement {
  const { t } = useTranslation(['panel', 'patients']);
  const filterState = useOutletContext<PatientFilterState>();
  const [filter] = filterState;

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
      <PatientFilters state={filterState} />
      <PatientTable key={JSON.stringify(filter)} filter={filter} />
    </Page>
  );
}
