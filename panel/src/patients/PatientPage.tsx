import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';

import { Page } from '@/panel/src/layout/Page';
import { PatientLoader } from '@/panel/src/patients/PatientLoader';
import { TrendCard } from '@/panel/src/patients/TrendCard';
import { useTestHistory } from '@/panel/src/patients/use-test-history';
import { SessionTable } from '@/panel/src/sessions/SessionTable';
import { Badge } from '@/panel/src/ui/Badge';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import type { Patient } from '@/src/records/patient';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatFullName } from '@/src/shared/format/patient-text';
import { isolateDirection } from '@/src/shared/format/text-direction';
import { SEPARATOR } from '@/src/shared/presentation/labels';

function PatientOverview({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation(['patients', 'panel', 'ui']);
  const { id, patientIdNo, dob, sex, heightCm, weightKg, diagnoses, studyCode, email } = patient;
  const historyState = useTestHistory(id);
  const details = [
    t('ui:patientId', { patientIdNo }),
    t('detail.born', { date: formatCalendarDate(dob) }),
    t(`sex.${sex}`),
    t('height', { heightCm }),
    weightKg && t('weight', { weightKg }),
    email && isolateDirection(email),
  ];

  return (
    <Page
      title={t('panel:column.patient')}
      heading={formatFullName(patient)}
      subtitle={details.filter(Boolean).join(SEPARATOR)}
      action={
        <Link to="edit" className="button">
          {t('detail.edit')}
        </Link>
      }
    >
      <div className="row">
        {diagnoses.map((diagnosis) => (
          <Badge key={diagnosis} label={t(`diagnosis.${diagnosis}`)} tone="primary" />
        ))}
        {studyCode && <Badge label={studyCode} tone="neutral" />}
      </div>
      <LiveContent state={historyState}>
        {(history) => <TrendCard patientId={id} history={history} />}
      </LiveContent>
      <h2>{t('sessions.title')}</h2>
      <SessionTable label={t('sessions.title')} patientId={id} />
    </Page>
  );
}

export function PatientPage(): ReactElement {
  const { patientId = null } = useParams();
  return (
    <PatientLoader patientId={patientId}>
      {(patient) => <PatientOverview patient={patient} />}
    </PatientLoader>
  );
}
