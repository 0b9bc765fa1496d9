import {
  findPatientOverview,
  type PatientOverview,
} from '@/src/modules/patient-overview/overview-repository';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

/** Returns null once the patient has been deleted. */
export function usePatientOverview(patientId: string): PatientOverview | null {
  return useLocalQuery(findPatientOverview, patientId);
}
