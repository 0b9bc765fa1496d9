import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatCurrentAge } from '@/src/modules/patients/patient-labels';
import type { Patient } from '@/src/records/patient';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatInitials } from '@/src/shared/format/patient-text';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Badge } from '@/src/shared/ui/Badge';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Columns } from '@/src/shared/ui/Columns';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';
import { useNow } from '@/src/shared/ui/use-now';

const t = getTranslator('patients');
const translateResults = getTranslator('results');

export function DemographicsCard({ patient }: { patient: Patient }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const { id: patientId, heightCm, weightKg, diagnoses, studyCode, email } = patient;
  const measurements = [
    t(`sex.${patient.sex}`),
    formatCurrentAge(patient, now),
    t('height', { heightCm }),
  ];
  if (weightKg !== null) measurements.push(t('weight', { weightKg }));
  const birthDetails = [
    t('detail.born', { date: formatCalendarDate(patient.dob) }),
    translateResults(`ethnicity.${patient.ethnicity}`),
  ];

  return (
    <Card gap="compact">
      <Row gap="compact" align="flex-start">
        <Avatar size="large" initials={formatInitials(patient)} />
        <Stack flex={1} gap="tiny">
          <Typography>{measurements.join(SEPARATOR)}</Typography>
          <Typography variant="caption">{birthDetails.join(SEPARATOR)}</Typography>
          {email !== null && <Typography variant="caption">{email}</Typography>}
          <Row isWrapping gap="tiny">
            {diagnoses.map((diagnosis) => (
              <Badge key={diagnosis} tone="primary" label={t(`diagnosis.${diagnosis}`)} />
            ))}
            {studyCode !== null && <Badge label={studyCode} />}
          </Row>
        </Stack>
      </Row>
      <Columns>
        <Button
          label={t('detail.newTest')}
          onPress={() => navigation.navigate('Tabs', { screen: 'TestTab', params: { patientId } })}
        />
        <Button
          label={t('detail.chat')}
          variant="secondary"
          onPress={() => navigation.navigate('ChatThread', { patientId })}
        />
      </Columns>
    </Card>
  );
}
