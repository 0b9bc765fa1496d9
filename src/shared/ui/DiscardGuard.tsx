import type { ReactElement } from 'react';

import { getTranslator } from '@/src/shared/i18n/i18n';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import type { DiscardGuardState } from '@/src/shared/ui/use-discard-guard';

const t = getTranslator('ui');

type DiscardGuardProps = {
  guard: DiscardGuardState;
  title?: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
};

/** Asks the question of useDiscardGuard. The default texts suit a form. */
export function DiscardGuard({
  guard,
  title,
  message,
  confirmLabel,
  cancelLabel,
}: DiscardGuardProps): ReactElement {
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      isDestructive
      title={title ?? t('discard.title')}
      message={message ?? t('discard.message')}
      confirmLabel={confirmLabel ?? t('discard.confirm')}
      cancelLabel={cancelLabel ?? t('discard.cancel')}
      onConfirm={guard.confirmLeave}
      onCancel={guard.cancelLeave}
    />
  );
}
