import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import {
  createLiveCurve,
  type Extent,
  type Projection,
} from '@/src/modules/spirometry/live/live-curve';
import type { LivePlot } from '@/src/modules/spirometry/live/live-plots';
import type { TrialRecorder } from '@/src/modules/spirometry/live/trial-recorder';
import { useFrameValue } from '@/src/modules/spirometry/live/use-frame-value';
import type { Paint } from '@/src/shared/charts/chart';
import { ChartView } from '@/src/shared/charts/ChartView';
import type { Plot } from '@/src/shared/charts/plot';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EndMarker = Animated.createAnimatedComponent(Circle);

const MIN_HEIGHT = 84;
const END_MARKER_RADIUS = 5;

type CommonProps = { recorder: TrialRecorder; paint: Paint };

type LiveCurveProps = CommonProps & {
  chart: Plot;
  projection: Projection;
  onOverflow: (requiredExtent: Extent) => void;
};

function LiveCurve({
  recorder,
  paint,
  chart,
  projection,
  onOverflow,
}: LiveCurveProps): ReactElement {
  const updateCurve = useMemo(() => createLiveCurve(chart, projection), [chart, projection]);
  const curve = useFrameValue(recorder, updateCurve);
  const pathProps = useAnimatedProps(() => ({ d: curve.get().pathData }));
  const markerProps = useAnimatedProps(() => {
    const { x, y } = curve.get().endPosition;
    return { cx: x, cy: y };
  });

  useEffect(
    () =>
      recorder.subscribe(() => {
        const { requiredExtent } = updateCurve(recorder.getState());
        if (requiredExtent) onOverflow(requiredExtent);
      }),
    [recorder, updateCurve, onOverflow],
  );

  return (
    <>
      <AnimatedPath {...paint} animatedProps={pathProps} />
      <EndMarker r={END_MARKER_RADIUS} fill={paint.stroke} animatedProps={markerProps} />
    </>
  );
}

/** Fills its share of the parent's height. It renders again only when the curve exceeds an axis. */
export function LiveChart({ plot, ...curveProps }: CommonProps & { plot: LivePlot }): ReactElement {
  const [height, setHeight] = useState(0);
  const [extent, setExtent] = useState(plot.initialExtent);
  const buildChart = useCallback(
    (width: number) => plot.buildChart({ width, height }, extent),
    [plot, height, extent],
  );

  return (
    <View
      style={{ flexGrow: plot.heightWeight, flexBasis: MIN_HEIGHT }}
      testID="live-display"
      onLayout={({ nativeEvent }) => setHeight(Math.floor(nativeEvent.layout.height))}
    >
      <View style={[StyleSheet.absoluteFill, styles.chart]}>
        {/* The chart is built once, in the task after layout, at its final height. */}
        {height > 0 && (
          <ChartView buildChart={buildChart}>
            {(chart) => (
              <LiveCurve {...curveProps} chart={chart} projection={plot} onOverflow={setExtent} />
            )}
          </ChartView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { justifyContent: 'center' } });
