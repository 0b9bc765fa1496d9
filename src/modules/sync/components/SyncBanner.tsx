import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/src/modules/sync/components/ConnectionBanner';
import { useSyncProblems } from '@/src/modules/sync/use-sync-problems';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { Banner } from '@/src/shared/ui/Banner';

function ProblemBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<RootNavigation>();
  const { mostUrgent } = useSyncProblems();

  if (mostUrgent === undefined) return null;
  return (
    <Banner
      tone="warning"
      message={t(`banner.${mostUrgent.kind}`, { count: mostUrgent.count })}
      action={{ label: t('banner.review'), onPress: () => navigation.navigate('SyncProblems') }}
    />
  );
}

export function SyncBanner(): ReactElement {
  return (
    <>
      <ConnectionBanner />
      <ProblemBanner />
    </>
  );
}
