import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordWriter } from '@/src/lib/database/record-writer';
import { useStore } from '@/src/shared/store/store-context';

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
  const { t } = useTranslation();
  const store = useStore();
  const [hasFailed, setHasFailed] = useState(false);

  const commitWrite: CommitWrite = (operation, onSaved) => {
    let value;
    try {
      value = store.runTransaction(operation);
    } catch {
      setHasFailed(true);
      return;
    }
    setHasFailed(false);
    onSaved?.(value);
  };

  return { commitWrite, writeError: hasFailed ? t('writeFailed') : undefined };
}
