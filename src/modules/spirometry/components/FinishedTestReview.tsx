import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import { ReviewEffectCard } from '@/src/modules/results/components/ReviewEffectCard';
import { SaveReviewDialog } from '@/src/modules/results/components/SaveReviewDialog';
import { FindingControls } from '@/src/modules/spirometry/components/FindingControls';
import { ProgressCard } from '@/src/modules/spirometry/components/ProgressCard';
import { TrialReview } from '@/src/modules/spirometry/components/TrialReview';
import { TrialStepper } from '@/src/modules/spirometry/components/TrialStepper';
import type { ManoeuvreDefinition } from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { useReviewDraft } from '@/src/modules/spirometry/use-review-draft';
import { useTestState } from '@/src/modules/spirometry/use-test-state';
import type { TestDetails } from '@/src/records/test-details';
import { Button } from '@/src/shared/ui/Button';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { Row } from '@/src/shared/ui/Row';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

type FinishedTestReviewProps = {
  definition: ManoeuvreDefinition;
  test: TestDetails;
  /** The session of test to show first. */
  sessionId: string;
};

/** Nothing is written before SaveReviewDialog has a reason. */
export function FinishedTestReview({
  definition,
  test,
  sessionId,
}: FinishedTestReviewProps): ReactElement {
  const { t } = useTranslation(['spirometry', 'trials']);
  const navigation = useNavigation();
  const { sessions, reviews, replaceTrial, setAccepted, setPlateauWaived } = useReviewDraft(test);
  const hasChanges = reviews.length > 0;
  const guard = useDiscardGuard(hasChanges);
  const [shownSessionId, setShownSessionId] = useState(sessionId);
  const [shownTrialId, setShownTrialId] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  const { session, trials } =
    sessions.find((draft) => draft.session.id === shownSessionId) ?? sessions[0];
  const state = useTestState(session, trials, definition.kind);
  const trial = state.trials.find(({ id }) => id === shownTrialId) ?? state.trials[0];
  const trialLabel = t('trials:table.trial', { index: trial.index });

  function closeScreen(): void {
    guard.allowLeave();
    navigation.goBack();
  }

  return (
    <>
      <PatientScreenLayout
        header="close"
        title={t('finishedReview.title')}
        patientId={session.patientId}
        footer={
          <>
            <Row gap="compact">
              <Typography variant="bodyStrong">{trialLabel}</Typography>
              <Stack flex={1}>
                <SegmentedControl
                  label={trialLabel}
                  options={[
                    { value: true, label: t('trials:decision.accepted') },
                    {
                      value: false,
                      label: t(`trials:decision.${trial.isRepeated ? 'repeated' : 'rejected'}`),
                    },
                  ]}
                  value={trial.accepted}
                  onChange={(accepted) => setAccepted(trial, accepted)}
                />
              </Stack>
            </Row>
            <Button
              label={t('finishedReview.save')}
              isDisabled={!hasChanges}
              onPress={() => setIsSaving(true)}
            />
          </>
        }
      >
        {sessions.length > 1 && (
          <SegmentedControl
            label={t('finishedReview.session')}
            options={[
              { value: sessions[0].session.id, label: t('finishedReview.pre') },
              { value: sessions[1].session.id, label: t('finishedReview.post') },
            ]}
            value={session.id}
            onChange={setShownSessionId}
          />
        )}
        <TrialStepper
          definition={definition}
          trials={state.trials}
          trialLimit={state.trials.length}
          currentIndex={trial.index}
          onSelect={setShownTrialId}
        />
        <ProgressCard
          state={state}
          progress={definition.assessProgress(state)}
          onWaiverChange={(isPlateauWaived) => setPlateauWaived(session.id, isPlateauWaived)}
        />
        {hasChanges && <ReviewEffectCard sessionId={sessionId} reviews={reviews} />}
        <TrialReview key={trial.id} definition={definition} state={state} trial={trial} />
        {trial.kind === 'forced' && <FindingControls trial={trial} onChange={replaceTrial} />}
      </PatientScreenLayout>
      {isSaving && (
        <SaveReviewDialog
          sessionId={sessionId}
          reviews={reviews}
          onSaved={closeScreen}
          onCancel={() => setIsSaving(false)}
        />
      )}
      <DiscardGuard guard={guard} />
    </>
  );
}
