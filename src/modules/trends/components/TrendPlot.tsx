import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { openSession } from '@/src/modules/sessions/open-session';
import { TrendPointStepper } from '@/src/modules/trends/components/TrendPointStepper';
import type { Position } from '@/src/shared/charts/chart';
import { ChartView } from '@/src/shared/charts/ChartView';
import {
  buildTrendChart,
  findTouchedPoint,
  type TrendChart,
} from '@/src/shared/charts/trend-chart';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import type { TrendModel } from '@/src/shared/presentation/trend/present-trend';

const CHART_HEIGHT_PX = 190;

/** model must have a point. The first touch on a point selects it, and the second opens its session. */
export function TrendPlot({ model }: { model: TrendModel }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { points } = model;
  const currentPoint = points.find(({ id }) => id === selectedId) ?? points[points.length - 1];
  const buildChart = useCallback(
    (width: number) =>
      buildTrendChart({ ...model, width, height: CHART_HEIGHT_PX, selectedId: currentPoint.id }),
    [model, currentPoint.id],
  );

  function openCurrentSession(): void {
    openSession(navigation, { ...currentPoint, status: 'completed' });
  }

  function handleChartPress(chart: TrendChart, position: Position): void {
    const touchedPoint = findTouchedPoint(chart, position);
    if (touchedPoint === null) return;
    if (touchedPoint.id === selectedId) openCurrentSession();
    else setSelectedId(touchedPoint.id);
  }

  return (
    <>
      <ChartView buildChart={buildChart} onPress={handleChartPress} />
      <TrendPointStepper
        model={model}
        point={currentPoint}
        onSelect={setSelectedId}
        onOpen={openCurrentSession}
      />
    </>
  );
}
