import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { HEAD, SEEDS } from '@/src/modules/spirometry/incentive/scene-layout';
import { illustrationColors } from '@/src/shared/theme/illustration-colors';

const WIDTH = 36;
const HEIGHT = 52;
const TUFT_PATH =
  'M18 44V19M18 19L3 13M18 19L6 6M18 19L12 3M18 19V2M18 19L24 3M18 19L30 6M18 19L33 13';
const TUFT_OUTLINE_PATH = 'M18 21L2 14Q5 1 18 1T34 14Z';
const GRAIN_PATH = 'M18 43V49';
const FLUTTER_AMPLITUDE = 9;
const FLIGHT_ANGLE_DEG = 30;

type SeedProps = { index: number; releasedCount: SharedValue<number> };

/** With reduced motion, withTiming ends at once, so a released seed disappears without a flight. */
export function Seed({ index, releasedCount }: SeedProps): ReactElement {
  const { angleDeg, distance, flightX, flightY, flightDurationMs } = SEEDS[index];
  const angleRad = (angleDeg * Math.PI) / 180;
  const position = {
    left: HEAD.x + distance * Math.sin(angleRad) - WIDTH / 2,
    top: HEAD.y - distance * Math.cos(angleRad) - HEIGHT / 2,
  };
  const isReleased = useDerivedValue(() => releasedCount.get() > index);
  const flight = useDerivedValue(() =>
    isReleased.get()
      ? withTiming(1, { duration: flightDurationMs, easing: Easing.out(Easing.quad) })
      : 0,
  );
  const flightStyle = useAnimatedStyle(() => {
    const fraction = flight.get();
    const flutter = FLUTTER_AMPLITUDE * Math.sin(4 * Math.PI * fraction);
    const rotationDeg = interpolate(fraction, [0, 0.4, 1], [angleDeg, FLIGHT_ANGLE_DEG, 0]);
    return {
      opacity: interpolate(fraction, [0, 0.85, 1], [1, 1, 0]),
      transform: [
        { translateX: flightX * fraction },
        { translateY: flightY * fraction + flutter },
        { rotate: `${rotationDeg + flutter}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.seed, position, flightStyle]}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={TUFT_OUTLINE_PATH} fill={illustrationColors.seed} fillOpacity={0.35} />
        <Path
          d={TUFT_PATH}
          stroke={illustrationColors.seed}
          strokeWidth={1.7}
          strokeLinecap="round"
        />
        <Path
          d={GRAIN_PATH}
          stroke={illustrationColors.seedGrain}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ seed: { position: 'absolute' } });
