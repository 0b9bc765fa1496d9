import type { ReactElement } from 'react';

import { getTranslator } from '@/src/shared/i18n/i18n';
import { Button } from '@/src/shared/ui/Button';
import { EmptyState } from '@/src/shared/ui/EmptyState';

const t = getTranslator('ui');

type ErrorStateProps = { title?: string; message?: string; onRetry: () => void };

/** Replaces content that failed to load. */
export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={title ?? t('loadError.title')}
      message={message ?? t('loadError.message')}
    >
      <Button label={t('loadError.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
