import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextSpeed, SPEED_BANDS } from '@/src/clinical/calibration/syringe-check';
import type { SpirometerConnection } from '@/src/lib/bluetooth/device-link';
import { FlowGauge, VolumeGauge } from '@/src/modules/calibration/components/StrokeGauges';
import { buildStrokeTable } from '@/src/modules/calibration/present-strokes';
import {
  type CheckEndHandler,
  useSyringeStream,
} from '@/src/modules/calibration/use-syringe-stream';
import { CHECK_STROKE_COUNT } from '@/src/records/calibration-check';
import { playHaptic } from '@/src/shared/feedback/haptics';
import { useBackgroundListener } from '@/src/shared/feedback/use-background-listener';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { TableCard } from '@/src/shared/ui/results/TableCard';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { Typography } from '@/src/shared/ui/Typography';

type LiveCheckViewProps = { connection: SpirometerConnection; onEnd: CheckEndHandler };

export function LiveCheckView({ connection, onEnd }: LiveCheckViewProps): ReactElement {
  const { t } = useTranslation(['calibration', 'spirometry']);
  const { step, zeroFault, volumeL, flowLps } = useSyringeStream(connection, onEnd);
  const { strokes = [], direction, speedFault } = step ?? {};
  const speed = direction && getNextSpeed(strokes, direction);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useBackgroundListener(() => onEnd(strokes, 'interrupted'));
  // Closing goes through onEnd, so that an inaccurate stroke is stored as a failed check.
  usePreventRemove(true, () => onEnd(strokes, null));
  useEffect(() => {
    if (direction) playHaptic('prompt');
  }, [direction]);

  function getHint(): string {
    if (!step) return zeroFault ? t(`spirometry:zeroRetry.${zeroFault}`) : t('live.zeroingHint');
    if (!speed) return t('live.returnHint');
    return t('live.strokeHint', { count: SPEED_BANDS[speed].durationS });
  }

  return (
    <ScreenLayout
      header="close"
      gutter="narrow"
      title={t('title')}
      subtitle={t('live.strokeNumber', { number: strokes.length + 1, total: CHECK_STROKE_COUNT })}
      footerVariant="plain"
      footer={<Button variant="text" label={t('live.end')} onPress={() => onEnd(strokes, null)} />}
    >
      <Card variant="tinted" padding="compact" gap="none">
        <Typography role="heading" variant="largeValue" color="primary" align="center">
          {direction ? t(`live.prompt.${direction}.${speed ?? 'return'}`) : t('live.zeroing')}
        </Typography>
        <Typography variant="secondary" align="center">
          {getHint()}
        </Typography>
        {speedFault && (
          <Typography role="alert" variant="label" color="warning" align="center">
            {t(`live.speedFault.${speedFault}`)}
          </Typography>
        )}
      </Card>
      <Card variant="leading" padding="medium" gap="medium">
        <VolumeGauge volumeL={volumeL} />
        {speed !== null && <FlowGauge flowLps={flowLps} speed={speed ?? 'low'} />}
      </Card>
      <TableCard table={buildStrokeTable(strokes)} />
    </ScreenLayout>
  );
}
