import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import type { DiscardGuardState } from '@/src/shared/ui/use-discard-guard';

type DiscardGuardProps = {
  guard: DiscardGuardState;
  title?: string;
  message?: string;
  confirmLabel?: string;
  cancelLabel?: string;
  /** Runs before the screen closes. If it throws, the screen stays and the dialog says so. */
  onDiscard?: () => unknown;
};

/** Asks the question of useDiscardGuard. The default texts suit a form. */
export function DiscardGuard({
  guard,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onDiscard,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation('ui');
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

  async function discardChanges(): Promise<void> {
    setStatus('pending');
    try {
      await onDiscard?.();
      setStatus('idle');
      guard.confirmLeave();
    } catch {
      setStatus('failed');
    }
  }

  function keepChanges(): void {
    setStatus('idle');
    guard.cancelLeave();
  }

  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      isDestructive
      title={title ?? t('discard.title')}
      message={message ?? t('discard.message')}
      confirmLabel={confirmLabel ?? t('discard.confirm')}
      cancelLabel={cancelLabel ?? t('discard.cancel')}
      isBusy={status === 'pending'}
      error={status === 'failed' ? t('discard.error') : undefined}
      onConfirm={discardChanges}
      onCancel={keepChanges}
    />
  );
}
