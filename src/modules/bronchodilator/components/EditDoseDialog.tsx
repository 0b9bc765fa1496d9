import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoseForm } from '@/src/modules/bronchodilator/use-dose-form';
import { DoseFields } from '@/src/modules/results/components/DoseFields';
import type { BdTest } from '@/src/records/bd-test';
import type { SessionDetails } from '@/src/records/session-details';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

type EditDoseDialogProps = { bdTest: BdTest; pre: SessionDetails; onClose: () => void };

export function EditDoseDialog({ bdTest, pre, onClose }: EditDoseDialogProps): ReactElement {
  const { t } = useTranslation(['bronchodilator', 'common']);
  const { form, submitDose, writeError } = useDoseForm(bdTest, pre);

  return (
    <ConfirmDialog
      isVisible
      title={t('dose.edit')}
      confirmLabel={t('common:save')}
      error={writeError}
      onConfirm={() => submitDose(onClose)}
      onCancel={onClose}
    >
      <DoseFields form={form} />
    </ConfirmDialog>
  );
}
