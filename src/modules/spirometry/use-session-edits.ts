import type { RecordWriter } from '@/src/lib/database/record-writer';
import { saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import type { TrialDecision } from '@/src/modules/spirometry/flow-trial';
import { completeSession } from '@/src/modules/spirometry/session-ending';
import { saveTrialAssessment, saveTrialDecision } from '@/src/modules/spirometry/trials-repository';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { Session } from '@/src/records/session';
import { useStore } from '@/src/shared/store/store-context';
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
  const store = useStore();
  const { runWrite, writeError } = useLocalWrite();

  function saveEdit(operation: (writer: RecordWriter) => void, onSaved?: () => void): void {
    runWrite(() => {
      store.runTransaction(operation);
      onSaved?.();
    });
  }

  return {
    decideTrial: (trialId, decision, onSaved) =>
      saveEdit((writer) => saveTrialDecision(writer, trialId, decision), onSaved),
    reassessTrial: (trial) => saveEdit((writer) => saveTrialAssessment(writer, trial.id, trial)),
    setPlateauWaived: (isPlateauWaived) =>
      saveEdit((writer) => saveSessionChanges(writer, session.id, { isPlateauWaived })),
    finishSession: () => saveEdit((writer) => completeSession(writer, session), onFinished),
    writeError,
  };
}
