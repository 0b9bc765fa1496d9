import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurvesCard } from '@/panel/src/results/CurvesCard';
import { Headline } from '@/panel/src/results/Headline';
import { KeyValueCard } from '@/panel/src/results/KeyValueCard';
import { ResultTable } from '@/panel/src/results/ResultTable';
import { ZScoreCard } from '@/panel/src/results/ZScoreCard';
import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import { buildComparisonSeries } from '@/src/shared/charts/session-series';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { presentComparison } from '@/src/shared/presentation/bronchodilator/present-comparison';

export function ComparisonView({ comparison }: { comparison: Comparison }): ReactElement {
  const { t } = useTranslation('comparison');
  const { bdTest, pre } = comparison;
  const model = presentComparison(comparison, DEFAULT_UNITS);

  return (
    <>
      <Headline headline={model.headline} notices={model.notices} comment={bdTest.comment} />
      <div className="columns">
        <div className="stack">
          <ResultTable table={model.table} />
          <ZScoreCard rows={model.zScoreRows} />
          <KeyValueCard
            title={t('section.interpretation')}
            rows={model.interpretationRows}
            layout="stacked"
          />
          <KeyValueCard
            title={t('section.guidelines')}
            rows={model.guidelineRows}
            layout="stacked"
          />
        </div>
        <div className="stack">
          <CurvesCard series={buildComparisonSeries(comparison)} results={pre.results} />
          <KeyValueCard title={t('section.dose')} rows={model.doseRows} />
        </div>
      </div>
      <p className="caption">{model.footnote}</p>
    </>
  );
}
