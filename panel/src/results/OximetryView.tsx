import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Headline } from '@/panel/src/results/Headline';
import { KeyValueCard } from '@/panel/src/results/KeyValueCard';
import { CHART_HEIGHT_PX, ChartFigure } from '@/panel/src/ui/ChartFigure';
import { getOximetryContext, getOximetrySamples } from '@/src/clinical/oximetry/evaluate-oximetry';
import type { SessionDetails } from '@/src/records/session-details';
import { buildHeartRateChart, buildSpo2Chart } from '@/src/shared/charts/oximetry-charts';
import type { TileModel } from '@/src/shared/presentation/display-models';
import { presentOximetry } from '@/src/shared/presentation/oximetry/present-oximetry';
import { buildSessionRows } from '@/src/shared/presentation/session/session-rows';

function TileRow({ tiles }: { tiles: TileModel[] }): ReactElement {
  return (
    <dl className="row">
      {tiles.map(({ label, value, tone }) => (
        <div key={label} className="tile" data-tone={tone}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

export function OximetryView({ details }: { details: SessionDetails }): ReactElement {
  const { t } = useTranslation(['oximetry', 'results']);
  const { session, trials } = details;
  const model = presentOximetry(details);
  const chartOptions = {
    samples: getOximetrySamples(trials),
    context: getOximetryContext(session),
    height: CHART_HEIGHT_PX,
  };

  return (
    <>
      <Headline headline={model.headline} notices={model.notices} comment={session.comment} />
      <div className="columns">
        <div className="stack">
          <TileRow tiles={model.tiles} />
          <KeyValueCard title={t('section.sitToStand')} rows={model.sitToStandRows} />
          <KeyValueCard title={t('section.summary')} rows={model.summaryRows} />
          <KeyValueCard title={t('section.recording')} rows={model.recordingRows} />
        </div>
        <div className="stack">
          <section className="card stack">
            <ChartFigure buildChart={(width) => buildSpo2Chart({ ...chartOptions, width })} />
            <ChartFigure buildChart={(width) => buildHeartRateChart({ ...chartOptions, width })} />
          </section>
          <KeyValueCard title={t('results:section.session')} rows={buildSessionRows(session)} />
        </div>
      </div>
      <p className="caption">{model.footnote}</p>
    </>
  );
}
