import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useAccount } from '@/panel/src/data/account-context';
import { useLivePage } from '@/panel/src/data/use-live-page';
import { useLiveRecords } from '@/panel/src/data/use-live-records';
import {
  buildPatientList,
  buildWholeIdQuery,
  type PatientFilter,
} from '@/panel/src/patients/patient-queries';
import { Badge } from '@/panel/src/ui/Badge';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import { PagedTable } from '@/panel/src/ui/PagedTable';
import { Placeholder } from '@/panel/src/ui/Placeholder';
import { patientSchema, type Patient } from '@/src/records/patient';
import { getPatientSortKey } from '@/src/records/patient-keys';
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

/** A whole ID number can be the prefix of many others, so wholeIdMatches are prepended to page 1. */
function orderPatients(
  patients: Patient[],
  wholeIdMatches: Patient[],
  pageNumber: number,
): Patient[] {
  const otherPatients = patients
    .filter((patient) => !wholeIdMatches.some(({ id }) => id === patient.id))
    .sort((left, right) => (getPatientSortKey(left) < getPatientSortKey(right) ? -1 : 1));
  return pageNumber === 1 ? [...wholeIdMatches, ...otherPatients] : otherPatients;
}

export function PatientTable({ filter }: { filter: PatientFilter }): ReactElement {
  const { t } = useTranslation(['panel', 'patients']);
  const account = useAccount();
  const pageState = useLivePage(
    buildPatientList(account, filter),
    patientSchema,
    JSON.stringify(filter),
  );
  const wholeIdMatches =
    useLiveRecords(buildWholeIdQuery(account, filter), patientSchema).data ?? [];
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
          rows={orderPatients(records, wholeIdMatches, pagination.pageNumber).map((patient) => (
            <PatientRow key={patient.id} patient={patient} />
          ))}
          pagination={pagination}
          emptyState={emptyState}
        />
      )}
    </LiveContent>
  );
}
