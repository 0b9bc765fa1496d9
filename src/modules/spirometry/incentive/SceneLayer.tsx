import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';

const FADE = { duration: 150 };
const BOUNCE = { duration: 500, dampingRatio: 0.45 };
const HIDDEN_SCALE = 0.4;

type SceneLayerProps = {
  /** The centre of a square, which is the origin for children. */
  x: number;
  y: number;
  radius: number;
  releasedCount: SharedValue<number>;
  minCount: number;
  maxCount?: number;
  children: ReactNode;
};

/** SVG content that springs into view while releasedCount is from minCount to maxCount. */
export function SceneLayer({
  x,
  y,
  radius,
  releasedCount,
  minCount,
  maxCount = Infinity,
  children,
}: SceneLayerProps): ReactElement {
  const isVisible = useDerivedValue(
    () => releasedCount.get() >= minCount && releasedCount.get() <= maxCount,
  );
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible.get() ? 1 : 0, FADE),
    transform: [{ scale: withSpring(isVisible.get() ? 1 : HIDDEN_SCALE, BOUNCE) }],
  }));
  const size = 2 * radius;

  return (
    <Animated.View style={[styles.layer, { left: x - radius, top: y - radius }, visibilityStyle]}>
      <Svg width={size} height={size} viewBox={`${-radius} ${-radius} ${size} ${size}`}>
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
