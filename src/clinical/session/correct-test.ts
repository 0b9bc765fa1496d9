import { diffTests, filterDiff } from '@/src/clinical/session/diff-tests';
import { reviseTest, type Revision } from '@/src/clinical/session/revise-test';
import { MAX_CORRECTION_COUNT, type Correction } from '@/src/records/correction';
import { patientDetailsSchema } from '@/src/records/patient';
import type { TestDetails } from '@/src/records/test-details';

export type CorrectionRequest = Revision & Pick<Correction, 'kind'> & { reason?: string };

/** The reason of a details correction can describe the patient; that of a review describes trials. */
export function removePatientDetails(correction: Correction): Correction {
  return {
    ...correction,
    ...filterDiff(correction, (field) => !(field in patientDetailsSchema.shape)),
    reason: correction.kind === 'review' ? correction.reason : null,
  };
}

/** A move removes the former patient's details from the whole history. */
function appendCorrection(history: Correction[], correction: Correction): Correction[] {
  const corrections = [...history, correction].slice(-MAX_CORRECTION_COUNT);
  return correction.kind === 'move' ? corrections.map(removePatientDetails) : corrections;
}

/**
 * Revises test, and appends one history entry to each ended session. The entries of a pair share
 * correctedAt.
 */
export function correctTest(
  test: TestDetails,
  { kind, reason, ...revision }: CorrectionRequest,
  correctedAt: string,
): TestDetails {
  const revised = reviseTest(test, revision);
  const diffs = diffTests(test, revised);
  const sessions = revised.sessions.map(({ session, trials, results }, sessionIndex) => {
    const { before, after } = diffs[sessionIndex];
    const correction = { correctedAt, kind, reason: reason ?? null, before, after };
    const corrections =
      session.status === 'in_progress'
        ? session.corrections
        : appendCorrection(session.corrections, correction);
    return { session: { ...session, corrections, updatedAt: correctedAt }, trials, results };
  });
  return { bdTest: revised.bdTest, sessions };
}
