import {
  hasDetails,
  listCorrectionOffers,
  type CorrectionOffer,
  type DetailsChange,
} from '@/src/clinical/session/correction-offers';
import type { Database } from '@/src/lib/database/database-driver';
import { listOwnOpenBdTests } from '@/src/modules/sessions/own-bd-tests';
import { listPatientSessions } from '@/src/modules/sessions/patient-tests-repository';

/** Omits the open tests of this phone, which OpenTestUpdater corrects without a question. */
export function listPatientOffers(
  database: Database,
  patientId: string,
  change: DetailsChange,
): CorrectionOffer[] {
  if (!hasDetails(change.after)) return [];
  const openPreIds = listOwnOpenBdTests(database).map(({ preId }) => preId);
  const sessions = listPatientSessions(database, patientId).filter(
    ({ id }) => !openPreIds.includes(id),
  );
  return listCorrectionOffers(sessions, change);
}
