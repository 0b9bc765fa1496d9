import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/modules/auth/account-context';
import { useRecord } from '@/src/shared/store/use-local-query';
import { Card } from '@/src/shared/ui/Card';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

export function IdentityCard(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { uid, email } = useAccount();
  // On a new phone, the profile is missing until the first sync.
  const clinician = useRecord('clinician', uid);

  return (
    <Card>
      <Row gap="compact">
        <IconSquare icon="person" size="large" />
        <Stack gap="none" flex={1}>
          <Typography variant="bodyStrong">{email}</Typography>
          {clinician && (
            <Typography variant="secondary">
              {t('profile', {
                profession: t(`auth:professions.${clinician.profession}`),
                licenceNo: clinician.licenceNo,
              })}
            </Typography>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
