import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlowTrial } from '@/src/modules/spirometry/flow-trial';
import type {
  ManoeuvreDefinition,
  ReviewChart,
  FaultMessage,
  TestState,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { canAddTrial } from '@/src/modules/spirometry/review-actions';
import { ChartView } from '@/src/shared/charts/ChartView';
import { usePatientPhrase } from '@/src/shared/feedback/patient-language';
import { Badge } from '@/src/shared/ui/Badge';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { TableCard } from '@/src/shared/ui/results/TableCard';
import { TileRow } from '@/src/shared/ui/results/TileRow';
import { Row } from '@/src/shared/ui/Row';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { Typography } from '@/src/shared/ui/Typography';

type TrialReviewProps = { definition: ManoeuvreDefinition; state: TestState; trial: FlowTrial };

function FaultBanner({
  message,
  hasAdvice,
}: {
  message: FaultMessage;
  hasAdvice: boolean;
}): ReactElement {
  const { t } = useTranslation('spirometry');
  const { tone, title, advice, explanation, badges } = message;
  const { text, englishText } = usePatientPhrase(advice);

  return (
    <Banner
      tone={tone}
      title={title}
      message={hasAdvice ? t('language.say', { text }) : explanation}
    >
      {hasAdvice && englishText ? (
        <Typography variant="caption" color="text">
          {englishText}
        </Typography>
      ) : null}
      {badges && (
        <Row isWrapping>
          {badges.map((label) => (
            <Badge key={label} isOnTint tone={tone} label={label} />
          ))}
        </Row>
      )}
    </Banner>
  );
}

function ChartCard({ charts }: { charts: ReviewChart[] }): ReactElement {
  const { t } = useTranslation('spirometry');
  const preferredIndex = charts.findIndex(({ isPreferred }) => isPreferred);
  const [chartIndex, setChartIndex] = useState(Math.max(0, preferredIndex));

  return (
    <Card padding="compact">
      <ChartView buildChart={charts[chartIndex].buildChart} />
      {charts.length > 1 && (
        <SegmentedControl
          label={t('review.chart')}
          options={charts.map(({ label }, index) => ({ label, value: index }))}
          value={chartIndex}
          onChange={setChartIndex}
        />
      )}
    </Card>
  );
}

export function TrialReview({ definition, state, trial }: TrialReviewProps): ReactElement {
  const { messages, charts, tiles, table } = useMemo(
    () => definition.reviewTrial(trial, state),
    [definition, trial, state],
  );

  return (
    <>
      {messages.map((message) =>
        'advice' in message ? (
          <FaultBanner key={message.title} message={message} hasAdvice={canAddTrial(state)} />
        ) : (
          <Banner key={message.title} tone={message.tone} message={message.title} />
        ),
      )}
      <TileRow tiles={tiles} />
      {charts.length > 0 && <ChartCard charts={charts} />}
      {table && <TableCard table={table} />}
    </>
  );
}
