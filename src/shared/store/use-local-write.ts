import { useState } from 'react';

import type { WriteFailure } from '@/src/lib/database/local-store';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useStore } from '@/src/shared/store/store-context';

const t = getTranslator('common');

/** Runs operation in one transaction, and calls onSaved with its result only if it committed. */
export type CommitWrite = <Value>(
  operation: (writer: RecordWriter) => Value,
  onSaved?: (value: Value) => void,
) => void;

type LocalWrite = {
  commitWrite: CommitWrite;
  /** The text to show while the latest write has failed. */
  writeError: string | undefined;
};

export function useLocalWrite(): LocalWrite {
  const store = useStore();
  const [failure, setFailure] = useState<WriteFailure | null>(null);

  const commitWrite: CommitWrite = (operation, onSaved) => {
    const outcome = store.tryTransaction(operation);
    setFailure(outcome.failure);
    if (outcome.failure === null) onSaved?.(outcome.value);
  };

  return { commitWrite, writeError: failure ? t(`writeFailure.${failure}`) : undefined };
}
