import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionDownload } from '@/src/modules/sync/use-session-download';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useRecord } from '@/src/shared/store/use-local-query';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { ListCard } from '@/src/shared/ui/ListCard';

export function BdTestLink({ bdTestId }: { bdTestId: string }): ReactElement {
  const { t } = useTranslation(['results', 'comparison']);
  const navigation = useNavigation<RootNavigation>();
  const bdTest = useRecord('bdTest', bdTestId);
  // The comparison and the combined report need both sessions.
  useSessionDownload(bdTest?.preId);
  useSessionDownload(bdTest?.postId);

  return (
    <ListCard
      title={t('comparison:title')}
      subtitle={t('screen.bdTestLink')}
      leading={<IconSquare icon="compare-arrows" />}
      hasChevron
      onPress={() => navigation.navigate('BronchodilatorTest', { bdTestId }, { pop: true })}
    />
  );
}
