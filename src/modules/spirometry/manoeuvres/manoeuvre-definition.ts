import type { Coach } from '@/src/clinical/signal/coach';
import type { BlowCoachOptions } from '@/src/clinical/signal/coach-until-blow';
import type { FlowTrial, FlowTrialAnalysis } from '@/src/modules/spirometry/flow-trial';
import type { LivePlot } from '@/src/modules/spirometry/live/live-plots';
import type { LiveReadout } from '@/src/modules/spirometry/live/live-readouts';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { Grade, Session } from '@/src/records/session';
import type { Chart } from '@/src/shared/charts/chart';
import type { PhraseKey } from '@/src/shared/feedback/patient-language';
import type { Units } from '@/src/shared/format/units';
import type { TableModel, TileModel } from '@/src/shared/presentation/display-models';
import type { Tone } from '@/src/shared/theme/tokens';

export type TestState<Trial = FlowTrial> = {
  session: Session;
  trials: Trial[];
  /** The best pre-bronchodilator trial, in a post-bronchodilator session. */
  baselineTrial: ForcedTrial | null;
  /** The FVC of the patient's latest completed test. */
  lastFvcL: number | null;
  units: Units;
};

/** A faulty trial has a value that can be reported, and an unusable one has none. */
export type TrialQuality = 'acceptable' | 'faulty' | 'unusable';

export type FaultMessage = {
  tone: Tone;
  title: string;
  /** What to tell the patient. explanation replaces it when no further trial is possible. */
  advice: PhraseKey;
  explanation: string;
  badges?: string[];
};

export type ReviewMessage = FaultMessage | { tone: Tone; title: string };

export type ReviewChart = {
  label: string;
  /** Shown first, in place of the first chart. */
  isPreferred?: boolean;
  buildChart: (width: number) => Chart;
};

export type TrialReviewModel = {
  messages: ReviewMessage[];
  charts: ReviewChart[];
  tiles: TileModel[];
  table?: TableModel;
};

export type SessionProgress = {
  title: string;
  /** The acceptable trials as a fraction of the required number. */
  fraction: number;
  /** Sentences on what the accepted trials have reached, and on what another one must achieve. */
  findings: string[];
  requests: string[];
  /** The accepted trials meet the standard. */
  isComplete: boolean;
  trialLimit: number;
  grade?: Grade;
  /** Why another trial could harm the patient. */
  safetyWarning?: string;
  isPlateauWaiverOffered?: boolean;
};

/** Everything that differs between the forced, slow and peak flow tests. */
export type ManoeuvreDefinition<Trial extends FlowTrial = FlowTrial> = {
  kind: Trial['kind'];
  hasPlateauMeter: boolean;
  hasIncentive: boolean;
  readouts: LiveReadout[];
  createCoach(options: BlowCoachOptions): Coach;
  /** Returns null when flowSamples hold no manoeuvre. */
  analyzeTrial(flowSamples: readonly number[], ageYears: number): FlowTrialAnalysis | null;
  createLivePlots(state: TestState<Trial>): LivePlot[];
  assessQuality(trial: Trial, sessionTrials: readonly Trial[]): TrialQuality;
  /** While trial is undecided, its copy in state.trials is accepted, to preview that decision. */
  reviewTrial(trial: Trial, state: TestState<Trial>): TrialReviewModel;
  assessProgress(state: TestState<Trial>): SessionProgress;
};
