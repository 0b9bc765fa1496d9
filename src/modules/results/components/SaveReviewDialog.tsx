import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ReviewEffectCard,
  type ReviewProps,
} from '@/src/modules/results/components/ReviewEffectCard';
import { buildReasonSchema } from '@/src/modules/results/correction-form';
import { saveCorrection } from '@/src/modules/results/corrections-repository';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';

type SaveReviewDialogProps = ReviewProps & { onSaved: () => void; onCancel: () => void };

export function SaveReviewDialog({
  sessionId,
  reviews,
  onSaved,
  onCancel,
}: SaveReviewDialogProps): ReactElement {
  const { t } = useTranslation('corrections');
  const { commitWrite, writeError } = useLocalWrite();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ reason: buildReasonSchema() })),
    defaultValues: { reason: '' },
  });

  function saveReview({ reason }: { reason: string }): void {
    commitWrite(
      (writer) => saveCorrection(writer, sessionId, { kind: 'review', reason, reviews }),
      onSaved,
    );
  }

  return (
    <ConfirmDialog
      isVisible
      title={t('review.title')}
      confirmLabel={t('review.submit')}
      error={writeError}
      onConfirm={handleSubmit(saveReview)}
      onCancel={onCancel}
    >
      <ReviewEffectCard sessionId={sessionId} reviews={reviews} />
      <FormTextField
        control={control}
        name="reason"
        label={t('reason.label')}
        hint={t('reason.hint')}
      />
    </ConfirmDialog>
  );
}
