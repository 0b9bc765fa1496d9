import isEqual from 'fast-deep-equal';

import { correctTest, type CorrectionRequest } from '@/src/clinical/session/correct-test';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { getTestDetails } from '@/src/modules/sessions/session-pairs';
import { refreshPriorDoses } from '@/src/modules/sessions/sessions-repository';
import type { SessionDetails } from '@/src/records/session-details';

function saveCorrectedSession(
  writer: RecordWriter,
  { session, trials, results }: SessionDetails,
  original: SessionDetails,
): void {
  writer.saveRecord('session', session);
  trials.forEach((trial, offset) => {
    if (!isEqual(trial, original.trials[offset])) writer.saveRecord('trial', trial);
  });
  if (session.status !== 'in_progress') {
    writer.saveRecord('sessionResults', { id: session.id, results });
  }
}

/** Recalculates the test of sessionId and extends its history. A pair is corrected whole. */
export function saveCorrection(
  writer: RecordWriter,
  sessionId: string,
  request: CorrectionRequest,
): void {
  const original = getTestDetails(writer.database, sessionId);
  const { bdTest, sessions } = correctTest(original, request, new Date().toISOString());
  sessions.forEach((details, sessionIndex) =>
    saveCorrectedSession(writer, details, original.sessions[sessionIndex]),
  );
  if (bdTest) writer.saveRecord('bdTest', bdTest);

  const { patientId, startedAt } = original.sessions[0].session;
  if (request.dose || request.patientId) refreshPriorDoses(writer, patientId, startedAt);
  if (request.patientId) refreshPriorDoses(writer, request.patientId, startedAt);
}
