import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlowTrial } from '@/src/modules/spirometry/flow-trial';
import type {
  ManoeuvreDefinition,
  ReviewChart,
  ReviewMessage,
  TestState,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import { ChartView } from '@/src/shared/charts/ChartView';
import { Badge } from '@/src/shared/ui/Badge';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { TableCard } from '@/src/shared/ui/results/TableCard';
import { TileRow } from '@/src/shared/ui/results/TileRow';
import { Row } from '@/src/shared/ui/Row';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { useWindowSizeClass } from '@/src/shared/ui/use-window-size-class';

type TrialReviewProps = { definition: ManoeuvreDefinition; state: TestState; trial: FlowTrial };

function MessageBanner({ badges, ...bannerProps }: ReviewMessage): ReactElement {
  return (
    <Banner {...bannerProps}>
      {badges && (
        <Row isWrapping>
          {badges.map((label) => (
            <Badge key={label} isOnTint tone={bannerProps.tone} label={label} />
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
      {charts.length > 1 && (
        <SegmentedControl
          label={t('review.chart')}
          options={charts.map(({ label }, index) => ({ label, value: index }))}
          value={chartIndex}
          onChange={setChartIndex}
        />
      )}
      <ChartView buildChart={charts[chartIndex].buildChart} />
    </Card>
  );
}

export function TrialReview({ definition, state, trial }: TrialReviewProps): ReactElement {
  const { isShort } = useWindowSizeClass();
  const { messages, charts, tiles, table } = useMemo(
    () => definition.reviewTrial(trial, state),
    [definition, trial, state],
  );

  return (
    <>
      {messages.map((message) => (
        <MessageBanner key={message.title} {...message} />
      ))}
      {/* Below the chart, the values would be outside a short window. */}
      {isShort && <TileRow tiles={tiles} />}
      {charts.length > 0 && <ChartCard charts={charts} />}
      {!isShort && <TileRow tiles={tiles} />}
      {table && <TableCard table={table} />}
    </>
  );
}
