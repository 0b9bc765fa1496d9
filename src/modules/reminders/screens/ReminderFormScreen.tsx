import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeletedPatient } from '@/src/modules/patients/components/DeletedPatient';
import { ReminderFields } from '@/src/modules/reminders/components/ReminderFields';
import {
  buildReminderFormSchema,
  getInitialValues,
  type ReminderFormValues,
} from '@/src/modules/reminders/reminder-form';
import { insertReminder, saveReminderEdit } from '@/src/modules/reminders/reminders-repository';
import type { Patient } from '@/src/records/patient';
import type { Reminder } from '@/src/records/reminder';
import { formatIdentityLine } from '@/src/shared/format/patient-text';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { DestructiveButton } from '@/src/shared/ui/DestructiveButton';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useSaveAndLeave } from '@/src/shared/ui/use-save-and-leave';

type ReminderFormProps = { patient: Patient; reminder: Reminder | null };

function ReminderForm({ patient, reminder }: ReminderFormProps): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigation();
  const { createId } = useStore();
  const [initialReminder] = useState(reminder);
  const form = useForm({
    resolver: zodResolver(buildReminderFormSchema()),
    defaultValues: getInitialValues(initialReminder),
  });
  const { guard, saveAndLeave, writeError } = useSaveAndLeave(form.formState.isDirty);
  const timeZone = reminder?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

  function saveReminder(values: ReminderFormValues): void {
    saveAndLeave((writer) => {
      if (initialReminder) {
        saveReminderEdit(writer, initialReminder, values);
      } else {
        insertReminder(writer, { ...values, id: createId(), patientId: patient.id, timeZone });
      }
    });
  }

  function closeForm(): void {
    guard.allowLeave();
    navigation.goBack();
  }

  return (
    <ScreenLayout
      title={t(reminder ? 'form.editTitle' : 'form.newTitle')}
      subtitle={formatIdentityLine(patient)}
      header="close"
      gutter="narrow"
      footer={
        <>
          {writeError ? <Banner tone="danger" message={writeError} /> : null}
          <Button label={t('common:save')} onPress={form.handleSubmit(saveReminder)} />
        </>
      }
    >
      <ReminderFields form={form} timeZone={timeZone} />
      {reminder && (
        <DestructiveButton
          label={t('delete.action')}
          title={t('delete.title')}
          message={t('delete.message')}
          operation={(writer) => writer.deleteRecord('reminder', reminder.id)}
          onSaved={closeForm}
        />
      )}
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}

export function ReminderFormScreen({ route }: RootScreenProps<'ReminderForm'>): ReactElement {
  const { t } = useTranslation('reminders');
  const { patientId, reminderId } = route.params;
  const patient = useRecord('patient', patientId);
  const reminder = useRecord('reminder', reminderId);

  if (patient === null) return <DeletedPatient />;
  if (reminderId !== undefined && reminder === null) {
    return (
      <ScreenLayout title={t('form.editTitle')}>
        <EmptyState icon="notifications-off" tone="neutral" title={t('form.deletedTitle')} />
      </ScreenLayout>
    );
  }
  return <ReminderForm key={reminderId} patient={patient} reminder={reminder} />;
}
