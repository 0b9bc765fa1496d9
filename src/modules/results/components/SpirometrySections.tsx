import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getObstructionStatus } from '@/src/clinical/interpretation/patterns';
import { BdTestLink } from '@/src/modules/results/components/BdTestLink';
import { CorrectionButton } from '@/src/modules/results/components/CorrectionButton';
import { GiveBronchodilatorAction } from '@/src/modules/results/components/GiveBronchodilatorAction';
import type { ResultContent } from '@/src/modules/results/components/ResultLayout';
import { ChangeCard } from '@/src/modules/trends/components/ChangeCard';
import { findResult } from '@/src/records/result';
import { ChartView } from '@/src/shared/charts/ChartView';
import { buildSessionSeries, findBestSlowTrial } from '@/src/shared/charts/session-series';
import { buildSpirogramChart } from '@/src/shared/charts/volume-time-chart';
import {
  presentSpirometryDetails,
  presentSpirometrySummary,
} from '@/src/shared/presentation/spirometry/present-spirometry';
import { Card } from '@/src/shared/ui/Card';
import { DeferredSections } from '@/src/shared/ui/DeferredSections';
import { ForcedCurvesCard } from '@/src/shared/ui/results/ForcedCurvesCard';
import { HeadlineCard, ValueHeadlineCard } from '@/src/shared/ui/results/HeadlineCard';
import { KeyValueCard } from '@/src/shared/ui/results/KeyValueCard';
import { NoticeList } from '@/src/shared/ui/results/NoticeList';
import { TableCard } from '@/src/shared/ui/results/TableCard';
import { ZScoreCard } from '@/src/shared/ui/results/ZScoreCard';
import { Typography } from '@/src/shared/ui/Typography';

const SPIROGRAM_HEIGHT = 240;

function DetailSections({ details, units, commonSections }: ResultContent): ReactElement {
  const { t } = useTranslation('results');
  const model = presentSpirometryDetails(details, units);
  const volumeSamples = findBestSlowTrial(details)?.volumeSamples;

  return (
    <DeferredSections>
      <ZScoreCard rows={model.zScoreRows} />
      <ForcedCurvesCard
        hasInspiratoryLimb
        series={buildSessionSeries(details)}
        predictedFvcL={findResult(details.results, 'FVC')?.predicted ?? null}
        units={units}
      />
      {volumeSamples && (
        <Card padding="compact">
          <ChartView
            buildChart={(width) =>
              buildSpirogramChart({ width, height: SPIROGRAM_HEIGHT, units, volumeSamples })
            }
          />
        </Card>
      )}
      <KeyValueCard title={t('section.furtherParameters')} rows={model.furtherParameterRows} />
      {details.trials.length > 0 && (
        <TableCard title={t('section.trials')} table={model.trialTable} />
      )}
      {details.trials.length > 0 && (
        <CorrectionButton session={details.session} routeName="TrialReview" />
      )}
      <Typography variant="caption">{model.footnote}</Typography>
      <KeyValueCard title={t('section.preTest')} rows={model.preTestRows} />
      {commonSections}
    </DeferredSections>
  );
}

export function SpirometrySections(content: ResultContent): ReactElement {
  const { details, units } = content;
  const model = presentSpirometrySummary(details, units);
  const { bdPairId, interpretation } = details.session;
  const isObstructed = getObstructionStatus(interpretation) === 'present';
  const LeadingCard = model.headline.grade === null ? ValueHeadlineCard : HeadlineCard;

  return (
    <>
      <LeadingCard headline={model.headline} />
      <NoticeList notices={model.notices} />
      {isObstructed && <GiveBronchodilatorAction details={details} isProminent />}
      {bdPairId !== null && <BdTestLink bdTestId={bdPairId} />}
      {details.results.length > 0 && <TableCard table={model.parameterTable} />}
      {!isObstructed && <GiveBronchodilatorAction details={details} />}
      <DeferredSections>
        <ChangeCard sessions={[details.session]} />
        <DetailSections {...content} />
      </DeferredSections>
    </>
  );
}
