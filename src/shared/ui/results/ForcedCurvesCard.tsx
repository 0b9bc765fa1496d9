import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';

import { ChartView } from '@/src/shared/charts/ChartView';
import { buildFlowVolumeChart } from '@/src/shared/charts/flow-volume-chart';
import type { ForcedSeries } from '@/src/shared/charts/forced-series';
import { buildVolumeTimeChart } from '@/src/shared/charts/volume-time-chart';
import type { Units } from '@/src/shared/format/units';
import { Card } from '@/src/shared/ui/Card';

const FLOW_VOLUME_MAX_HEIGHT = 420;
const VOLUME_TIME_HEIGHT = 200;

type ForcedCurvesCardProps = {
  series: readonly ForcedSeries[];
  predictedFvcL: number | null;
  units: Units;
  hasInspiratoryLimb?: boolean;
};

function ForcedCurves(props: ForcedCurvesCardProps): ReactElement | null {
  if (props.series.length === 0) return null;

  return (
    <Card padding="compact">
      <ChartView
        buildChart={(width) =>
          buildFlowVolumeChart({ ...props, maxHeight: FLOW_VOLUME_MAX_HEIGHT, width })
        }
      />
      <ChartView
        buildChart={(width) =>
          buildVolumeTimeChart({ ...props, height: VOLUME_TIME_HEIGHT, width })
        }
      />
    </Card>
  );
}

/**
 * The flow-volume curve above the volume-time curve. Renders nothing without series. Equal props
 * skip the render, because each save of a comment gives the screen a new session object.
 */
export const ForcedCurvesCard = memo(ForcedCurves, isEqual);
