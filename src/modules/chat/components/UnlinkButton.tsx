import { useMutation } from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import type { Patient } from '@/src/records/patient';
import { formatFullName } from '@/src/shared/format/patient-text';
import { useServices } from '@/src/shared/services/services';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { useStore } from '@/src/shared/store/store-context';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

const CALL_TIMEOUT_MS = 30_000;

type UnlinkButtonProps = { patient: Patient; onUnlinked: () => void };

/** Applies the server's change ahead of the pull, so that the revoked code is not shown again. */
function storeLinkCode(writer: RecordWriter, patientId: string, linkCode: string): void {
  const patient = findRecord(writer.database, 'patient', patientId);
  if (patient) writer.saveLocalCopy('patient', { ...patient, linkCode, companionLinked: false });
}

/** Revokes the patient's link code, whether or not it has been entered in a companion app. */
export function UnlinkButton({ patient, onUnlinked }: UnlinkButtonProps): ReactElement {
  const { t } = useTranslation('chat');
  const store = useStore();
  const { functions } = useServices().firebase;
  const isOnline = useIsOnline();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const unlinking = useMutation({
    mutationFn: httpsCallable<{ patientId: string }, string>(functions, 'unlinkCompanion', {
      timeout: CALL_TIMEOUT_MS,
    }),
    onSuccess({ data: linkCode }) {
      store.tryTransaction((writer) => storeLinkCode(writer, patient.id, linkCode));
      setIsDialogVisible(false);
      onUnlinked();
    },
  });
  const failureMessage = unlinking.isError ? t('unlink.failed') : undefined;

  function openDialog(): void {
    unlinking.reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      <Button variant="link" label={t('unlink.action')} onPress={openDialog} />
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('unlink.title')}
        message={t('unlink.message', { name: formatFullName(patient) })}
        confirmLabel={t('unlink.confirm')}
        isBusy={unlinking.isPending}
        error={isOnline ? failureMessage : t('unlink.offline')}
        onConfirm={() => isOnline && unlinking.mutate({ patientId: patient.id })}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
