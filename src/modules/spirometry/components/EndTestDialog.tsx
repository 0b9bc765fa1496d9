import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressCard } from '@/src/modules/spirometry/components/ProgressCard';
import type {
  ManoeuvreDefinition,
  TestState,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import type { SessionEdits } from '@/src/modules/spirometry/use-session-edits';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

type EndTestDialogProps = {
  definition: ManoeuvreDefinition;
  state: TestState;
  edits: SessionEdits;
  onCancel: () => void;
};

/** Asks for the decision on an undecided trial, then confirms the quality that the test ends with. */
export function EndTestDialog({
  definition,
  state,
  edits,
  onCancel,
}: EndTestDialogProps): ReactElement {
  const { t } = useTranslation('spirometry');
  const dialogProps = {
    isVisible: true,
    cancelLabel: t('end.cancel'),
    error: edits.writeError,
    onCancel,
  };

  const undecidedTrial = state.trials.find(({ accepted }) => accepted === null);
  if (undecidedTrial) {
    const { id, index } = undecidedTrial;
    return (
      <ConfirmDialog
        {...dialogProps}
        title={t('end.undecidedTitle', { index })}
        message={t('end.undecidedMessage')}
        confirmLabel={t('end.accept', { index })}
        onConfirm={() => edits.decideTrial(id, 'accept')}
        alternative={{
          label: t('end.reject', { index }),
          onPress: () => edits.decideTrial(id, 'reject'),
        }}
      />
    );
  }

  const progress = definition.assessProgress(state);
  const hasAcceptedTrial = state.trials.some(({ accepted }) => accepted);
  const warning = t(hasAcceptedTrial ? 'end.incompleteMessage' : 'end.noAcceptedMessage');
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('end.title')}
      message={progress.isComplete ? undefined : warning}
      confirmLabel={t(progress.isComplete ? 'end.confirm' : 'end.finishAnyway')}
      onConfirm={edits.finishSession}
    >
      <ProgressCard state={state} progress={progress} onWaiverChange={edits.setPlateauWaived} />
    </ConfirmDialog>
  );
}
