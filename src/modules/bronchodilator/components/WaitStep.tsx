import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountdownRing } from '@/src/modules/bronchodilator/components/CountdownRing';
import { EditDoseDialog } from '@/src/modules/bronchodilator/components/EditDoseDialog';
import { EndTestButton } from '@/src/modules/bronchodilator/components/EndTestButton';
import { ExactAlarmBanner } from '@/src/modules/bronchodilator/components/ExactAlarmBanner';
import { SessionLinks } from '@/src/modules/bronchodilator/components/SessionLinks';
import { StartPostDialog } from '@/src/modules/bronchodilator/components/StartPostDialog';
import { useIsWaitComplete } from '@/src/modules/bronchodilator/use-countdown';
import type { WaitText } from '@/src/modules/bronchodilator/wait-text';
import { PatientScreenLayout } from '@/src/modules/results/components/PatientScreenLayout';
import type { BdTest } from '@/src/records/bd-test';
import type { SessionDetails } from '@/src/records/session-details';
import { createPatientListParams, type RootNavigation } from '@/src/shared/navigation/routes';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { ListCard } from '@/src/shared/ui/ListCard';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

type WaitStepProps = { bdTest: BdTest; pre: SessionDetails; waitText: WaitText };

export function WaitStep({ bdTest, pre, waitText }: WaitStepProps): ReactElement {
  const { t } = useTranslation(['bronchodilator', 'comparison']);
  const navigation = useNavigation<RootNavigation>();
  const isComplete = useIsWaitComplete(bdTest);
  const [dialog, setDialog] = useState<'startPost' | 'editDose' | null>(null);
  const closeDialog = (): void => setDialog(null);

  const footer = isComplete ? (
    <Button label={t('wait.start')} onPress={() => setDialog('startPost')} />
  ) : (
    <Button
      label={t('wait.leave')}
      onPress={() => navigation.popTo('Tabs', createPatientListParams())}
    />
  );

  return (
    <PatientScreenLayout title={t('comparison:title')} patientId={bdTest.patientId} footer={footer}>
      <Card variant="leading">
        <Stack gap="compact" align="center">
          <Typography role="heading" variant="section" align="center">
            {t(isComplete ? 'wait.complete' : 'wait.remaining')}
          </Typography>
          <CountdownRing bdTest={bdTest} size="large" />
          <Typography variant="bodyStrong">{waitText.deadline}</Typography>
        </Stack>
        {!isComplete && (
          <>
            <Typography variant="secondary" align="center">
              {t('wait.hint')}
            </Typography>
            <Button
              label={t('wait.override')}
              variant="text"
              onPress={() => setDialog('startPost')}
            />
          </>
        )}
      </Card>
      {!isComplete && <ExactAlarmBanner />}
      <ListCard
        title={waitText.dose}
        subtitle={t('dose.edit')}
        leading={<IconSquare icon="medication" />}
        hasChevron
        onPress={() => setDialog('editDose')}
      />
      <SessionLinks sessions={[pre.session]} />
      <EndTestButton bdTestId={bdTest.id} />
      {dialog === 'startPost' && <StartPostDialog bdTest={bdTest} onClose={closeDialog} />}
      {dialog === 'editDose' && <EditDoseDialog bdTest={bdTest} pre={pre} onClose={closeDialog} />}
    </PatientScreenLayout>
  );
}
