import { RootStack } from '@/app/root-stack';
import { PatientFormScreen } from '@/src/modules/patients/screens/PatientFormScreen';
import { SymptomFormScreen } from '@/src/modules/symptoms/screens/SymptomFormScreen';

export const patientRoutes = (
  <>
    <RootStack.Screen name="PatientForm" component={PatientFormScreen} />
    <RootStack.Screen name="SymptomForm" component={SymptomFormScreen} />
  </>
);
