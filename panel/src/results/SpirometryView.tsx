import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurvesCard } from '@/panel/src/results/CurvesCard';
import { Headline } from '@/panel/src/results/Headline';
import { KeyValueCard } from '@/panel/src/results/KeyValueCard';
import { ResultTable } from '@/panel/src/results/ResultTable';
import { ZScoreCard } from '@/panel/src/results/ZScoreCard';
import { CHART_HEIGHT_PX, ChartFigure } from '@/panel/src/ui/ChartFigure';
import type { SessionDetails } from '@/src/records/session-details';
import { buildSessionSeries, findBestSlowTrial } from '@/src/shared/charts/session-series';
import { buildSpirogramChart } from '@/src/shared/charts/volume-time-chart';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildSessionRows } from '@/src/shared/presentation/session/session-rows';
import { presentSpirometry } from '@/src/shared/presentation/spirometry/present-spirometry';

function SpirogramCard({ volumeSamples }: { volumeSamples: number[] }): ReactElement {
  const options = { volumeSamples, units: DEFAULT_UNITS, height: CHART_HEIGHT_PX };

  return (
    <section className="card">
      <ChartFigure buildChart={(width) => buildSpirogramChart({ ...options, width })} />
    </section>
  );
}

export function SpirometryView({ details }: { details: SessionDetails }): ReactElement {
  const { t } = useTranslation('results');
  const { session, results } = details;
  const model = presentSpirometry(details, DEFAULT_UNITS);
  const slowTrial = findBestSlowTrial(details);

  return (
    <>
      <Headline headline={model.headline} notices={model.notices} comment={session.comment} />
      <div className="columns">
        <div className="stack">
          <ResultTable table={model.parameterTable} />
          <ZScoreCard rows={model.zScoreRows} />
          <ResultTable title={t('section.trials')} table={model.trialTable} />
          <KeyValueCard title={t('section.furtherParameters')} rows={model.furtherParameterRows} />
        </div>
        <div className="stack">
          <CurvesCard series={buildSessionSeries(details)} results={results} />
          {slowTrial && <SpirogramCard volumeSamples={slowTrial.volumeSamples} />}
          <KeyValueCard title={t('section.preTest')} rows={model.preTestRows} />
          <KeyValueCard title={t('section.session')} rows={buildSessionRows(session)} />
        </div>
      </div>
      <p className="caption">{model.footnote}</p>
    </>
  );
}
