import type { ReactElement, ReactNode } from 'react';

import { useLiveRecord } from '@/panel/src/data/use-live-records';
import { NotFoundPage } from '@/panel/src/layout/NotFoundPage';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import { patientSchema, type Patient } from '@/src/records/patient';
import { COLLECTIONS } from '@/src/records/server-documents';

type PatientLoaderProps = { patientId: string | null; children: (patient: Patient) => ReactNode };

export function PatientLoader({ patientId, children }: PatientLoaderProps): ReactElement {
  const patientState = useLiveRecord(COLLECTIONS.patient, patientId, patientSchema);

  return (
    <LiveContent state={patientState}>
      {(patient) => (patient ? children(patient) : <NotFoundPage subject="patient" />)}
    </LiveContent>
  );
}
