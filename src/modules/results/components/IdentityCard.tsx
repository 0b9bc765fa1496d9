import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Patient } from '@/src/records/patient';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatFullName, formatInitials } from '@/src/shared/format/patient-text';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Banner } from '@/src/shared/ui/Banner';
import { ListCard } from '@/src/shared/ui/ListCard';
import { Typography } from '@/src/shared/ui/Typography';

/** patient is null when the record was deleted elsewhere while its test was on this phone only. */
export function IdentityCard({ patient }: { patient: Patient | null }): ReactElement {
  const { t } = useTranslation('results');
  if (patient === null) return <Banner tone="warning" message={t('identity.deleted')} />;

  const { dob, patientIdNo } = patient;
  return (
    <ListCard
      title={formatFullName(patient)}
      subtitle={t('identity.line', { dob: formatCalendarDate(dob), patientIdNo })}
      leading={<Avatar initials={formatInitials(patient)} />}
    />
  );
}

/** The name, date of birth and ID number, which distinguish two patients with the same name. */
export function PatientIdentity({ patient }: { patient: Patient | null }): ReactElement {
  const { t } = useTranslation('results');
  if (patient === null)
    return <Typography variant="bodyStrong">{t('screen.deletedPatient')}</Typography>;

  const { dob, patientIdNo } = patient;
  return (
    <>
      <Typography variant="bodyStrong">{formatFullName(patient)}</Typography>
      <Typography variant="secondary" color="text">
        {t('identity.line', { dob: formatCalendarDate(dob), patientIdNo })}
      </Typography>
    </>
  );
}
