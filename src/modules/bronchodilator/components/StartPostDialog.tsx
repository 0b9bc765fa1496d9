import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { startPostSession } from '@/src/modules/bronchodilator/bd-tests-repository';
import { useIsWaitComplete } from '@/src/modules/bronchodilator/use-countdown';
import { IdentityCard } from '@/src/modules/results/components/IdentityCard';
import { OVERRIDE_REASON_MAX_LENGTH, type BdTest } from '@/src/records/bd-test';
import { buildTextSchema } from '@/src/shared/format/field-schemas';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';

type StartPostDialogProps = { bdTest: BdTest; onClose: () => void };

/** Confirms the patient's identity, and asks for an override reason until the wait is complete. */
export function StartPostDialog({ bdTest, onClose }: StartPostDialogProps): ReactElement {
  const { t } = useTranslation('bronchodilator');
  const navigation = useNavigation<RootNavigation>();
  const store = useStore();
  const { commitWrite, writeError } = useLocalWrite();
  const patient = useRecord('patient', bdTest.patientId);
  const isEarly = !useIsWaitComplete(bdTest);
  const reasonSchema = buildTextSchema({
    maxLength: OVERRIDE_REASON_MAX_LENGTH,
    requiredMessage: t('override.reasonRequired'),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reason: reasonSchema })),
    defaultValues: { reason: '' },
  });

  function startPost(overrideReason: string | null): void {
    const fields = { bdTestId: bdTest.id, sessionId: store.createId(), overrideReason };
    commitWrite(
      (writer) => startPostSession(writer, fields),
      () => navigation.replace('SpirometryTest', { sessionId: fields.sessionId }),
    );
  }

  return (
    <ConfirmDialog
      isVisible
      title={t(isEarly ? 'override.title' : 'identity.title')}
      message={t(isEarly ? 'override.message' : 'identity.message')}
      confirmLabel={t('identity.confirm')}
      error={writeError}
      onConfirm={isEarly ? handleSubmit(({ reason }) => startPost(reason)) : () => startPost(null)}
      onCancel={onClose}
    >
      <IdentityCard patient={patient} />
      {isEarly && <FormTextField control={control} name="reason" label={t('override.reason')} />}
    </ConfirmDialog>
  );
}
