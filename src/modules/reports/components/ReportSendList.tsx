import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSendCard } from '@/src/modules/reports/components/ReportSendCard';
import { VerificationBanner } from '@/src/modules/reports/components/VerificationBanner';
import { listReportSends } from '@/src/modules/reports/report-sends';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Section } from '@/src/shared/ui/Section';

/** Lists each email of the session's report with its state. Renders nothing before the first. */
export function ReportSendList({ sessionId }: { sessionId: string }): ReactElement | null {
  const { t } = useTranslation('reports');
  const sends = useLocalQuery(listReportSends, sessionId);

  if (sends.length === 0) return null;
  return (
    <Section title={t('sends.title')}>
      {sends.some(({ report }) => report.failureReason === 'unverified_sender') && (
        <VerificationBanner />
      )}
      {sends.map((send) => (
        <ReportSendCard key={send.report.id} send={send} />
      ))}
    </Section>
  );
}
