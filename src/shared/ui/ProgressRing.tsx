import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, colors } from '@/src/shared/theme/tokens';
import { getProgressAccessibilityProps, getProgressPercent } from '@/src/shared/ui/progress';

const RING_SIZES = {
  small: { baseDiameter: 64, strokeWidth: 6 },
  medium: { baseDiameter: 140, strokeWidth: 8 },
  large: { baseDiameter: 200, strokeWidth: 12 },
};

/** The ring grows with its text, up to the width of a small phone. */
const MAX_RING_SCALE = 1.4;

type ProgressRingProps = {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  size?: keyof typeof RING_SIZES;
  color?: ColorName;
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  label,
  size = 'large',
  color = 'accent',
  children,
}: ProgressRingProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { baseDiameter, strokeWidth } = RING_SIZES[size];
  const diameter = baseDiameter * Math.min(fontScale, MAX_RING_SCALE);
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = (circumference * getProgressPercent(progress)) / 100;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View {...getProgressAccessibilityProps(label, progress)} style={StyleSheet.absoluteFill}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={colors.track} />
          {arcLength > 0 && (
            <Circle
              {...circleProps}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
