import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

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
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

const translate = getTranslator('reports');

const formSchema = z.object({
  subject: buildTextSchema({
    maxLength: SUPPORT_SUBJECT_MAX_LENGTH,
    requiredMessage: translate('support.subjectRequired'),
  }),
  message: buildTextSchema({
    maxLength: SUPPORT_MESSAGE_MAX_LENGTH,
    requiredMessage: translate('support.messageRequired'),
  }),
});

export function SupportScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const { email } = useAccount();
  const store = useStore();
  const { commitWrite, writeError } = useLocalWrite();
  // One id for each draft, so that a double tap saves one request.
  const [draftId, setDraftId] = useState(store.createId);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const requests = useLocalQuery(listRecentSupportRequests);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { subject: '', message: '' },
  });
  const guard = useDiscardGuard(formState.isDirty);
  const isAtLimit = hasReachedDailyLimit(requests);

  function startNextDraft(): void {
    setDraftId(store.createId());
    setHasSubmitted(true);
    reset();
    Keyboard.dismiss();
  }

  const submitForm = handleSubmit((values) => {
    const fields = { id: draftId, ownerId: store.ownerId, ...values };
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
      </Card>
      <SupportRequestList requests={requests} />
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}
