import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect, Text } from 'react-native-svg';

import type { Chart, Position, Primitive } from '@/src/shared/charts/chart';
import { fontFamilies } from '@/src/shared/theme/tokens';
import { useContentWidth } from '@/src/shared/ui/use-content-width';

const SHAPE_COMPONENTS = { path: Path, line: Line, rect: Rect, circle: Circle };
const FONT_FAMILIES = { 400: fontFamilies.regular, 600: fontFamilies.semiBold };

type ChartViewProps<BuiltChart> = {
  /** The chart is rebuilt when this function changes, so keep it stable with useCallback. */
  buildChart: (width: number) => BuiltChart;
  onPress?: (chart: BuiltChart, position: Position) => void;
  /** SVG elements in a layer of their own, so animating them does not redraw the chart. */
  children?: (chart: BuiltChart) => ReactNode;
};

function renderPrimitive(primitive: Primitive, index: number): ReactElement {
  if (primitive.kind === 'text') {
    const { kind, text, fontWeight, ...textProps } = primitive;
    return (
      <Text key={index} {...textProps} fontFamily={FONT_FAMILIES[fontWeight]}>
        {text}
      </Text>
    );
  }
  const { kind, ...shapeProps } = primitive;
  const Shape = SHAPE_COMPONENTS[kind];
  return <Shape key={index} {...shapeProps} />;
}

function ChartLayer({ chart, children }: { chart: Chart; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={chart.width} height={chart.height} strokeLinecap="round" strokeLinejoin="round">
        {children}
      </Svg>
    </View>
  );
}

/** Draws a chart at the width of its parent. */
export function ChartView<BuiltChart extends Chart>({
  buildChart,
  onPress,
  children,
}: ChartViewProps<BuiltChart>): ReactElement {
  const width = useContentWidth();
  const chart = useMemo(() => buildChart(width), [buildChart, width]);
  const elements = useMemo(() => chart.primitives.map(renderPrimitive), [chart]);

  return (
    <View
      accessible
      role="img"
      aria-label={chart.summary}
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderRelease={({ nativeEvent }) =>
        onPress?.(chart, { x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
      style={[styles.container, { height: chart.height }]}
    >
      <ChartLayer chart={chart}>{elements}</ChartLayer>
      {children && <ChartLayer chart={chart}>{children(chart)}</ChartLayer>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', overflow: 'hidden' },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
