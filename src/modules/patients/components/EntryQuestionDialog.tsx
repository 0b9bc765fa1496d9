import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryQuestions } from '@/src/shared/forms/use-entry-questions';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

export function EntryQuestionDialog({
  questions,
}: {
  questions: EntryQuestions;
}): ReactElement | null {
  const { t } = useTranslation('patients');
  const { question, confirmQuestion, acceptSuggestion, cancelQuestions } = questions;
  if (question === null) return null;

  const { title, message, confirmLabel, suggestion } = question;
  return (
    <ConfirmDialog
      isVisible
      title={title}
      message={message}
      confirmLabel={suggestion?.label ?? confirmLabel}
      onConfirm={suggestion ? acceptSuggestion : confirmQuestion}
      alternative={suggestion && { label: confirmLabel, onPress: confirmQuestion }}
      cancelLabel={t('question.edit')}
      onCancel={cancelQuestions}
    />
  );
}
