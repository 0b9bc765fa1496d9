import { hasStableSignal, START_SIGNAL_DURATION_S } from '@/src/clinical/oximetry/signal-quality';
import type {
  OximeterConnection,
  OximeterReading,
  Unsubscribe,
} from '@/src/lib/bluetooth/device-link';
import type { LocalStore, WriteFailure } from '@/src/lib/database/local-store';
import { createObservableState, type WritableState } from '@/src/lib/observable-state';
import {
  appendSample,
  endExercise,
  endRecordingEarly,
  type RecordingProgress,
  startExercise,
} from '@/src/modules/oximetry/recording-progress';
import { saveRecording } from '@/src/modules/oximetry/recordings-repository';
import { startSampleStream } from '@/src/modules/oximetry/sample-stream';
import { closeSession } from '@/src/modules/sessions/sessions-repository';
import type {
  ExerciseEndReason,
  OximetryContext,
  OximetrySample,
  PartialReason,
} from '@/src/records/oximetry';
import type { TestLocation } from '@/src/records/session';

export type RecordingPlan = { patientId: string; location: TestLocation; context: OximetryContext };

export type RecorderState = RecordingProgress & {
  /** Null when there is no current reading. It is updated in every status. */
  liveReading: OximeterReading | null;
  writeFailure: WriteFailure | null;
};

/** Runs one recording. It writes synchronously, so nothing waits for a render in the background. */
export class OximetryRecorder {
  readonly sessionId: string;
  readonly state: WritableState<RecorderState>;

  private readonly trialId: string;
  private leadInSamples: OximetrySample[] = [];
  private deviceSerial: string | null = null;
  private startedAt: string | undefined;

  constructor(
    private readonly store: LocalStore,
    private readonly plan: RecordingPlan,
  ) {
    this.sessionId = store.createId();
    this.trialId = store.createId();
    this.state = createObservableState<RecorderState>({
      status: 'waiting',
      context: plan.context,
      samples: [],
      liveReading: null,
      writeFailure: null,
    });
  }

  /** Detaching after the countdown has started ends the recording as interrupted. */
  attachOximeter(connection: OximeterConnection): Unsubscribe {
    // An oximeter without the Device Information service often has its serial in its name.
    const { serial, name } = connection.device;
    if (this.hasStatus('waiting')) this.deviceSerial = serial ?? name;
    this.leadInSamples = [];
    const stopStream = startSampleStream(connection, {
      onSamples: (samples, liveReading) => this.handleSamples(samples, liveReading),
      onDisconnect: () => this.handleStreamEnd('disconnected'),
    });
    return () => {
      stopStream();
      this.handleStreamEnd('interrupted');
    };
  }

  startCountdown(): void {
    if (this.hasStatus('waiting')) this.state.updateState({ status: 'recording' });
  }

  confirmExercise(): void {
    if (this.hasStatus('confirming')) this.commitProgress(startExercise(this.state.getState()));
  }

  endExercise(): void {
    this.commitProgress(endExercise(this.state.getState()));
  }

  setExerciseEndReason(endReason: ExerciseEndReason): void {
    const { status, context, samples } = this.state.getState();
    const exercise = context.exercise && { ...context.exercise, endReason };
    this.commitProgress({ status, context: { ...context, exercise }, samples });
  }

  stopRecording(reason: PartialReason): void {
    if (this.hasStatus('ended')) return;
    this.commitProgress(endRecordingEarly(this.state.getState(), reason));
  }

  retryWrite(): void {
    this.commitProgress(this.state.getState());
  }

  private hasStatus(status: RecorderState['status']): boolean {
    return this.state.getState().status === status;
  }

  private handleSamples(samples: OximetrySample[], liveReading: OximeterReading | null): void {
    this.state.updateState({ liveReading });
    if (this.hasStatus('waiting')) {
      this.leadInSamples = [...this.leadInSamples, ...samples].slice(-START_SIGNAL_DURATION_S);
      if (hasStableSignal(this.leadInSamples)) this.startCountdown();
    } else if (this.hasStatus('recording')) {
      this.commitProgress(samples.reduce(appendSample, this.state.getState()));
    }
  }

  private handleStreamEnd(reason: PartialReason): void {
    this.state.updateState({ liveReading: null });
    if (!this.hasStatus('waiting')) this.stopRecording(reason);
  }

  /** Nothing is stored before the first sample. */
  private commitProgress({ status, context, samples }: RecordingProgress): void {
    const progress = { status, context, samples };
    const writeFailure = samples.length > 0 ? this.writeRecording(progress) : null;
    this.state.updateState({ ...progress, writeFailure });
  }

  /** Each write holds the whole recording, so a successful write supersedes every failed one. */
  private writeRecording({ status, context, samples }: RecordingProgress): WriteFailure | null {
    this.startedAt ??= new Date().toISOString();
    const { sessionId: id, trialId, deviceSerial, startedAt } = this;
    const { patientId, location } = this.plan;
    const session = { id, patientId, location, deviceSerial, startedAt };
    return this.store.tryTransaction((writer) => {
      saveRecording(writer, { session, trialId, context, samples });
      if (status === 'ended') closeSession(writer, id, 'completed');
    }).failure;
  }
}
