import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listFailedReports } from '@/src/modules/reports/failed-reports';
import { openSession } from '@/src/modules/sessions/open-session';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { ListCard } from '@/src/shared/ui/ListCard';
import { Section } from '@/src/shared/ui/Section';

/** Each row opens its result, which has the reason and the actions. Renders nothing when empty. */
export function FailedReportList(): ReactElement | null {
  const { t } = useTranslation('reports');
  const navigation = useNavigation<RootNavigation>();
  const failedReports = useLocalQuery(listFailedReports);

  if (failedReports.length === 0) return null;
  return (
    <Section title={t('failed.title')} description={t('failed.description')}>
      {failedReports.map(({ report, session, patient }) => (
        <ListCard
          key={report.id}
          title={report.sentTo}
          subtitle={formatIdentityLine(patient)}
          hasChevron
          onPress={() => openSession(navigation, session)}
        />
      ))}
    </Section>
  );
}
