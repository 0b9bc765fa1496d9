import type { ReactElement } from 'react';

import { CHART_HEIGHT_PX, ChartFigure } from '@/panel/src/ui/ChartFigure';
import { findResult, type Result } from '@/src/records/result';
import { buildFlowVolumeChart } from '@/src/shared/charts/flow-volume-chart';
import type { ForcedSeries } from '@/src/shared/charts/forced-series';
import { buildVolumeTimeChart } from '@/src/shared/charts/volume-time-chart';
import { DEFAULT_UNITS } from '@/src/shared/format/units';

const FLOW_VOLUME_MAX_HEIGHT_PX = 420;

type CurvesCardProps = { series: ForcedSeries[]; results: Result[] };

export function CurvesCard({ series, results }: CurvesCardProps): ReactElement | null {
  if (series.length === 0) return null;
  const options = { series, units: DEFAULT_UNITS };
  const predictedFvcL = findResult(results, 'FVC')?.predicted;

  return (
    <section className="card stack">
      <ChartFigure
        buildChart={(width) =>
          buildFlowVolumeChart({ ...options, width, maxHeight: FLOW_VOLUME_MAX_HEIGHT_PX })
        }
      />
      <ChartFigure
        buildChart={(width) =>
          buildVolumeTimeChart({ ...options, width, height: CHART_HEIGHT_PX, predictedFvcL })
        }
      />
    </section>
  );
}
