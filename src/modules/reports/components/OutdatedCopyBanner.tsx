import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listOutdatedCopies, listReportSends } from '@/src/modules/reports/report-sends';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';

/** Names the recipients of an outdated PDF of the session. Renders nothing without one. */
export function OutdatedCopyBanner({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation('reports');
  const navigation = useNavigation<RootNavigation>();
  const copies = listOutdatedCopies(useLocalQuery(listReportSends, sessionId));

  if (copies.length === 0) return null;
  const emails = copies.map(({ sentTo }) => sentTo).join(', ');
  return (
    <Banner
      tone="warning"
      icon="mail-outline"
      message={t('sends.outdatedCopies', { count: copies.length, emails })}
      action={{
        label: t('sends.emailCurrent'),
        onPress: () =>
          navigation.navigate('EmailReport', { sessionId, replacedReportId: copies[0].id }),
      }}
    />
  );
}
