import { useState } from 'react';

import { useDevice } from '@/src/modules/devices/use-device';
import { type FlowTrial, hasFault } from '@/src/modules/spirometry/flow-trial';
import { createTrialRecorder } from '@/src/modules/spirometry/live/trial-recorder';
import type {
  ActiveRecording,
  DiscardReason,
  TrialOutcome,
} from '@/src/modules/spirometry/live/use-flow-stream';
import type {
  ManoeuvreDefinition,
  TestState,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { insertTrial } from '@/src/modules/spirometry/trials-repository';
import type { Device } from '@/src/records/device';
import { playHaptic } from '@/src/shared/feedback/haptics';
import { useStore } from '@/src/shared/store/store-context';

type RecordingStatus =
  | { name: 'idle' }
  | { name: 'recording'; recording: ActiveRecording }
  | { name: 'discarded'; reason: DiscardReason }
  | { name: 'unsaved'; trial: FlowTrial; device: Device };

export type TrialRecording = {
  status: RecordingStatus;
  isConnected: boolean;
  /** Does nothing while no spirometer is connected. */
  startTrial: () => void;
  endTrial: (outcome: TrialOutcome) => void;
  retrySave: () => void;
};

/** Takes a trial from its start to the database. A trial whose write fails stays in status. */
export function useTrialRecording(
  definition: ManoeuvreDefinition,
  { session, trials }: TestState,
): TrialRecording {
  const store = useStore();
  const { connection } = useDevice('spirometer');
  const [status, setStatus] = useState<RecordingStatus>({ name: 'idle' });

  function startTrial(): void {
    if (!connection) return;
    const recorder = createTrialRecorder(definition.createCoach());
    setStatus({
      name: 'recording',
      recording: { manoeuvre: definition.kind, connection, recorder },
    });
  }

  function buildTrial(flowSamples: readonly number[]): FlowTrial | null {
    const analysis = definition.analyzeTrial(flowSamples, session.demographics.ageYears);
    if (!analysis) return null;
    return {
      ...analysis,
      id: store.createId(),
      ownerId: session.ownerId,
      sessionId: session.id,
      index: trials.length + 1,
      recordedAt: new Date().toISOString(),
      accepted: null,
      isRepeated: false,
    };
  }

  function saveTrial(trial: FlowTrial, device: Device): void {
    const { failure } = store.tryTransaction((writer) => insertTrial(writer, trial, device));
    setStatus(failure ? { name: 'unsaved', trial, device } : { name: 'idle' });
  }

  function discardTrial(reason: DiscardReason): void {
    playHaptic('error');
    setStatus({ name: 'discarded', reason });
  }

  function finishTrial({ recorder, connection: { device } }: ActiveRecording): void {
    const trial = buildTrial(recorder.getState().flowSamples);
    if (!trial) return discardTrial('no_blow');
    playHaptic(hasFault(trial) ? 'warning' : 'success');
    saveTrial(trial, device);
  }

  function endTrial(outcome: TrialOutcome): void {
    if (status.name !== 'recording') return;
    if (outcome === 'finished') finishTrial(status.recording);
    else if (outcome === 'cancelled') setStatus({ name: 'idle' });
    else discardTrial(outcome);
  }

  function retrySave(): void {
    if (status.name === 'unsaved') saveTrial(status.trial, status.device);
  }

  return { status, isConnected: connection !== null, startTrial, endTrial, retrySave };
}
