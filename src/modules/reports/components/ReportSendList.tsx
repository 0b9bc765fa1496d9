import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSendCard } from '@/src/modules/reports/components/ReportSendCard';
import { VerificationBanner } from '@/src/modules/reports/components/VerificationBanner';
import { listReports } from '@/src/modules/reports/reports-repository';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Section } from '@/src/shared/ui/Section';

/** Lists each email of the session's report with its state. Renders nothing before the first. */
export function ReportSendList({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation('reports');
  const reports = useLocalQuery(listReports, sessionId);

  if (reports.length === 0) return null;
  return (
    <Section title={t('sends.title')}>
      {reports.some((report) => report.failureReason === 'unverified_sender') && (
        <VerificationBanner />
      )}
      {reports.map((report) => (
        <ReportSendCard key={report.id} report={report} />
      ))}
    </Section>
  );
}
