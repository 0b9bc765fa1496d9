import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartFigure } from '@/panel/src/ui/ChartFigure';
import { buildZScoreChart } from '@/src/shared/charts/z-score-chart';
import type { ZScoreRowModel } from '@/src/shared/presentation/display-models';

export function ZScoreCard({ rows }: { rows: ZScoreRowModel[] }): ReactElement | null {
  const { t } = useTranslation('results');
  if (rows.length === 0) return null;

  return (
    <section className="card stack tight">
      <h3>{t('section.zScores')}</h3>
      <ChartFigure buildChart={(width) => buildZScoreChart({ width, rows })} />
    </section>
  );
}
