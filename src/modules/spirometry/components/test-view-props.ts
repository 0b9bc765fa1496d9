import type {
  ManoeuvreDefinition,
  TestState,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import type { TrialRecording } from '@/src/modules/spirometry/use-trial-recording';

export const LIVE_DISPLAYS = ['curves', 'dandelion'] as const;

export type LiveDisplay = (typeof LIVE_DISPLAYS)[number];

/** The props that ActiveTest passes to each of its views. */
export type TestViewProps = {
  definition: ManoeuvreDefinition;
  state: TestState;
  identityLine: string;
  trialRecording: TrialRecording;
  display: LiveDisplay;
  onDisplayChange: (display: LiveDisplay) => void;
};
