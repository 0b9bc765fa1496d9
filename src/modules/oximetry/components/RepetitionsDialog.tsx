import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { saveContextChanges } from '@/src/modules/oximetry/recordings-repository';
import { MAX_REPETITION_COUNT } from '@/src/records/oximetry';
import { buildIntegerSchema } from '@/src/shared/format/field-schemas';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';

const formSchema = z.object({
  repetitionCount: buildIntegerSchema({ min: 0, max: MAX_REPETITION_COUNT }),
});

type RepetitionsDialogProps = {
  sessionId: string;
  repetitionCount: number | null;
  onClose: () => void;
};

export function RepetitionsDialog({
  sessionId,
  repetitionCount,
  onClose,
}: RepetitionsDialogProps): ReactElement {
  const { t } = useTranslation(['oximetry', 'common']);
  const { commitWrite, writeError } = useLocalWrite();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { repetitionCount: String(repetitionCount ?? '') },
  });

  const submitForm = handleSubmit((changes) =>
    commitWrite((writer) => saveContextChanges(writer, sessionId, changes), onClose),
  );

  return (
    <ConfirmDialog
      isVisible
      title={t('repetitions.title')}
      message={t('repetitions.message')}
      confirmLabel={t('common:save')}
      error={writeError}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="repetitionCount"
        label={t('row.repetitions')}
        inputMode="numeric"
        autoFocus
      />
    </ConfirmDialog>
  );
}
