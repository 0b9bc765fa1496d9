import { useState } from 'react';
import { useTranslation } from 'react-i18next';

type LocalWrite = {
  /** Runs a synchronous write, and whatever follows its success, such as navigation. */
  runWrite: (operation: () => void) => void;
  /** The text to show while the latest write has failed. */
  writeError: string | undefined;
};

export function useLocalWrite(): LocalWrite {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  function runWrite(operation: () => void): void {
    try {
      operation();
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return { runWrite, writeError: hasFailed ? t('writeFailed') : undefined };
}
