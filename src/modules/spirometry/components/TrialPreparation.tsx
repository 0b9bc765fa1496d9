import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceStatusRow } from '@/src/modules/devices/components/DeviceStatusRow';
import type { DiscardReason } from '@/src/modules/spirometry/live/use-flow-stream';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

type TrialPreparationProps = { instruction: string; discardReason: DiscardReason | null };

export function TrialPreparation({
  instruction,
  discardReason,
}: TrialPreparationProps): ReactElement {
  const { t } = useTranslation(['spirometry', 'devices']);
  const steps: { icon: IconName; text: string }[] = [
    { icon: 'airline-seat-recline-normal', text: t('ready.posture') },
    { icon: 'pan-tool', text: t('ready.zeroing') },
    { icon: 'air', text: instruction },
  ];

  function formatDiscardReason(reason: DiscardReason): string {
    return reason === 'interrupted' || reason === 'no_blow'
      ? t(`discarded.${reason}`)
      : t(`devices:flowFailure.${reason}`);
  }

  return (
    <>
      {discardReason && (
        <Banner
          tone="danger"
          title={t('discarded.title')}
          message={formatDiscardReason(discardReason)}
        >
          <Typography>{t('discarded.notCounted')}</Typography>
        </Banner>
      )}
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
