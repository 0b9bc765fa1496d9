import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import type { Chart } from '@/src/shared/charts/chart';
import { renderChartSvg } from '@/src/shared/charts/render-chart-svg';

export const CHART_HEIGHT_PX = 260;

type ChartFigureProps<BuiltChart> = {
  buildChart: (width: number) => BuiltChart;
  /** Elements that are positioned over the chart, in its coordinates. */
  children?: (chart: BuiltChart) => ReactNode;
};

/** Draws a chart at the width of its parent. */
export function ChartFigure<BuiltChart extends Chart>({
  buildChart,
  children,
}: ChartFigureProps<BuiltChart>): ReactElement {
  const [width, setWidth] = useState(0);
  const observeWidth = useCallback((element: HTMLDivElement) => {
    const observer = new ResizeObserver(() => setWidth(element.clientWidth));
    observer.observe(element);
    setWidth(element.clientWidth);
    return () => observer.disconnect();
  }, []);
  const chart = width > 0 ? buildChart(width) : null;

  return (
    <div ref={observeWidth} className="chart">
      {/* renderChartSvg escapes all text. */}
      {chart && <div dangerouslySetInnerHTML={{ __html: renderChartSvg(chart) }} />}
      {chart && children?.(chart)}
    </div>
  );
}
