import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SendStateBadge } from '@/src/modules/reports/components/SendStateBadge';
import type { ReportSend } from '@/src/modules/reports/report-sends';
import { requeueReport } from '@/src/modules/reports/reports-repository';
import { useSyncState } from '@/src/modules/sync/use-sync-state';
import {
  IS_FAILURE_RETRYABLE,
  REPORT_DAILY_LIMIT,
  type ReportFailureReason,
} from '@/src/records/report';
import { formatDateTime } from '@/src/shared/format/dates';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DestructiveButton } from '@/src/shared/ui/DestructiveButton';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

function getFailureKey(send: ReportSend): ReportFailureReason | 'unchecked' | null {
  if (send.status === 'blocked') return send.isOutdated ? 'outdated' : 'unchecked';
  return send.report.sendState === 'failed' ? send.report.failureReason : null;
}

function canRetry({ report, isOutdated }: ReportSend): boolean {
  const { sendState, failureReason, sourceHash } = report;
  if (sendState !== 'failed' || failureReason === null) return false;
  return IS_FAILURE_RETRYABLE[failureReason] && sourceHash !== null && !isOutdated;
}

export function ReportSendCard({ send }: { send: ReportSend }): ReactElement {
  const { report, status, isOutdated } = send;
  const { id, sessionId, sentTo: email } = report;
  const { t } = useTranslation('reports');
  const navigation = useNavigation<RootNavigation>();
  const isOnline = useIsOnline();
  const syncState = useSyncState('report', id);
  const { commitWrite, writeError } = useLocalWrite();
  const failureKey = getFailureKey(send);
  const isRetryable = canRetry(send);
  const progressKey = syncState === 'error' ? 'sends.unreachable' : 'sends.sending';
  const mayBeDelivered =
    status === 'unconfirmed' || (status === 'queued' && syncState === 'synced');

  return (
    <Card gap="small">
      <Stack gap="tiny">
        <Typography variant="bodyStrong">{email}</Typography>
        <Row justify="space-between">
          <Typography variant="secondary">
            {status === 'queued'
              ? t(isOnline ? progressKey : 'sends.offline')
              : formatDateTime(report.sentAt ?? report.requestedAt)}
          </Typography>
          <SendStateBadge sendState={status} />
        </Row>
        {isOutdated && status !== 'blocked' && (
          <Typography variant="secondary" color="warning">
            {t('sends.earlierVersion')}
          </Typography>
        )}
      </Stack>
      {failureKey && (
        <Banner
          tone={mayBeDelivered ? 'warning' : 'danger'}
          message={t(`sends.failure.${failureKey}`, { dailyLimit: REPORT_DAILY_LIMIT })}
        />
      )}
      {writeError && <Banner tone="danger" message={writeError} />}
      {isRetryable && (
        <Button
          label={t(mayBeDelivered ? 'sends.sendAgain' : 'sends.retry')}
          aria-label={t(mayBeDelivered ? 'sends.sendAgainLabel' : 'sends.retryLabel', { email })}
          variant="secondary"
          icon="refresh"
          onPress={() => commitWrite((writer) => requeueReport(writer, id))}
        />
      )}
      {failureKey && !isRetryable && (
        <Button
          label={t('sends.emailCurrent')}
          aria-label={t('sends.emailCurrentLabel', { email })}
          variant="secondary"
          onPress={() => navigation.navigate('EmailReport', { sessionId, replacedReportId: id })}
        />
      )}
      {status !== 'sent' && (
        <DestructiveButton
          label={t('sends.remove')}
          aria-label={t('sends.removeLabel', { email })}
          title={t('sends.removeTitle')}
          message={t(mayBeDelivered ? 'sends.removeUncertain' : 'sends.removeUnsent', { email })}
          confirmLabel={t('sends.removeConfirm')}
          operation={(writer) => writer.deleteRecord('report', id)}
        />
      )}
    </Card>
  );
}
