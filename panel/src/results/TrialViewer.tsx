import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ForcedCurves } from '@/panel/src/results/ForcedCurves';
import { CHART_HEIGHT_PX, ChartFigure } from '@/panel/src/ui/ChartFigure';
import { SegmentedControl } from '@/panel/src/ui/SegmentedControl';
import type { SessionDetails } from '@/src/records/session-details';
import { buildSessionSeries, findBestSlowTrial } from '@/src/shared/charts/session-series';
import { buildSpirogramChart } from '@/src/shared/charts/volume-time-chart';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import type { TableModel } from '@/src/shared/presentation/display-models';

const OVERVIEW = 'overview';

function Spirogram({ volumeSamples }: { volumeSamples: number[] }): ReactElement {
  const options = { volumeSamples, units: DEFAULT_UNITS, height: CHART_HEIGHT_PX };
  return <ChartFigure buildChart={(width) => buildSpirogramChart({ ...options, width })} />;
}

function OverviewCurves({ details }: { details: SessionDetails }): ReactElement {
  const slowTrial = findBestSlowTrial(details);
  if (slowTrial) return <Spirogram volumeSamples={slowTrial.volumeSamples} />;
  return <ForcedCurves series={buildSessionSeries(details)} results={details.results} />;
}

type TrialViewerProps = { details: SessionDetails; trialTable: TableModel };

/** Draws the reported curves, or any one trial, excluded ones included. */
export function TrialViewer({ details, trialTable }: TrialViewerProps): ReactElement | null {
  const { t } = useTranslation('results', { keyPrefix: 'curves' });
  // OVERVIEW, or the id of the trial to draw.
  const [choice, setChoice] = useState(OVERVIEW);
  const trials = details.trials.filter((trial) => 'flowSamples' in trial);
  if (trials.length === 0) return null;
  const trial = trials.find(({ id }) => id === choice);
  const row = trial && trialTable.rows[trials.indexOf(trial)];
  const options = [
    { value: OVERVIEW, label: t('overview') },
    ...trials.map(({ id, index }) => ({ value: id, label: String(index) })),
  ];

  return (
    <section className="card stack">
      <div className="row spread">
        <h3>{row?.label ?? t('title')}</h3>
        <SegmentedControl
          label={t('choice')}
          options={options}
          value={choice}
          onChange={setChoice}
        />
      </div>
      {row && <p className="caption">{row.note}</p>}
      {!trial && <OverviewCurves details={details} />}
      {trial?.kind === 'forced' ? (
        <ForcedCurves
          series={[{ trial, style: 'current', hasFaultMarkers: true }]}
          results={details.results}
        />
      ) : (
        trial && <Spirogram volumeSamples={trial.volumeSamples} />
      )}
    </section>
  );
}
