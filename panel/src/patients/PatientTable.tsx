import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useAccount } from '@/panel/src/data/account-context';
import { useLivePage } from '@/panel/src/data/use-live-page';
import { buildPatientSearch, type PatientFilter } from '@/panel/src/patients/patient-queries';
import { Badge } from '@/panel/src/ui/Badge';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import { PagedTable } from '@/panel/src/ui/PagedTable';
import { Placeholder } from '@/panel/src/ui/Placeholder';
import { patientSchema, type Patient } from '@/src/records/patient';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatFullName, formatInitials } from '@/src/shared/format/patient-text';

const COLUMNS = ['patient', 'patientId', 'dob', 'diagnoses', 'studyCode'] as const;

function PatientRow({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('patients');

  return (
    <tr>
      <th scope="row">
        <div className="row nowrap">
          <span aria-hidden className="avatar" data-tone="primary">
            {formatInitials(patient)}
          </span>
          <Link to={`/patients/${patient.id}`} className="row-link user-text">
            {formatFullName(patient)}
          </Link>
        </div>
      </th>
      <td className="user-text">{patient.patientIdNo}</td>
      <td className="single-line">{formatCalendarDate(patient.dob)}</td>
      <td>{patient.diagnoses.map((diagnosis) => t(`diagnosis.${diagnosis}`)).join(', ')}</td>
      <td>{patient.studyCode && <Badge label={patient.studyCode} tone="neutral" />}</td>
    </tr>
  );
}

export function PatientTable({ filter }: { filter: PatientFilter }): ReactElement {
  const { t } = useTranslation(['panel', 'patients']);
  const { query, pageSize, isMatch } = buildPatientSearch(useAccount(), filter);
  const pageState = useLivePage(query, patientSchema, pageSize);
  const emptyState =
    filter.searchText || filter.studyCode ? (
      <Placeholder title={t('patients:noMatch.title')} message={t('patients.noMatch')} />
    ) : (
      <Placeholder title={t('patients:empty.title')} message={t('patients:empty.message')} />
    );

  return (
    <LiveContent state={pageState}>
      {({ records, pagination }) => (
        <PagedTable
          label={t('patients.title')}
          columns={COLUMNS}
          rows={records.filter(isMatch).map((patient) => (
            <PatientRow key={patient.id} patient={patient} />
          ))}
          pagination={pagination}
          emptyState={emptyState}
        />
      )}
    </LiveContent>
  );
}
