import { addHours } from 'date-fns/addHours';

import { DEFAULT_DOSE_PRESET } from '@/src/clinical/bronchodilator/presets';
import type { BdTest } from '@/src/records/bd-test';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';

const BASELINE_VALIDITY_HOURS = 2;

export function getLastTrialTime({ session, trials }: SessionDetails): Date {
  return new Date(trials.at(-1)?.recordedAt ?? session.startedAt);
}

/** Whether a forced session can become the pre session of a bronchodilator test at now. */
export function isUsableBaseline(details: SessionDetails, now: Date): boolean {
  const { type, isSupervised, status } = details.session;
  const isRecent = now <= addHours(getLastTrialTime(details), BASELINE_VALIDITY_HOURS);
  return type === 'forced' && isSupervised && status === 'completed' && isRecent;
}

/**
 * Returns an open test without a dose. Its id derives from pre.id, so two phones cannot give one
 * session two tests.
 */
export function createBdTest(pre: Session): BdTest {
  return {
    ...DEFAULT_DOSE_PRESET,
    id: `${pre.id}-bd`,
    ownerId: pre.ownerId,
    patientId: pre.patientId,
    preId: pre.id,
    postId: null,
    dosedAt: null,
    actualWaitMin: null,
    overrideReason: null,
    verdict: 'incomplete',
    comment: pre.comment,
    startedAt: pre.startedAt,
    closedAt: null,
  };
}
