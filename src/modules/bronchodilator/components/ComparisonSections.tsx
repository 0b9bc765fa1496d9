import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { compareSessions, type Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import { SessionLinks } from '@/src/modules/bronchodilator/components/SessionLinks';
import { CorrectionButton } from '@/src/modules/results/components/CorrectionButton';
import type { ResultContent } from '@/src/modules/results/components/ResultLayout';
import { ChangeCard } from '@/src/modules/trends/components/ChangeCard';
import { buildComparisonSeries } from '@/src/shared/charts/session-series';
import { splitComparisonTable } from '@/src/shared/presentation/bronchodilator/comparison-table';
import { presentComparison } from '@/src/shared/presentation/bronchodilator/present-comparison';
import { DeferredSections } from '@/src/shared/ui/DeferredSections';
import { ForcedCurvesCard } from '@/src/shared/ui/results/ForcedCurvesCard';
import { HeadlineCard } from '@/src/shared/ui/results/HeadlineCard';
import { KeyValueCard } from '@/src/shared/ui/results/KeyValueCard';
import { NoticeList } from '@/src/shared/ui/results/NoticeList';
import { TableCard } from '@/src/shared/ui/results/TableCard';
import { ZScoreCard } from '@/src/shared/ui/results/ZScoreCard';
import { Typography } from '@/src/shared/ui/Typography';

type ComparisonSectionsProps = Pick<Comparison, 'bdTest' | 'pre' | 'post'> &
  Pick<ResultContent, 'units' | 'commonSections'>;

export function ComparisonSections({
  bdTest,
  pre,
  post,
  units,
  commonSections,
}: ComparisonSectionsProps): ReactElement {
  const { t } = useTranslation('comparison');
  const comparison = compareSessions(bdTest, pre, post);
  const model = presentComparison(comparison, units);
  const sessions = post ? [pre.session, post.session] : [pre.session];
  const tables = splitComparisonTable(model.table);

  return (
    <>
      <HeadlineCard headline={model.headline} />
      <NoticeList notices={model.notices} />
      <TableCard table={tables.main} />
      <DeferredSections>
        <ChangeCard sessions={sessions} />
        <ForcedCurvesCard
          series={buildComparisonSeries(comparison)}
          predictedFvcL={comparison.changes.FVC.predicted}
          units={units}
        />
        <ZScoreCard rows={model.zScoreRows} />
        <TableCard title={t('section.flows')} table={tables.flows} />
        <KeyValueCard title={t('section.quality')} rows={model.qualityRows} layout="stacked" />
        <CorrectionButton session={pre.session} routeName="TrialReview" />
        <KeyValueCard title={t('section.guidelines')} rows={model.guidelineRows} layout="stacked" />
        <Typography variant="caption">{model.footnote}</Typography>
        <SessionLinks sessions={sessions} />
        <KeyValueCard title={t('section.dose')} rows={model.doseRows} />
        {commonSections}
      </DeferredSections>
    </>
  );
}
