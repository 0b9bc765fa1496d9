import { useState } from 'react';

import { useDevice } from '@/src/modules/devices/use-device';
import type { FlowTrial } from '@/src/modules/spirometry/flow-trial';
import { createTrialRecorder } from '@/src/modules/spirometry/live/trial-recorder';
import type {
  ActiveRecording,
  DiscardReason,
  TrialOutcome,
} from '@/src/modules/spirometry/live/use-flow-stream';
import { estimateExpectedValues } from '@/src/modules/spirometry/manoeuvres/expected-values';
import type {
  ManoeuvreDefinition,
  TestState,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { closeExpiredSessions, isSessionExpired } from '@/src/modules/spirometry/session-expiry';
import { insertTrial } from '@/src/modules/spirometry/trials-repository';
import type { Device } from '@/src/records/device';
import { playHaptic } from '@/src/shared/feedback/haptics';
import { useStore } from '@/src/shared/store/store-context';

/** A measured recording that is not in the database. */
export type Measurement = { trial: FlowTrial; device: Device; isPractice: boolean };

type RecordingStatus =
  | { name: 'idle' }
  | { name: 'recording'; recording: ActiveRecording }
  /** measurement is of a recording in which the coach recognised no manoeuvre. */
  | { name: 'discarded'; reason: DiscardReason; measurement: Measurement | null }
  | { name: 'practice' | 'unsaved'; measurement: Measurement };

export type TrialRecording = {
  status: RecordingStatus;
  isConnected: boolean;
  /** Neither does anything while no spirometer is connected. */
  startTrial: () => void;
  startPractice: () => void;
  endTrial: (outcome: TrialOutcome) => void;
  /** Stores measurement, or shows it for review when it is a practice blow. */
  submitMeasurement: (measurement: Measurement) => void;
  discardPractice: () => void;
};

/** Takes a trial from its start to the database. A trial whose write fails stays in status. */
export function useTrialRecording(
  definition: ManoeuvreDefinition,
  state: TestState,
): TrialRecording {
  const { session, trials } = state;
  const store = useStore();
  const { connection } = useDevice('spirometer');
  const [status, setStatus] = useState<RecordingStatus>({ name: 'idle' });

  function startRecording(isPractice: boolean): void {
    const now = new Date();
    if (isSessionExpired(session, trials.at(-1)?.recordedAt, now))
      return closeExpiredSessions(store, now);
    if (!connection) return setStatus({ name: 'idle' });
    const coach = definition.createCoach({
      expectedFvcL: estimateExpectedValues(state).expectedVolumeL,
    });
    const recorder = createTrialRecorder(coach);
    setStatus({
      name: 'recording',
      recording: { manoeuvre: definition.kind, connection, recorder, isPractice },
    });
  }

  function measureRecording({
    recorder,
    connection: { device },
    isPractice,
  }: ActiveRecording): Measurement | null {
    const { flowSamples } = recorder.getState();
    const analysis = definition.analyzeTrial(flowSamples, session.demographics.ageYears);
    if (!analysis) return null;
    const trial = {
      ...analysis,
      id: store.createId(),
      ownerId: session.ownerId,
      sessionId: session.id,
      index: trials.length + 1,
      recordedAt: new Date().toISOString(),
      accepted: null,
      isRepeated: false,
    };
    return { trial, device, isPractice };
  }

  function submitMeasurement(measurement: Measurement): void {
    const { trial, device, isPractice } = measurement;
    if (isPractice) return setStatus({ name: 'practice', measurement });
    const { failure } = store.tryTransaction((writer) => insertTrial(writer, trial, device));
    setStatus(failure ? { name: 'unsaved', measurement } : { name: 'idle' });
  }

  function discardTrial(reason: DiscardReason, measurement: Measurement | null = null): void {
    playHaptic('error');
    setStatus({ name: 'discarded', reason, measurement });
  }

  function finishTrial(recording: ActiveRecording): void {
    const measurement = measureRecording(recording);
    const { hasManoeuvre } = recording.recorder.getState();
    if (!measurement || !hasManoeuvre) return discardTrial('no_blow', measurement);
    const quality = definition.assessQuality(measurement.trial, trials);
    playHaptic(quality === 'acceptable' ? 'success' : 'warning');
    submitMeasurement(measurement);
  }

  function endTrial(outcome: TrialOutcome): void {
    if (status.name !== 'recording') return;
    if (outcome === 'finished') finishTrial(status.recording);
    else if (outcome === 'cancelled') setStatus({ name: 'idle' });
    else discardTrial(outcome);
  }

  return {
    status,
    isConnected: connection !== null,
    startTrial: () => startRecording(false),
    startPractice: () => startRecording(true),
    endTrial,
    submitMeasurement,
    discardPractice: () => setStatus({ name: 'idle' }),
  };
}
