import { findRecord } from '@/src/lib/database/record-rows';
import type { Patient } from '@/src/records/patient';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { renderApp } from '@/test/screens/support/render-app';

export async function renderResult(
  details = buildForcedDetails(),
  patients: Patient[] = [buildPatient()],
) {
  const sessionId = details.session.id;
  const app = await renderApp({
    route: { name: 'SpirometryResult', params: { sessionId } },
    seed(writer) {
      patients.forEach((patient) => writer.saveRecord('patient', patient));
      storeSessionDetails(writer, details);
    },
  });
  return { ...app, findSession: () => findRecord(app.store.database, 'session', sessionId) };
}
