import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatIdentityLine } from '@/src/shared/format/patient-text';
import { useRecord } from '@/src/shared/store/use-local-query';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

type PatientScreenLayoutProps = ComponentProps<typeof ScreenLayout> & { patientId: string };

/** A screen whose header shows the patient's name, date of birth and ID. */
export function PatientScreenLayout({
  patientId,
  ...layoutProps
}: PatientScreenLayoutProps): ReactElement {
  const { t } = useTranslation('results');
  const patient = useRecord('patient', patientId);
  const subtitle = patient ? formatIdentityLine(patient) : t('screen.deletedPatient');

  return <ScreenLayout gutter="narrow" subtitle={subtitle} {...layoutProps} />;
}
