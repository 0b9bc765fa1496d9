import { buildClinician } from '@/test/builders/clinician-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { createMemoryStore } from '@/test/fakes/memory-store';

/** A store with the clinician, patient-1 and their completed session-1. */
export async function createReportStore() {
  const store = await createMemoryStore();
  store.runTransaction((writer) => {
    writer.saveLocalCopy('clinician', buildClinician());
    writer.saveLocalCopy('patient', buildPatient());
    storeSessionDetails(writer, buildForcedDetails({ trials: buildEqualTrials() }));
  });
  return store;
}
