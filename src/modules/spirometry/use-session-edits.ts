import { saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import type { TrialDecision } from '@/src/modules/spirometry/flow-trial';
import { completeSession } from '@/src/modules/spirometry/session-ending';
import { saveTrialAssessment, saveTrialDecision } from '@/src/modules/spirometry/trials-repository';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { Session } from '@/src/records/session';
import { useLocalWrite } from '@/src/shared/store/use-local-write';

export type SessionEdits = {
  decideTrial: (trialId: string, decision: TrialDecision, onSaved?: () => void) => void;
  reassessTrial: (trial: ForcedTrial) => void;
  setPlateauWaived: (isPlateauWaived: boolean) => void;
  finishSession: () => void;
  writeError: string | undefined;
};

/** The clinician's decisions. Each is stored at once. */
export function useSessionEdits(session: Session, onFinished: () => void): SessionEdits {
  const { commitWrite, writeError } = useLocalWrite();

  return {
    decideTrial: (trialId, decision, onSaved) =>
      commitWrite((writer) => saveTrialDecision(writer, trialId, decision), onSaved),
    reassessTrial: (trial) => commitWrite((writer) => saveTrialAssessment(writer, trial.id, trial)),
    setPlateauWaived: (isPlateauWaived) =>
      commitWrite((writer) => saveSessionChanges(writer, session.id, { isPlateauWaived })),
    finishSession: () => commitWrite((writer) => completeSession(writer, session), onFinished),
    writeError,
  };
}
