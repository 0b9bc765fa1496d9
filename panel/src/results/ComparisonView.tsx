import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeCard } from '@/panel/src/results/ChangeCard';
import { ForcedCurves } from '@/panel/src/results/ForcedCurves';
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
  const { bdTest, pre, post } = comparison;
  const model = presentComparison(comparison, DEFAULT_UNITS);
  const series = buildComparisonSeries(comparison);

  return (
    <>
      <Headline headline={model.headline} notices={model.notices} comment={bdTest.comment} />
      <ResultTable table={model.table} />
      <div className="columns">
        <div className="stack">
          <ChangeCard sessions={post ? [pre.session, post.session] : [pre.session]} />
          <ZScoreCard rows={model.zScoreRows} />
          <KeyValueCard title={t('section.quality')} rows={model.qualityRows} />
          <KeyValueCard title={t('section.dose')} rows={model.doseRows} />
          <KeyValueCard
            title={t('section.guidelines')}
            rows={model.guidelineRows}
            layout="stacked"
          />
        </div>
        {series.length > 0 && (
          <section className="card stack">
            <ForcedCurves series={series} results={pre.results} />
          </section>
        )}
      </div>
      <p className="caption">{model.footnote}</p>
    </>
  );
}
