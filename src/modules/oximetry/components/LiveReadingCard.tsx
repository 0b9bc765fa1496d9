import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OximeterReading } from '@/src/lib/bluetooth/device-link';
import { presentLiveReading } from '@/src/modules/oximetry/present-live-reading';
import type { OximetryContext } from '@/src/records/oximetry';
import { MISSING_VALUE } from '@/src/shared/format/numbers';
import { formatSpo2Target } from '@/src/shared/presentation/oximetry/oximetry-format';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { ProgressRing } from '@/src/shared/ui/ProgressRing';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';
import { useWindowSizeClass } from '@/src/shared/ui/use-window-size-class';

type LiveReadingCardProps = {
  reading: OximeterReading | null;
  context: OximetryContext;
  elapsedS: number;
  isExercising: boolean;
};

export function LiveReadingCard({
  reading,
  context,
  elapsedS,
  isExercising,
}: LiveReadingCardProps): ReactElement {
  const { t } = useTranslation('oximetry');
  const { isShort } = useWindowSizeClass();
  const { spo2, heartRate, perfusionIndex, message, tone } = presentLiveReading(reading, context);
  const isLongValue = spo2 !== null && spo2.length > '100%'.length;
  const spo2Label = t('live.spo2Label', { value: spo2 ?? t('live.noValue') });
  const heartRateLabel = t('live.heartRateLabel', {
    value: heartRate ? t('heartRate', { value: heartRate }) : t('live.noValue'),
  });

  return (
    <Card variant="leading" padding="compact">
      <Row gap="none" justify="space-evenly" isWrapping>
        <ProgressRing
          progress={elapsedS / context.plannedDurationS}
          label={t('live.progress')}
          size={isShort ? 'medium' : 'large'}
        >
          <Stack accessible role="group" aria-label={spo2Label} gap="none" align="center">
            <Typography variant="label">{t('live.spo2')}</Typography>
            <Typography
              variant={isShort || isLongValue ? 'largeValue' : 'display'}
              color={tone === 'warning' || tone === 'danger' ? tone : 'primary'}
            >
              {spo2 ?? MISSING_VALUE}
            </Typography>
          </Stack>
          <Typography variant="caption">
            {isExercising
              ? t('live.stopLimit')
              : t('live.target', { target: formatSpo2Target(context.spo2Target) })}
          </Typography>
        </ProgressRing>
        <Stack>
          <Stack accessible role="group" aria-label={heartRateLabel} gap="none" align="center">
            <Typography variant="label">{t('live.heartRate')}</Typography>
            <Typography variant="largeValue" color="info">
              {heartRate ?? MISSING_VALUE}
            </Typography>
            <Typography variant="caption">{t('live.heartRateUnit')}</Typography>
          </Stack>
          {perfusionIndex !== null && (
            <Stack accessible gap="none" align="center">
              <Typography variant="caption">{t('live.perfusionIndex')}</Typography>
              <Typography variant="value">{perfusionIndex}</Typography>
            </Stack>
          )}
        </Stack>
      </Row>
      <Banner tone={tone} message={message} />
    </Card>
  );
}
