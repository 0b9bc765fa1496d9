import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';

import { recalculateSession, type TrialReview } from '@/src/clinical/session/revise-test';
import type { FlowTrial } from '@/src/modules/spirometry/flow-trial';
import type { SessionDetails } from '@/src/records/session-details';
import type { TestDetails } from '@/src/records/test-details';

type DraftSession = Omit<SessionDetails, 'results'>;

type ReviewDraft = {
  sessions: DraftSession[];
  /** Only the sessions that differ from the stored ones. */
  reviews: TrialReview[];
  replaceTrial: (trial: FlowTrial) => void;
  setAccepted: (trial: FlowTrial, accepted: boolean) => void;
  setPlateauWaived: (sessionId: string, isPlateauWaived: boolean) => void;
};

/** Unsaved edits over the stored test, so a change from another phone to another trial is kept. */
export function useReviewDraft(test: TestDetails): ReviewDraft {
  const [editedTrials, setEditedTrials] = useState<Record<string, FlowTrial>>({});
  const [editedWaivers, setEditedWaivers] = useState<Record<string, boolean>>({});
  const storedSessions = useMemo(
    () =>
      test.sessions
        .filter(({ session }) => session.status !== 'in_progress')
        .map((details) => ({
          session: details.session,
          trials: recalculateSession(details).trials,
        })),
    [test],
  );
  const sessions = useMemo(
    () =>
      storedSessions.map(({ session, trials }) => ({
        session: {
          ...session,
          isPlateauWaived: editedWaivers[session.id] ?? session.isPlateauWaived,
        },
        trials: trials.map((trial) => editedTrials[trial.id] ?? trial),
      })),
    [storedSessions, editedTrials, editedWaivers],
  );

  function replaceTrial(trial: FlowTrial): void {
    setEditedTrials({ ...editedTrials, [trial.id]: trial });
  }

  /** A repeated trial that is accepted and excluded again is still a repeated one. */
  function setAccepted(trial: FlowTrial, accepted: boolean): void {
    const wasRepeated = storedSessions
      .flatMap(({ trials }) => trials)
      .some((stored) => stored.id === trial.id && 'isRepeated' in stored && stored.isRepeated);
    replaceTrial({ ...trial, accepted, isRepeated: wasRepeated && !accepted });
  }

  return {
    sessions,
    reviews: sessions
      .filter((draft, index) => !isEqual(draft, storedSessions[index]))
      .map(({ session: { id, isPlateauWaived }, trials }) => ({
        sessionId: id,
        isPlateauWaived,
        trials,
      })),
    replaceTrial,
    setAccepted,
    setPlateauWaived: (sessionId, isPlateauWaived) =>
      setEditedWaivers({ ...editedWaivers, [sessionId]: isPlateauWaived }),
  };
}
