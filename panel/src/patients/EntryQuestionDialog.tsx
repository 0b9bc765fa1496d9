import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryQuestions } from '@/src/shared/forms/use-entry-questions';

export function EntryQuestionDialog({
  questions,
}: {
  questions: EntryQuestions;
}): ReactElement | null {
  const { t } = useTranslation('patients');
  const titleId = useId();
  if (questions.question === null) return null;

  const { title, message, confirmLabel, suggestion } = questions.question;
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      aria-labelledby={titleId}
      className="card leading"
      onCancel={questions.cancelQuestions}
    >
      <div className="stack">
        <h2 id={titleId}>{title}</h2>
        <p className="secondary user-text">{message}</p>
        <div className="row">
          {suggestion && (
            <button type="button" className="button primary" onClick={questions.acceptSuggestion}>
              {suggestion.label}
            </button>
          )}
          <button type="button" className="button" onClick={questions.cancelQuestions}>
            {t('question.edit')}
          </button>
          <button type="button" className="button" onClick={questions.confirmQuestion}>
            {confirmLabel}
          </button>
        </div>
      </div>
    </dialog>
  );
}
