import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceStatusRow } from '@/src/modules/devices/components/DeviceStatusRow';
import { LowBatteryBanner } from '@/src/modules/devices/components/LowBatteryBanner';
import { DiscardBanner } from '@/src/modules/spirometry/components/DiscardBanner';
import { EndTestDialog } from '@/src/modules/spirometry/components/EndTestDialog';
import { FindingControls } from '@/src/modules/spirometry/components/FindingControls';
import { ProgressCard } from '@/src/modules/spirometry/components/ProgressCard';
import { ReadyButtons } from '@/src/modules/spirometry/components/ReadyButtons';
import { ReviewButtons } from '@/src/modules/spirometry/components/ReviewButtons';
import type { TestViewProps } from '@/src/modules/spirometry/components/test-view-props';
import { TrialPreparation } from '@/src/modules/spirometry/components/TrialPreparation';
import { TrialReview } from '@/src/modules/spirometry/components/TrialReview';
import { TrialStepper } from '@/src/modules/spirometry/components/TrialStepper';
import {
  previewAcceptance,
  REVIEW_ACTIONS,
  type ReviewAction,
} from '@/src/modules/spirometry/review-actions';
import { useSessionEdits } from '@/src/modules/spirometry/use-session-edits';
import { getTestTitle, SEPARATOR } from '@/src/shared/presentation/labels';
import { formatDecision } from '@/src/shared/presentation/spirometry/trial-messages';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

type BetweenTrialsViewProps = TestViewProps & { onFinished: () => void };

/** Reviews an undecided or reopened trial. Without one, it prepares the next trial. */
export function BetweenTrialsView({
  onFinished,
  ...viewProps
}: BetweenTrialsViewProps): ReactElement {
  const { definition, state, identityLine, trialRecording } = viewProps;
  const { t } = useTranslation('spirometry');
  const { session, trials } = state;
  const { status, startTrial, submitMeasurement } = trialRecording;
  const edits = useSessionEdits(session, onFinished);
  const [reopenedTrialId, setReopenedTrialId] = useState<string | null>(null);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  const isUnsaved = status.name === 'unsaved';
  const shownTrial = isUnsaved
    ? status.measurement.trial
    : (trials.find(({ id }) => id === reopenedTrialId) ??
      trials.find(({ accepted }) => accepted === null));
  const discardedMeasurement = status.name === 'discarded' ? status.measurement : null;
  const shownState = useMemo(() => previewAcceptance(state, shownTrial), [state, shownTrial]);
  const progress = definition.assessProgress(shownState);
  const { trialLimit, safetyWarning } = progress;

  function requestFinish(): void {
    if (progress.isComplete) edits.finishSession();
    else setIsConfirmingEnd(true);
  }

  function applyAction(trialId: string, action: ReviewAction): void {
    const { decision, nextStep } = REVIEW_ACTIONS[action];
    edits.decideTrial(trialId, decision, () => {
      setReopenedTrialId(null);
      if (nextStep === 'startTrial') startTrial();
      if (nextStep === 'finishTest') requestFinish();
    });
  }

  function getTitle(): string {
    if (!shownTrial) return getTestTitle(session);
    const title = t('trialTitle', { index: shownTrial.index, trialLimit });
    return shownTrial.accepted === null ? title : title + SEPARATOR + formatDecision(shownTrial);
  }

  function renderButtons(): ReactElement {
    if (isUnsaved) {
      return (
        <Banner
          tone="danger"
          message={t('review.notSaved')}
          action={{
            label: t('review.retry'),
            onPress: () => submitMeasurement(status.measurement),
          }}
        />
      );
    }
    if (!shownTrial) {
      return (
        <ReadyButtons
          progress={progress}
          trialCount={trials.length}
          trialRecording={trialRecording}
          onFinish={requestFinish}
        />
      );
    }
    return (
      <ReviewButtons
        trial={shownTrial}
        quality={definition.assessQuality(shownTrial, trials)}
        progress={progress}
        onAction={(action) => applyAction(shownTrial.id, action)}
        onClose={() => setReopenedTrialId(null)}
      />
    );
  }

  return (
    <>
      <ScreenLayout
        // The key resets the scroll position and the selected chart for each trial.
        key={shownTrial?.id}
        header="close"
        gutter="narrow"
        title={getTitle()}
        subtitle={identityLine}
        action={
          trials.length > 0 &&
          !isUnsaved && (
            <Button
              variant="link"
              label={t('end.action')}
              onPress={() => setIsConfirmingEnd(true)}
            />
          )
        }
        footer={
          <>
            {edits.writeError ? <Banner tone="danger" message={edits.writeError} /> : null}
            {renderButtons()}
          </>
        }
      >
        {safetyWarning ? (
          <Banner tone="danger" title={t('progress.stopTitle')} message={safetyWarning} />
        ) : null}
        {!shownTrial && status.name === 'discarded' && (
          <DiscardBanner
            reason={status.reason}
            onMeasureAnyway={
              discardedMeasurement ? () => submitMeasurement(discardedMeasurement) : undefined
            }
          />
        )}
        {shownState.trials.length > 0 && (
          <ProgressCard
            state={shownState}
            progress={progress}
            isPreview={shownTrial?.accepted === null}
            onWaiverChange={edits.setPlateauWaived}
          />
        )}
        {shownTrial && <LowBatteryBanner kind="spirometer" />}
        {shownTrial && (
          <TrialReview definition={definition} state={shownState} trial={shownTrial} />
        )}
        {trials.length > 0 && (
          <TrialStepper
            definition={definition}
            trials={trials}
            trialLimit={trialLimit}
            currentIndex={shownTrial?.index ?? trials.length + 1}
            onSelect={isUnsaved ? undefined : setReopenedTrialId}
          />
        )}
        {shownTrial?.kind === 'forced' && !isUnsaved && (
          <FindingControls trial={shownTrial} onChange={edits.reassessTrial} />
        )}
        {!shownTrial && trials.length < trialLimit && (
          <>
            <DeviceStatusRow kind="spirometer" />
            <TrialPreparation {...viewProps} />
          </>
        )}
      </ScreenLayout>
      {isConfirmingEnd && (
        <EndTestDialog
          definition={definition}
          state={state}
          edits={edits}
          onCancel={() => setIsConfirmingEnd(false)}
        />
      )}
    </>
  );
}
