import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { SPEED_BANDS, SYRINGE_VOLUME_L } from '@/src/clinical/calibration/syringe-check';
import type { CheckStroke } from '@/src/records/calibration-check';
import { chartColors, colors, radii, textStyles } from '@/src/shared/theme/tokens';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

// The content of a TextInput is a native prop, which Reanimated can set. That of a Text is not.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

const MARKER_WIDTH = 8;

export function VolumeGauge({ volumeL }: { volumeL: SharedValue<number> }): ReactElement {
  const { t } = useTranslation('calibration');
  const animatedProps = useAnimatedProps(() => {
    const text = `${volumeL.get().toFixed(2)} L`;
    return { text, defaultValue: text };
  });
  const fillStyle = useAnimatedStyle(() => ({
    width: `${100 * Math.min(1, volumeL.get() / SYRINGE_VOLUME_L)}%`,
  }));

  return (
    <Stack gap="tiny">
      <AnimatedTextInput
        readOnly
        aria-label={t('live.volume')}
        underlineColorAndroid={colors.transparent}
        animatedProps={animatedProps}
        style={styles.volume}
      />
      <View aria-hidden style={styles.volumeTrack}>
        <Animated.View style={[styles.volumeFill, fillStyle]} />
      </View>
    </Stack>
  );
}

type FlowGaugeProps = { flowLps: SharedValue<number>; speed: CheckStroke['speed'] };

/** The scale ends at minLps + maxLps, which centres the band. */
export function FlowGauge({ flowLps, speed }: FlowGaugeProps): ReactElement {
  const { t } = useTranslation('calibration');
  const { minLps, maxLps } = SPEED_BANDS[speed];
  const scaleLps = minLps + maxLps;
  const markerStyle = useAnimatedStyle(() => ({
    left: `${100 * Math.min(1, flowLps.get() / scaleLps)}%`,
  }));

  return (
    <Stack gap="small">
      <View aria-hidden style={styles.flowTrack}>
        <View style={[styles.band, { width: `${(100 * (maxLps - minLps)) / scaleLps}%` }]} />
        <Animated.View style={[styles.marker, markerStyle]} />
      </View>
      <Row justify="space-between">
        <Typography variant="caption">{t('live.tooSlow')}</Typography>
        <Typography variant="captionStrong">{t('live.band', { minLps, maxLps })}</Typography>
        <Typography variant="caption">{t('live.tooFast')}</Typography>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  volume: {
    ...textStyles.display,
    color: colors.primary,
    textAlign: 'center',
    padding: 0,
    pointerEvents: 'none',
  },
  volumeTrack: {
    height: 10,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  volumeFill: { height: '100%', backgroundColor: colors.accent },
  flowTrack: {
    height: 24,
    borderRadius: radii.control,
    alignItems: 'center',
    backgroundColor: colors.track,
  },
  band: {
    height: '100%',
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.success,
    backgroundColor: chartColors.normal,
  },
  marker: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
