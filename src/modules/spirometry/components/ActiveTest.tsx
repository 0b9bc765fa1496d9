import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';

import { FailedCheckDialog } from '@/src/modules/calibration/components/FailedCheckDialog';
import { listTrials } from '@/src/modules/sessions/sessions-repository';
import { BetweenTrialsView } from '@/src/modules/spirometry/components/BetweenTrialsView';
import { LeaveTestDialog } from '@/src/modules/spirometry/components/LeaveTestDialog';
import { LiveTrialView } from '@/src/modules/spirometry/components/LiveTrialView';
import { PracticeReviewView } from '@/src/modules/spirometry/components/PracticeReviewView';
import type {
  LiveDisplay,
  TestViewProps,
} from '@/src/modules/spirometry/components/test-view-props';
import type { ManoeuvreDefinition } from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { useTestState } from '@/src/modules/spirometry/use-test-state';
import { useTrialRecording } from '@/src/modules/spirometry/use-trial-recording';
import type { Session } from '@/src/records/session';
import { usePatientLanguage } from '@/src/shared/feedback/patient-language';
import { usePatientVoice } from '@/src/shared/feedback/use-patient-voice';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

const INCENTIVE_AGE_LIMIT_YEARS = 12;

type ActiveTestProps = {
  definition: ManoeuvreDefinition;
  session: Session;
  identityLine: string;
  onFinished: () => void;
};

export function ActiveTest({
  definition,
  session,
  identityLine,
  onFinished,
}: ActiveTestProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // A resumed test opens on a trial review, which has no language field to start the speech engine.
  usePatientVoice(usePatientLanguage());
  const guard = useDiscardGuard(true);
  const state = useTestState(session, useLocalQuery(listTrials, session.id), definition.kind);
  const trialRecording = useTrialRecording(definition, state);
  const isChild = session.demographics.ageYears < INCENTIVE_AGE_LIMIT_YEARS;
  const [display, setDisplay] = useState<LiveDisplay>(
    definition.hasIncentive && isChild ? 'dandelion' : 'curves',
  );
  const { status } = trialRecording;
  const viewProps: TestViewProps = {
    definition,
    state,
    identityLine,
    trialRecording,
    display,
    onDisplayChange: setDisplay,
  };

  function handleFinished(): void {
    guard.allowLeave();
    onFinished();
  }

  function renderView(): ReactElement {
    if (status.name === 'recording')
      return <LiveTrialView {...viewProps} recording={status.recording} />;
    if (status.name === 'practice')
      return <PracticeReviewView {...viewProps} measurement={status.measurement} />;
    return <BetweenTrialsView {...viewProps} onFinished={handleFinished} />;
  }

  return (
    <>
      {renderView()}
      {!guard.isConfirming && <FailedCheckDialog session={session} />}
      {guard.isConfirming && (
        <LeaveTestDialog
          guard={guard}
          state={state}
          hasUnsavedTrial={status.name === 'recording' || status.name === 'unsaved'}
        />
      )}
    </>
  );
}
