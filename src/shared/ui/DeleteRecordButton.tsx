import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

type DeleteRecordButtonProps = {
  label: string;
  title: string;
  message: string;
  /** Deletes the record and leaves the screen. If it throws, the dialog stays and says so. */
  onDelete: () => void;
};

export function DeleteRecordButton({
  label,
  title,
  message,
  onDelete,
}: DeleteRecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runWrite, writeError } = useLocalWrite();
  return (
    <>
      <Button label={label} variant="dangerText" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={title}
        message={message}
        confirmLabel={t('delete')}
        error={writeError}
        onConfirm={() => runWrite(onDelete)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
