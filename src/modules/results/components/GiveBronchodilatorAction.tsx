import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { isUsableBaseline } from '@/src/clinical/bronchodilator/create-bd-test';
import { findBdTestInProgress } from '@/src/modules/sessions/patient-tests-repository';
import type { SessionDetails } from '@/src/records/session-details';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Icon } from '@/src/shared/ui/Icon';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';
import { useNow } from '@/src/shared/ui/use-now';

const t = getTranslator('results');

type GiveBronchodilatorActionProps = { details: SessionDetails; isProminent?: boolean };

/** Renders nothing unless details can become the pre session of a new bronchodilator test. */
export function GiveBronchodilatorAction({
  details,
  isProminent,
}: GiveBronchodilatorActionProps): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const now = useNow();
  const { id: sessionId, patientId } = details.session;
  const openTest = useLocalQuery(findBdTestInProgress, patientId, now);
  if (openTest !== null || !isUsableBaseline(details, now)) return null;

  const label = t('screen.giveBronchodilator');
  const openDoseStep = (): void => navigation.navigate('GiveBronchodilator', { sessionId });
  if (!isProminent) return <Button label={label} variant="secondary" onPress={openDoseStep} />;
  return (
    <Card variant="tinted" aria-label={label} onPress={openDoseStep}>
      <Row gap="compact">
        <Icon name="medication" size="large" color="primary" />
        <Stack gap="none" flex={1}>
          <Typography variant="section" color="primary">
            {label}
          </Typography>
          <Typography variant="secondary" color="text">
            {t('screen.giveBronchodilatorHint')}
          </Typography>
        </Stack>
        <Icon name="chevron-right" color="primary" />
      </Row>
    </Card>
  );
}
