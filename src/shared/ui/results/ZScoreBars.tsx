import { type ReactElement, useCallback } from 'react';

import { ChartView } from '@/src/shared/charts/ChartView';
import { buildZScoreChart } from '@/src/shared/charts/z-score-chart';
import type { ZScoreRowModel } from '@/src/shared/presentation/display-models';

/** Renders nothing without rows. */
export function ZScoreBars({ rows }: { rows: readonly ZScoreRowModel[] }): ReactElement | null {
  const buildChart = useCallback((width: number) => buildZScoreChart({ width, rows }), [rows]);

  return rows.length > 0 ? <ChartView buildChart={buildChart} /> : null;
}
