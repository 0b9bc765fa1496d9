import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { BetweenTrialsView } from '@/src/modules/spirometry/components/BetweenTrialsView';
import { LeaveTestDialog } from '@/src/modules/spirometry/components/LeaveTestDialog';
import { LiveTrialView } from '@/src/modules/spirometry/components/LiveTrialView';
import { selectManoeuvre } from '@/src/modules/spirometry/manoeuvres/select-manoeuvre';
import { useTestState } from '@/src/modules/spirometry/use-test-state';
import { useTrialRecording } from '@/src/modules/spirometry/use-trial-recording';
import type { Session } from '@/src/records/session';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

type ActiveTestProps = { session: Session; identityLine: string };

export function ActiveTest({ session, identityLine }: ActiveTestProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const navigation = useNavigation<RootNavigation>();
  const guard = useDiscardGuard(true);
  const definition = selectManoeuvre(session.type);
  const state = useTestState(session, definition.kind);
  const trialRecording = useTrialRecording(definition, state);
  const { status, endTrial } = trialRecording;
  const viewProps = { definition, state, identityLine };

  function openNextScreen(): void {
    guard.allowLeave();
    if (session.bdPairId) navigation.replace('BronchodilatorTest', { bdTestId: session.bdPairId });
    else navigation.replace('SpirometryResult', { sessionId: session.id });
  }

  return (
    <>
      {status.name === 'recording' ? (
        <LiveTrialView {...viewProps} recording={status.recording} onEnd={endTrial} />
      ) : (
        <BetweenTrialsView
          {...viewProps}
          trialRecording={trialRecording}
          onFinished={openNextScreen}
        />
      )}
      <LeaveTestDialog
        guard={guard}
        state={state}
        hasUnsavedTrial={status.name === 'recording' || status.name === 'unsaved'}
      />
    </>
  );
}
