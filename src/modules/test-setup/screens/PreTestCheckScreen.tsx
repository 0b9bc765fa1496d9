import type { ReactElement } from 'react';

import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { PreTestForm } from '@/src/modules/test-setup/components/PreTestForm';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useRecord } from '@/src/shared/store/use-local-query';

export function PreTestCheckScreen({ route }: RootScreenProps<'PreTestCheck'>): ReactElement {
  const patient = useRecord('patient', route.params.patientId);
  if (patient === null) return <DeletedPatient />;
  return <PreTestForm key={patient.id} patient={patient} newTest={route.params} />;
}
