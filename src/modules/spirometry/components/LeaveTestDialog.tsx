import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TestState } from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { deleteSessionIfEmpty } from '@/src/modules/spirometry/session-ending';
import { useStore } from '@/src/shared/store/store-context';
import { Banner } from '@/src/shared/ui/Banner';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import type { DiscardGuardState } from '@/src/shared/ui/use-discard-guard';

type LeaveTestDialogProps = {
  guard: DiscardGuardState;
  state: TestState;
  hasUnsavedTrial: boolean;
};

export function LeaveTestDialog({
  guard,
  state,
  hasUnsavedTrial,
}: LeaveTestDialogProps): ReactElement {
  const { t } = useTranslation('spirometry');
  const store = useStore();

  function leaveTest(): void {
    // A full disk must not lock the screen. The Test tab lists the empty session for abandoning.
    store.tryTransaction((writer) => deleteSessionIfEmpty(writer, state.session));
    guard.confirmLeave();
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive={hasUnsavedTrial}
      title={t('leave.title')}
      message={t('leave.stored', { count: state.trials.length })}
      confirmLabel={t('leave.confirm')}
      cancelLabel={t('leave.cancel')}
      onConfirm={leaveTest}
      onCancel={guard.cancelLeave}
    >
      {hasUnsavedTrial && <Banner tone="warning" message={t('leave.currentTrialLost')} />}
    </ConfirmDialog>
  );
}
