import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteSessionWithPair } from '@/src/modules/sessions/session-pairs';
import type { Session } from '@/src/records/session';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { DestructiveButton } from '@/src/shared/ui/DestructiveButton';

export function DeleteTestButton({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation<RootNavigation>();
  return (
    <DestructiveButton
      label={t('delete.action')}
      title={t('delete.title')}
      message={t(session.bdPairId === null ? 'delete.message' : 'delete.pairMessage')}
      operation={(writer) => deleteSessionWithPair(writer, session)}
      // The screens below this one can show the same test.
      onSaved={() => navigation.popToTop()}
    />
  );
}
