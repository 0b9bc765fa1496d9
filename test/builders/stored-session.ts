import type { RecordWriter } from '@/src/lib/database/record-writer';
import type { SessionDetails } from '@/src/records/session-details';

/** Stores an ended session as if it had been recorded on this phone. */
export function storeSessionDetails(
  writer: RecordWriter,
  { session, trials, results }: SessionDetails,
): void {
  writer.saveRecord('session', session);
  trials.forEach((trial) => writer.saveRecord('trial', trial));
  writer.saveRecord('sessionResults', { id: session.id, results });
}
