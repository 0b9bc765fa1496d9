import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { closeBdTestWithoutPost } from '@/src/modules/bronchodilator/bd-tests-repository';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

export function EndTestButton({ bdTestId }: { bdTestId: string }): ReactElement {
  const { t } = useTranslation('bronchodilator');
  const store = useStore();
  const { runWrite, writeError } = useLocalWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function endTest(): void {
    runWrite(() => store.runTransaction((writer) => closeBdTestWithoutPost(writer, bdTestId)));
  }

  return (
    <>
      <Button label={t('end.action')} variant="dangerText" onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('end.title')}
        message={t('end.message')}
        confirmLabel={t('end.confirm')}
        error={writeError}
        onConfirm={endTest}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
