import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { readErrorLog } from '@/src/lib/error-log/stored-error-log';
import { useAccount } from '@/src/modules/auth/account-context';
import { SupportRequestList } from '@/src/modules/support/components/SupportRequestList';
import {
  hasReachedDailyLimit,
  insertSupportRequest,
  listRecentSupportRequests,
} from '@/src/modules/support/support-repository';
import {
  SUPPORT_DAILY_LIMIT,
  SUPPORT_MESSAGE_MAX_LENGTH,
  SUPPORT_SUBJECT_MAX_LENGTH,
} from '@/src/records/support-request';
import { buildTextSchema } from '@/src/shared/format/field-schemas';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { FormCheckbox } from '@/src/shared/ui/form/FormCheckbox';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';
import { useNow } from '@/src/shared/ui/use-now';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { email } = useAccount();
  const store = useStore();
  const { commitWrite, writeError } = useLocalWrite();
  const { secureStorage } = useServices();
  const { data: storedLog = null } = useQuery({
    queryKey: ['errorLog'],
    queryFn: () => readErrorLog(secureStorage),
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const requests = useLocalQuery(listRecentSupportRequests);
  const formSchema = z.object({
    subject: buildTextSchema({
      maxLength: SUPPORT_SUBJECT_MAX_LENGTH,
      requiredMessage: t('support.subjectRequired'),
    }),
    message: buildTextSchema({
      maxLength: SUPPORT_MESSAGE_MAX_LENGTH,
      requiredMessage: t('support.messageRequired'),
    }),
    isLogAttached: z.boolean(),
  });
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { subject: '', message: '', isLogAttached: false },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const isAtLimit = hasReachedDailyLimit(requests, useNow());

  function startNextDraft(): void {
    setHasSubmitted(true);
    reset();
    Keyboard.dismiss();
  }

  const submitForm = handleSubmit(({ isLogAttached, ...values }) => {
    const errorLog = isLogAttached ? storedLog : null;
    const fields = { id: store.createId(), ownerId: store.ownerId, errorLog, ...values };
    commitWrite((writer) => insertSupportRequest(writer, fields), startNextDraft);
  });

  const footer = (
    <Stack gap="small">
      {writeError && <Banner tone="danger" message={writeError} />}
      {hasSubmitted && !formState.isDirty && (
        <Banner tone="success" message={t('support.submitted')} />
      )}
      <Button label={t('support.send')} icon="send" isDisabled={isAtLimit} onPress={submitForm} />
    </Stack>
  );
  return (
    <ScreenLayout title={t('support.title')} header="back" footer={footer}>
      <Typography variant="secondary">{t('support.description', { email })}</Typography>
      {isAtLimit && (
        <Banner
          tone="warning"
          message={t('support.dailyLimit', { dailyLimit: SUPPORT_DAILY_LIMIT })}
        />
      )}
      <Card gap="medium">
        <FormTextField control={control} name="subject" label={t('support.subject')} />
        <FormTextField
          control={control}
          name="message"
          label={t('support.message')}
          hint={t('support.messageHint')}
          multiline
        />
        {storedLog !== null && (
          <FormCheckbox control={control} name="isLogAttached" label={t('common:attachErrorLog')} />
        )}
      </Card>
      <SupportRequestList requests={requests} />
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}
