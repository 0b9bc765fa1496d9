import type { FlowTrial, TrialDecision } from '@/src/modules/spirometry/flow-trial';
import type {
  SessionProgress,
  TestState,
  TrialQuality,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';

export const REVIEW_ACTIONS = {
  acceptAndContinue: { decision: 'accept', nextStep: 'startTrial' },
  acceptAndFinish: { decision: 'accept', nextStep: 'finishTest' },
  accept: { decision: 'accept', nextStep: null },
  repeat: { decision: 'repeat', nextStep: 'startTrial' },
  reject: { decision: 'reject', nextStep: null },
} as const satisfies Record<string, { decision: TrialDecision; nextStep: string | null }>;

export type ReviewAction = keyof typeof REVIEW_ACTIONS;

/** Returns state as it would be once shownTrial is accepted, if that trial is undecided. */
export function previewAcceptance(state: TestState, shownTrial: FlowTrial | undefined): TestState {
  if (shownTrial?.accepted !== null) return state;
  const earlierTrials = state.trials.filter(({ id }) => id !== shownTrial.id);
  return { ...state, trials: [...earlierTrials, { ...shownTrial, accepted: true }] };
}

export function canAddTrial({ session, trials }: TestState): boolean {
  return session.status === 'in_progress' && trials.length < MAX_TRIAL_COUNT;
}

export function shouldFinishTest(progress: SessionProgress, trialCount: number): boolean {
  return (
    progress.isComplete || progress.safetyWarning !== undefined || trialCount >= progress.trialLimit
  );
}

/** The actions for an undecided trial, the advised one first. progress counts it as accepted. */
export function listReviewActions(
  trialIndex: number,
  quality: TrialQuality,
  progress: SessionProgress,
): ReviewAction[] {
  const repeatActions: ReviewAction[] = trialIndex < MAX_TRIAL_COUNT ? ['repeat'] : [];
  const shouldFinish = shouldFinishTest(progress, trialIndex);
  if (quality === 'unusable') {
    return shouldFinish ? ['reject', 'accept', ...repeatActions] : ['repeat', 'accept', 'reject'];
  }
  return [
    shouldFinish ? 'acceptAndFinish' : 'acceptAndContinue',
    'accept',
    ...repeatActions,
    'reject',
  ];
}
