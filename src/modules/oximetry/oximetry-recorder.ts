import { hasStableSignal, START_SIGNAL_DURATION_S } from '@/src/clinical/oximetry/signal-quality';
import type {
  OximeterConnection,
  OximeterReading,
  Unsubscribe,
} from '@/src/lib/bluetooth/device-link';
import type { LocalStore } from '@/src/lib/database/local-store';
import { createObservableState } from '@/src/lib/observable-state';
import {
  closeRecording,
  type PartialReason,
  saveRecording,
} from '@/src/modules/oximetry/recordings-repository';
import { startSampleStream } from '@/src/modules/oximetry/sample-stream';
import type { OximetryContext, OximetrySample } from '@/src/records/oximetry';
import type { TestLocation } from '@/src/records/session';

export type RecordingPlan = { patientId: string; location: TestLocation; context: OximetryContext };

export type RecorderState = {
  status: 'waiting' | 'recording' | 'ended';
  /** Null when there is no current reading. */
  liveReading: OximeterReading | null;
  /** One per second since the countdown started. */
  samples: OximetrySample[];
  hasWriteFailed: boolean;
};

/** Runs one recording. It writes synchronously, so nothing waits for a render in the background. */
export class OximetryRecorder {
  readonly sessionId: string;
  readonly state = createObservableState<RecorderState>({
    status: 'waiting',
    liveReading: null,
    samples: [],
    hasWriteFailed: false,
  });

  private readonly trialId: string;
  private leadInSamples: OximetrySample[] = [];
  private deviceSerial: string | null = null;
  private startedAt = new Date().toISOString();
  private partialReason: PartialReason | null = null;

  constructor(
    private readonly store: LocalStore,
    private readonly plan: RecordingPlan,
  ) {
    this.sessionId = store.createId();
    this.trialId = store.createId();
  }

  /** Detaching during the countdown ends the recording as interrupted. */
  attachOximeter(connection: OximeterConnection): Unsubscribe {
    this.deviceSerial = connection.device.serial;
    this.leadInSamples = [];
    const stopStream = startSampleStream(connection, {
      onSamples: (samples) => this.handleSamples(samples),
      onLiveReading: (reading) => this.setLiveReading(reading),
      onDisconnect: () => this.handleStreamEnd('disconnected'),
    });
    return () => {
      stopStream();
      this.handleStreamEnd('interrupted');
    };
  }

  startCountdown(): void {
    if (this.state.getState().status !== 'waiting') return;
    this.startedAt = new Date().toISOString();
    this.state.updateState({ status: 'recording' });
  }

  /** Nothing is stored before the first sample. */
  stopRecording(reason: PartialReason): void {
    const { status, samples } = this.state.getState();
    if (status === 'ended') return;
    this.partialReason = reason;
    this.commitState('ended', samples);
  }

  retryWrite(): void {
    const { status, samples, hasWriteFailed } = this.state.getState();
    if (hasWriteFailed) this.commitState(status, samples);
  }

  private handleSamples(newSamples: OximetrySample[]): void {
    const { status, samples } = this.state.getState();
    if (status === 'waiting') {
      this.leadInSamples = [...this.leadInSamples, ...newSamples].slice(-START_SIGNAL_DURATION_S);
      if (hasStableSignal(this.leadInSamples)) this.startCountdown();
    } else if (status === 'recording') {
      const { plannedDurationS } = this.plan.context;
      const allSamples = [...samples, ...newSamples].slice(0, plannedDurationS);
      this.commitState(allSamples.length === plannedDurationS ? 'ended' : 'recording', allSamples);
    }
  }

  private handleStreamEnd(reason: PartialReason): void {
    this.setLiveReading(null);
    if (this.state.getState().status === 'recording') this.stopRecording(reason);
  }

  private setLiveReading(liveReading: OximeterReading | null): void {
    if (liveReading !== this.state.getState().liveReading) this.state.updateState({ liveReading });
  }

  /** Each write holds every sample, so one that succeeds makes up for all that failed. */
  private commitState(status: RecorderState['status'], samples: OximetrySample[]): void {
    let hasWriteFailed = false;
    try {
      if (samples.length > 0) this.writeRecording(status, samples);
    } catch {
      hasWriteFailed = true;
    }
    this.state.updateState({ status, samples, hasWriteFailed });
  }

  private writeRecording(status: RecorderState['status'], samples: OximetrySample[]): void {
    const { sessionId: id, trialId, deviceSerial, startedAt } = this;
    const { patientId, location, context: oximetryContext } = this.plan;
    const session = { id, patientId, location, deviceSerial, startedAt, oximetryContext };
    this.store.runTransaction((writer) => {
      saveRecording(writer, { session, trialId, samples });
      if (status === 'ended') closeRecording(writer, id, this.partialReason);
    });
  }
}
