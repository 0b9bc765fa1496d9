import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { compareSessions, type Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import { SessionLinks } from '@/src/modules/bronchodilator/components/SessionLinks';
import { buildComparisonSeries } from '@/src/shared/charts/session-series';
import { presentComparison } from '@/src/shared/presentation/bronchodilator/present-comparison';
import { useUnits } from '@/src/shared/store/use-units';
import { ForcedCurvesCard } from '@/src/shared/ui/results/ForcedCurvesCard';
import { HeadlineCard } from '@/src/shared/ui/results/HeadlineCard';
import { KeyValueCard } from '@/src/shared/ui/results/KeyValueCard';
import { NoticeList } from '@/src/shared/ui/results/NoticeList';
import { TableCard } from '@/src/shared/ui/results/TableCard';
import { ZScoreCard } from '@/src/shared/ui/results/ZScoreCard';
import { Typography } from '@/src/shared/ui/Typography';

export function ComparisonSections({
  bdTest,
  pre,
  post,
}: Pick<Comparison, 'bdTest' | 'pre' | 'post'>): ReactElement {
  const { t } = useTranslation('comparison');
  const units = useUnits();
  const comparison = compareSessions(bdTest, pre, post);
  const model = presentComparison(comparison, units);

  return (
    <>
      <HeadlineCard headline={model.headline} />
      <NoticeList notices={model.notices} />
      <TableCard table={model.table} />
      <ForcedCurvesCard
        series={buildComparisonSeries(comparison)}
        predictedFvcL={comparison.changes.FVC.predicted}
        units={units}
      />
      <ZScoreCard rows={model.zScoreRows} />
      <KeyValueCard
        title={t('section.interpretation')}
        rows={model.interpretationRows}
        layout="stacked"
      />
      <KeyValueCard title={t('section.guidelines')} rows={model.guidelineRows} layout="stacked" />
      <Typography variant="caption">{model.footnote}</Typography>
      <SessionLinks sessions={post ? [pre.session, post.session] : [pre.session]} />
      <KeyValueCard title={t('section.dose')} rows={model.doseRows} />
    </>
  );
}
