import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceStatusRow } from '@/src/modules/devices/components/DeviceStatusRow';
import { Card } from '@/src/shared/ui/Card';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

export function TrialPreparation({ instruction }: { instruction: string }): ReactElement {
  const { t } = useTranslation('spirometry');
  const steps: { icon: IconName; text: string }[] = [
    { icon: 'airline-seat-recline-normal', text: t('ready.posture') },
    { icon: 'pan-tool', text: t('ready.zeroing') },
    { icon: 'air', text: instruction },
  ];

  return (
    <>
      <Card variant="leading" gap="medium">
        <Typography role="heading" variant="section">
          {t('ready.title')}
        </Typography>
        {steps.map(({ icon, text }) => (
          <Row key={icon} gap="compact">
            <IconSquare icon={icon} />
            <Typography>{text}</Typography>
          </Row>
        ))}
      </Card>
      <DeviceStatusRow kind="spirometer" />
    </>
  );
}
