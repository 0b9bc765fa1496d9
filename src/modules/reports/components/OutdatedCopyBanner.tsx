import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { listOutdatedCopies, listReportSends } from '@/src/modules/reports/report-sends';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';

const t = getTranslator('reports');

/** Names the recipients of an outdated PDF of the session. Renders nothing without one. */
export function OutdatedCopyBanner({ sessionId }: { sessionId: string }): ReactElement | null {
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
