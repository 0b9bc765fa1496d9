import { useState } from 'react';

import type { EntryQuestion } from '@/src/shared/forms/entry-questions';

export type EntryQuestions = {
  /** The question to show. */
  question: EntryQuestion | null;
  /** Calls onConfirmed once every question is confirmed, and at once if all are null. */
  askQuestions: (questions: (EntryQuestion | null)[], onConfirmed: () => void) => void;
  confirmQuestion: () => void;
  acceptSuggestion: () => void;
  cancelQuestions: () => void;
};

type PendingSave = { questions: EntryQuestion[]; onConfirmed: () => void };

export function useEntryQuestions(): EntryQuestions {
  const [pending, setPending] = useState<PendingSave | null>(null);
  const question = pending?.questions[0] ?? null;

  const askQuestions: EntryQuestions['askQuestions'] = (candidates, onConfirmed) => {
    const questions = candidates.filter((candidate) => candidate !== null);
    setPending(questions.length > 0 ? { questions, onConfirmed } : null);
    if (questions.length === 0) onConfirmed();
  };

  return {
    question,
    askQuestions,
    confirmQuestion() {
      if (pending) askQuestions(pending.questions.slice(1), pending.onConfirmed);
    },
    acceptSuggestion() {
      setPending(null);
      question?.suggestion?.onPress();
    },
    cancelQuestions: () => setPending(null),
  };
}
