import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useAccount } from '@/src/modules/auth/account-context';
import { RecentRecipients } from '@/src/modules/reports/components/RecentRecipients';
import { VerificationBanner } from '@/src/modules/reports/components/VerificationBanner';
import { wasMoved } from '@/src/modules/reports/recent-recipients';
import { MissingReportDataError } from '@/src/modules/reports/report-snapshot';
import { ReportSizeError } from '@/src/modules/reports/reports-repository';
import { useIsSenderUnverified } from '@/src/modules/reports/use-is-sender-unverified';
import { useQueueReport } from '@/src/modules/reports/use-queue-report';
import type { Session } from '@/src/records/session';
import { formatDateTime } from '@/src/shared/format/dates';
import { buildEmailSchema } from '@/src/shared/format/field-schemas';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { getTestTitle } from '@/src/shared/presentation/labels';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { EMAIL_KEYBOARD_PROPS } from '@/src/shared/ui/keyboard-props';
import { ListRow } from '@/src/shared/ui/ListRow';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Section } from '@/src/shared/ui/Section';
import { Typography } from '@/src/shared/ui/Typography';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

function getFailureKey(error: Error): 'email.tooLarge' | 'notDownloaded' | 'email.failed' {
  if (error instanceof ReportSizeError) return 'email.tooLarge';
  return error instanceof MissingReportDataError ? 'notDownloaded' : 'email.failed';
}

function AttachmentCard({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('reports');
  const testTitle = session.bdPairId ? t('document.bronchodilatorTest') : getTestTitle(session);
  return (
    <Section title={t('email.attachment')} variant="overline">
      <DividedCard>
        <ListRow
          leading={<IconSquare icon="picture-as-pdf" />}
          title={t('document.title', { testTitle })}
          subtitle={formatDateTime(session.startedAt)}
        />
      </DividedCard>
    </Section>
  );
}

export function EmailReportScreen({
  navigation,
  route,
}: RootScreenProps<'EmailReport'>): ReactElement {
  const { sessionId, replacedReportId } = route.params;
  const { t } = useTranslation('reports');
  const account = useAccount();
  const isOnline = useIsOnline();
  const isUnverified = useIsSenderUnverified();
  const session = useRecord('session', sessionId);
  const patient = useRecord('patient', session?.patientId);
  const replacedReport = useRecord('report', replacedReportId);
  const isMoved = Boolean(replacedReport && session && wasMoved(session));
  const { mutate, isPending, error } = useQueueReport(sessionId, replacedReportId);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(z.object({ sentTo: buildEmailSchema() })),
    // After a move, the earlier recipient may belong to the former patient.
    defaultValues: { sentTo: replacedReport && !isMoved ? replacedReport.sentTo : '' },
  });
  // Leaving does not stop a report that is being prepared, so there is nothing to discard then.
  const guard = useDiscardGuard(formState.isDirty && !isPending && patient !== null);

  function closeScreen(): void {
    guard.allowLeave();
    navigation.goBack();
  }

  function selectRecipient(email: string): void {
    setValue('sentTo', email, { shouldValidate: true });
  }

  if (!session || !patient) {
    return (
      <ScreenLayout title={t('emailReport')} header="close">
        <EmptyState icon="delete-outline" title={t('email.deleted')} />
      </ScreenLayout>
    );
  }

  const patientEmail = patient.email;
  const submitForm = handleSubmit(({ sentTo }) => mutate(sentTo, { onSuccess: closeScreen }));
  return (
    <ScreenLayout
      title={t('emailReport')}
      subtitle={formatIdentityLine(patient)}
      header="close"
      footer={
        <Button
          label={t('email.send')}
          icon="send"
          isBusy={isPending}
          isDisabled={isUnverified}
          onPress={submitForm}
        />
      }
    >
      <VerificationBanner />
      {!isOnline && <Banner tone="neutral" icon="cloud-off" message={t('email.offline')} />}
      {error && <Banner tone="danger" message={t(getFailureKey(error))} />}
      {isMoved && (
        <Banner tone="warning" message={t('email.moved', { email: replacedReport?.sentTo })} />
      )}
      <Card>
        <FormTextField
          control={control}
          name="sentTo"
          label={t('email.recipient')}
          hint={t('email.recipientHint')}
          {...EMAIL_KEYBOARD_PROPS}
        />
        {patientEmail !== null && (
          <Button
            label={t('email.usePatientAddress')}
            variant="secondary"
            onPress={() => selectRecipient(patientEmail)}
          />
        )}
      </Card>
      <RecentRecipients onSelect={selectRecipient} />
      <AttachmentCard session={session} />
      <Typography variant="secondary">{t('email.privacy', { email: account.email })}</Typography>
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}
