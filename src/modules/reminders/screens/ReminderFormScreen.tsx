import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { ReminderFields } from '@/src/modules/reminders/components/ReminderFields';
import {
  getInitialValues,
  reminderFormSchema,
  type ReminderFormValues,
} from '@/src/modules/reminders/reminder-form';
import { saveReminder } from '@/src/modules/reminders/reminders-repository';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { DeleteRecordButton } from '@/src/shared/ui/DeleteRecordButton';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

export function ReminderFormScreen({
  navigation,
  route,
}: RootScreenProps<'ReminderForm'>): ReactElement {
  const { patientId, reminderId } = route.params;
  const { t } = useTranslation(['reminders', 'common']);
  const store = useStore();
  const { runWrite, writeError } = useLocalWrite();
  const patient = useRecord('patient', patientId);
  const reminder = useRecord('reminder', reminderId);
  const form = useForm({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: getInitialValues(reminder),
  });
  const isDeleted = patient === null || (reminderId !== undefined && reminder === null);
  const guard = useDiscardGuard(form.formState.isDirty && !isDeleted);
  const timeZone = reminder?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  const title = t(reminderId ? 'form.editTitle' : 'form.newTitle');

  function closeForm(): void {
    guard.allowLeave();
    navigation.goBack();
  }

  function submitForm(values: ReminderFormValues): void {
    // The second press of a double tap arrives after the first has closed the form.
    if (!navigation.isFocused()) return;
    const id = reminderId ?? store.createId();
    runWrite(() => {
      store.runTransaction((writer) =>
        saveReminder(writer, { ...values, id, patientId, timeZone }),
      );
      closeForm();
    });
  }

  function deleteReminder(id: string): void {
    store.runTransaction((writer) => writer.deleteRecord('reminder', id));
    closeForm();
  }

  if (patient === null) return <DeletedPatient />;
  if (isDeleted) {
    return (
      <ScreenLayout title={title}>
        <EmptyState icon="notifications-off" tone="neutral" title={t('form.deletedTitle')} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={title}
      subtitle={formatIdentityLine(patient)}
      gutter="narrow"
      footer={
        <>
          {writeError ? <Banner tone="danger" message={writeError} /> : null}
          <Button label={t('common:save')} onPress={form.handleSubmit(submitForm)} />
        </>
      }
    >
      <ReminderFields form={form} timeZone={timeZone} />
      {reminder && (
        <DeleteRecordButton
          label={t('delete.action')}
          title={t('delete.title')}
          message={t('delete.message')}
          onDelete={() => deleteReminder(reminder.id)}
        />
      )}
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}
