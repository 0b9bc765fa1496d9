import {
  excludeOpenTests,
  hasDetails,
  listCorrectionOffers,
  type CorrectionOffer,
  type DetailsChange,
} from '@/src/clinical/session/correction-offers';
import type { Database } from '@/src/lib/database/database-driver';
import {
  listPatientBdTests,
  listPatientSessions,
} from '@/src/modules/sessions/patient-tests-repository';

export function listPatientOffers(
  database: Database,
  patientId: string,
  change: DetailsChange,
  now: Date,
): CorrectionOffer[] {
  if (!hasDetails(change.after)) return [];
  const sessions = listPatientSessions(database, patientId);
  const bdTests = listPatientBdTests(database, patientId);
  return listCorrectionOffers(excludeOpenTests(sessions, bdTests, now), change);
}
