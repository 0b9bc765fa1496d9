import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderCard } from '@/src/modules/reminders/components/ReminderCard';
import { listReminders } from '@/src/modules/reminders/reminders-repository';
import type { Patient } from '@/src/records/patient';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Section } from '@/src/shared/ui/Section';
import { Typography } from '@/src/shared/ui/Typography';

export function ReminderSection({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const navigation = useNavigation<RootNavigation>();
  const reminders = useLocalQuery(listReminders, patient.id);

  function openForm(reminderId?: string): void {
    navigation.navigate('ReminderForm', { patientId: patient.id, reminderId });
  }

  return (
    <Section
      title={t('title')}
      action={
        <Button variant="link" label={t('common:add')} aria-label={t('add')} onPress={openForm} />
      }
    >
      {reminders.length === 0 && (
        <Card>
          <Typography variant="secondary">{t('empty')}</Typography>
        </Card>
      )}
      {reminders.length > 0 && !patient.companionLinked && (
        <Banner tone="warning" icon="link-off" message={t('notLinked')} />
      )}
      {reminders.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} onPress={() => openForm(reminder.id)} />
      ))}
    </Section>
  );
}
