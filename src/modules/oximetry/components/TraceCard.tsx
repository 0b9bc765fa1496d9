import { type ReactElement, useCallback } from 'react';

import type { OximetryContext, OximetrySample } from '@/src/records/oximetry';
import { ChartView } from '@/src/shared/charts/ChartView';
import { buildHeartRateChart, buildSpo2Chart } from '@/src/shared/charts/oximetry-charts';
import { Card } from '@/src/shared/ui/Card';
import { useWindowSizeClass } from '@/src/shared/ui/use-window-size-class';

const SPO2_CHART_HEIGHT_PX = 190;
const SHORT_SPO2_CHART_HEIGHT_PX = 120;
const HEART_RATE_CHART_HEIGHT_PX = 130;

type TraceCardProps = {
  samples: readonly OximetrySample[];
  context: OximetryContext;
  hasHeartRate: boolean;
};

export function TraceCard({ samples, context, hasHeartRate }: TraceCardProps): ReactElement {
  const { isShort } = useWindowSizeClass();
  const spo2Height = isShort ? SHORT_SPO2_CHART_HEIGHT_PX : SPO2_CHART_HEIGHT_PX;
  const buildSpo2Trace = useCallback(
    (width: number) => buildSpo2Chart({ width, height: spo2Height, samples, context }),
    [spo2Height, samples, context],
  );
  const buildHeartRateTrace = useCallback(
    (width: number) =>
      buildHeartRateChart({ width, height: HEART_RATE_CHART_HEIGHT_PX, samples, context }),
    [samples, context],
  );

  return (
    <Card padding="compact" gap="small">
      <ChartView buildChart={buildSpo2Trace} />
      {hasHeartRate && <ChartView buildChart={buildHeartRateTrace} />}
    </Card>
  );
}
