import type { ComponentProps, ReactElement } from 'react';

import { formatIdentityLine } from '@/src/shared/format/patient-text';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useRecord } from '@/src/shared/store/use-local-query';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

const t = getTranslator('results');

type PatientScreenLayoutProps = ComponentProps<typeof ScreenLayout> & { patientId: string };

/** A screen whose header shows the patient's name, date of birth and ID. */
export function PatientScreenLayout({
  patientId,
  ...layoutProps
}: PatientScreenLayoutProps): ReactElement {
  const patient = useRecord('patient', patientId);
  const subtitle = patient ? formatIdentityLine(patient) : t('screen.deletedPatient');

  return <ScreenLayout gutter="narrow" subtitle={subtitle} {...layoutProps} />;
}
