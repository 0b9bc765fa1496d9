import { useState, type ReactElement, type ReactNode } from 'react';

import type { RecordWriter } from '@/src/lib/database/record-writer';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

const t = getTranslator('common');

type DestructiveButtonProps = {
  label: string;
  'aria-label'?: string;
  title: string;
  message: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  operation: (writer: RecordWriter) => void;
  onSaved?: () => void;
  /** Shown in the dialog, below message. */
  children?: ReactNode;
};

/** Commits operation after a confirmation. If the write fails, the dialog shows the error. */
export function DestructiveButton({
  label,
  'aria-label': ariaLabel,
  confirmLabel,
  operation,
  onSaved,
  ...dialogProps
}: DestructiveButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { commitWrite, writeError } = useLocalWrite();

  return (
    <>
      <Button
        label={label}
        aria-label={ariaLabel}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...dialogProps}
        isVisible={isConfirming}
        isDestructive
        confirmLabel={confirmLabel ?? t('delete')}
        error={writeError}
        onConfirm={() => commitWrite(operation, onSaved)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
