import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/modules/auth/account-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Card } from '@/src/shared/ui/Card';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export function AccountCard(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { uid, email } = useAccount();
  // On a new phone, the profile is missing until the first sync.
  const clinician = useRecord('clinician', uid);

  return (
    <Card variant="leading" padding="medium">
      <Row gap="compact">
        <IconSquare icon="person" size="large" />
        <Stack gap="none" flex={1}>
          {clinician && (
            <>
              <Typography variant="cardTitle">
                {t(`auth:professions.${clinician.profession}`)}
              </Typography>
              <Typography variant="secondary">
                {t('licence', { licenceNo: clinician.licenceNo })}
              </Typography>
            </>
          )}
          <Typography variant="secondary">{email}</Typography>
        </Stack>
      </Row>
    </Card>
  );
}
