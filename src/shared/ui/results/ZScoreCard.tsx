import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartView } from '@/src/shared/charts/ChartView';
import { buildZScoreChart } from '@/src/shared/charts/z-score-chart';
import type { ZScoreRowModel } from '@/src/shared/presentation/display-models';
import { Card } from '@/src/shared/ui/Card';
import { Typography } from '@/src/shared/ui/Typography';

/** Renders nothing without rows. */
export function ZScoreCard({ rows }: { rows: readonly ZScoreRowModel[] }): ReactElement | null {
  const { t } = useTranslation(['results', 'comparison']);
  if (rows.length === 0) return null;

  return (
    <Card>
      <Typography role="heading" variant="bodyStrong">
        {t('section.zScores')}
      </Typography>
      <ChartView buildChart={(width) => buildZScoreChart({ width, rows })} />
      {rows.some(({ postZScore }) => postZScore !== null) && (
        <Typography variant="caption">{t('comparison:markerLegend')}</Typography>
      )}
    </Card>
  );
}
