import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/src/shared/theme/tokens';
import { getProgressAccessibilityProps, getProgressPercent } from '@/src/shared/ui/progress';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  trackColor?: ColorName;
};

export function ProgressBar({
  progress,
  label,
  trackColor = 'track',
}: ProgressBarProps): ReactElement {
  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[styles.fill, { width: `${getProgressPercent(progress)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 10, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
});
