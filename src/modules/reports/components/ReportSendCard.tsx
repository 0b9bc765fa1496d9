import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SendStateBadge } from '@/src/modules/reports/components/SendStateBadge';
import { requeueReport } from '@/src/modules/reports/reports-repository';
import { useSyncState } from '@/src/modules/sync/use-sync-state';
import { REPORT_DAILY_LIMIT, type Report } from '@/src/records/report';
import { formatDateTime } from '@/src/shared/format/dates';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Columns } from '@/src/shared/ui/Columns';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export function ReportSendCard({ report }: { report: Report }): ReactElement {
  const { id, sentTo: email, sendState, failureReason } = report;
  const { t } = useTranslation(['reports', 'common']);
  const isOnline = useIsOnline();
  const { commitWrite, writeError } = useLocalWrite();
  const isUploaded = useSyncState('report', id) === 'synced';
  const corrections = useRecord('session', report.sessionId)?.corrections ?? [];
  const isOutdated = corrections.some(({ correctedAt }) => correctedAt > report.requestedAt);
  const isRetryable = sendState === 'failed' && !isOutdated;
  // The server may already be sending a report that it has, so removing it would not stop it.
  const isRemovable =
    sendState === 'failed' || (sendState === 'queued' && !isOnline && !isUploaded);

  function retrySend(): void {
    commitWrite((writer) => requeueReport(writer, id));
  }

  function removeSend(): void {
    commitWrite((writer) => writer.deleteRecord('report', id));
  }

  return (
    <Card gap="small">
      <Row>
        <Stack gap="none" flex={1}>
          <Typography variant="bodyStrong">{email}</Typography>
          <Typography variant="secondary">
            {sendState === 'queued'
              ? t(isOnline ? 'sends.sending' : 'sends.offline')
              : formatDateTime(report.sentAt ?? report.requestedAt)}
          </Typography>
        </Stack>
        <SendStateBadge sendState={sendState} />
      </Row>
      {isRetryable && failureReason && (
        <Banner
          tone="danger"
          message={t(`sends.failure.${failureReason}`, { dailyLimit: REPORT_DAILY_LIMIT })}
        />
      )}
      {isOutdated && <Banner tone="warning" message={t('sends.outdated')} />}
      {writeError && <Banner tone="danger" message={writeError} />}
      {isRemovable && (
        <Columns>
          <Button
            label={t('sends.remove')}
            aria-label={t('sends.removeLabel', { email })}
            variant="dangerText"
            onPress={removeSend}
          />
          {isRetryable && (
            <Button
              label={t('common:retry')}
              aria-label={t('sends.retryLabel', { email })}
              variant="secondary"
              icon="refresh"
              onPress={retrySend}
            />
          )}
        </Columns>
      )}
    </Card>
  );
}
