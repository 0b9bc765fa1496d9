import type { ReactElement } from 'react';

import { compareSessions, type Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import { SessionLinks } from '@/src/modules/bronchodilator/components/SessionLinks';
import { CorrectionButton } from '@/src/modules/results/components/CorrectionButton';
import type { ResultContent } from '@/src/modules/results/components/ResultLayout';
import { ChangeCard } from '@/src/modules/trends/components/ChangeCard';
import type { Session } from '@/src/records/session';
import { buildComparisonSeries } from '@/src/shared/charts/session-series';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { buildPhoneComparisonTable } from '@/src/shared/presentation/bronchodilator/comparison-table';
import {
  presentComparisonDetails,
  presentComparisonSummary,
} from '@/src/shared/presentation/bronchodilator/present-comparison';
import { DeferredSections } from '@/src/shared/ui/DeferredSections';
import { ForcedCurvesCard } from '@/src/shared/ui/results/ForcedCurvesCard';
import { HeadlineCard } from '@/src/shared/ui/results/HeadlineCard';
import { KeyValueCard } from '@/src/shared/ui/results/KeyValueCard';
import { NoticeList } from '@/src/shared/ui/results/NoticeList';
import { TableCard } from '@/src/shared/ui/results/TableCard';
import { ZScoreCard } from '@/src/shared/ui/results/ZScoreCard';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('comparison');

type CommonProps = Pick<ResultContent, 'units' | 'commonSections'>;

function DetailSections({
  comparison,
  sessions,
  units,
  commonSections,
}: CommonProps & { comparison: Comparison; sessions: Session[] }): ReactElement {
  const model = presentComparisonDetails(comparison, units);

  return (
    <DeferredSections>
      <ForcedCurvesCard
        series={buildComparisonSeries(comparison)}
        predictedFvcL={comparison.changes.FVC.predicted}
        units={units}
      />
      <ZScoreCard rows={model.zScoreRows} />
      <TableCard
        title={t('section.flows')}
        table={buildPhoneComparisonTable(comparison, units, 'flows')}
      />
      <KeyValueCard title={t('section.quality')} rows={model.qualityRows} layout="stacked" />
      <CorrectionButton session={comparison.pre.session} routeName="TrialReview" />
      <KeyValueCard title={t('section.guidelines')} rows={model.guidelineRows} layout="stacked" />
      <Typography variant="caption">{model.footnote}</Typography>
      <SessionLinks sessions={sessions} />
      <KeyValueCard title={t('section.dose')} rows={model.doseRows} />
      {commonSections}
    </DeferredSections>
  );
}

export function ComparisonSections({
  bdTest,
  pre,
  post,
  ...commonProps
}: CommonProps & Pick<Comparison, 'bdTest' | 'pre' | 'post'>): ReactElement {
  const { units } = commonProps;
  const comparison = compareSessions(bdTest, pre, post);
  const { headline, notices } = presentComparisonSummary(comparison, units);
  const sessions = post ? [pre.session, post.session] : [pre.session];

  return (
    <>
      <HeadlineCard headline={headline} />
      <NoticeList notices={notices} />
      <TableCard table={buildPhoneComparisonTable(comparison, units, 'main')} />
      <DeferredSections>
        <ChangeCard sessions={sessions} />
        <DetailSections comparison={comparison} sessions={sessions} {...commonProps} />
      </DeferredSections>
    </>
  );
}
