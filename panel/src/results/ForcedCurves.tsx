import type { ReactElement } from 'react';

import { CHART_HEIGHT_PX, ChartFigure } from '@/panel/src/ui/ChartFigure';
import { findResult, type Result } from '@/src/records/result';
import { buildFlowVolumeChart } from '@/src/shared/charts/flow-volume-chart';
import type { ForcedSeries } from '@/src/shared/charts/forced-series';
import { buildVolumeTimeChart } from '@/src/shared/charts/volume-time-chart';
import { DEFAULT_UNITS } from '@/src/shared/format/units';

const FLOW_VOLUME_MAX_HEIGHT_PX = 420;

type ForcedCurvesProps = { series: ForcedSeries[]; results: Result[] };

export function ForcedCurves({ series, results }: ForcedCurvesProps): ReactElement | null {
  if (series.length === 0) return null;
  const options = { series, units: DEFAULT_UNITS };
  const predictedFvcL = findResult(results, 'FVC')?.predicted;

  return (
    <>
      <ChartFigure
        buildChart={(width) =>
          buildFlowVolumeChart({
            ...options,
            width,
            maxHeight: FLOW_VOLUME_MAX_HEIGHT_PX,
            hasInspiratoryLimb: true,
          })
        }
      />
      <ChartFigure
        buildChart={(width) =>
          buildVolumeTimeChart({ ...options, width, height: CHART_HEIGHT_PX, predictedFvcL })
        }
      />
    </>
  );
}
