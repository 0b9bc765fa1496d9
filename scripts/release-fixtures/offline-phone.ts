import type { RecordWriter } from '@/src/lib/database/record-writer';
import { buildAccountRecords, storeAccountRecords } from '@/test/builders/account-records';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSession } from '@/test/builders/session-builder';
import {
  buildEqualTrials,
  buildOximetryDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';
import { storeBdTest } from '@/test/builders/stored-bd-test';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { buildMeasuredTrial, buildSlowTrial } from '@/test/builders/trial-builder';

function storeInProgressSession(writer: RecordWriter): void {
  const session = buildSession({ id: 'in-progress', status: 'in_progress' });
  const trial = buildMeasuredTrial({ fev1L: 2.8, fvcL: 3.5 });
  writer.saveRecord('session', session);
  writer.saveRecord('trial', { ...trial, sessionId: session.id, index: 1, accepted: null });
}

/** Stores every record type, every session type and a deletion. Nothing is synced. */
export function storeOfflineRecords(writer: RecordWriter): void {
  const { bdTest, ...accountRecords } = buildAccountRecords();
  const slowTrials = [buildSlowTrial()];
  storeAccountRecords(writer, accountRecords);
  storeBdTest(writer, { preTrials: buildEqualTrials(), postTrials: buildEqualTrials() });
  storeSessionDetails(writer, buildSlowDetails({ session: { id: 'slow' }, trials: slowTrials }));
  storeSessionDetails(writer, buildPeakFlowDetails({ session: { id: 'peak' } }));
  storeSessionDetails(writer, buildOximetryDetails({ session: { id: 'oximetry' } }));
  storeInProgressSession(writer);
  writer.saveRecord('patient', buildPatient({ id: 'deleted-patient' }));
  writer.deleteRecord('patient', 'deleted-patient');
}
