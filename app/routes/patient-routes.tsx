import { RootStack } from '@/app/root-stack';
import { PatientFormScreen } from '@/src/modules/patients/screens/PatientFormScreen';

export const patientRoutes = (
  <>
    <RootStack.Screen name="PatientForm" component={PatientFormScreen} />
  </>
);
