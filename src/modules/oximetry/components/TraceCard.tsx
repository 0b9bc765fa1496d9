import { type ReactElement, useCallback } from 'react';

import type { OximetryContext, OximetrySample } from '@/src/records/oximetry';
import { ChartView } from '@/src/shared/charts/ChartView';
import { buildHeartRateChart, buildSpo2Chart } from '@/src/shared/charts/oximetry-charts';
import { Card } from '@/src/shared/ui/Card';

const SPO2_CHART_HEIGHT_PX = 190;
const HEART_RATE_CHART_HEIGHT_PX = 130;

type TraceCardProps = {
  samples: readonly OximetrySample[];
  context: OximetryContext;
  hasHeartRate: boolean;
};

export function TraceCard({ samples, context, hasHeartRate }: TraceCardProps): ReactElement {
  const buildSpo2Trace = useCallback(
    (width: number) => buildSpo2Chart({ width, height: SPO2_CHART_HEIGHT_PX, samples, context }),
    [samples, context],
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
