import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteSessionWithPair } from '@/src/modules/sessions/session-pairs';
import type { Session } from '@/src/records/session';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Button } from '@/src/shared/ui/Button';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';

export function DeleteTestButton({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const store = useStore();
  const { runWrite, writeError } = useLocalWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteTest(): void {
    runWrite(() => {
      store.runTransaction((writer) => deleteSessionWithPair(writer, session));
      // The screens below this one can show the same test.
      navigation.popToTop();
    });
  }

  return (
    <>
      <Button
        label={t('delete.action')}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={t('delete.title')}
        message={t(session.bdPairId === null ? 'delete.message' : 'delete.pairMessage')}
        confirmLabel={t('common:delete')}
        error={writeError}
        onConfirm={deleteTest}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
