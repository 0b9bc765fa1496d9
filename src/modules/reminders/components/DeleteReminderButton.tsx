import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStore } from '@/src/shared/store/store-context';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

type DeleteReminderButtonProps = { reminderId: string; onDeleted: () => void };

export function DeleteReminderButton({
  reminderId,
  onDeleted,
}: DeleteReminderButtonProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const store = useStore();
  const { runWrite, writeError } = useLocalWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteReminder(): void {
    store.runTransaction((writer) => writer.deleteRecord('reminder', reminderId));
    setIsConfirming(false);
    onDeleted();
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        error={writeError}
        onConfirm={() => runWrite(deleteReminder)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
