import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/panel/src/data/account-context';
import { usePageState } from '@/panel/src/data/page-state';
import { useLiveRecords } from '@/panel/src/data/use-live-records';
import { TrendFigure } from '@/panel/src/patients/TrendFigure';
import { buildTrendQuery } from '@/panel/src/sessions/session-queries';
import { Banner } from '@/panel/src/ui/Banner';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import { SegmentedControl } from '@/panel/src/ui/SegmentedControl';
import { findLatestChange, type TestHistory } from '@/src/clinical/trend/compare-tests';
import { selectInitialTrend } from '@/src/clinical/trend/trend-defaults';
import { getPeriodStart } from '@/src/clinical/trend/trend-period';
import { sessionSchema } from '@/src/records/session';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { summarizeChange } from '@/src/shared/presentation/trend/present-change';
import {
  listParameterOptions,
  listPeriodOptions,
  presentTrend,
} from '@/src/shared/presentation/trend/present-trend';

type TrendCardProps = { patientId: string; history: TestHistory };

export function TrendCard({ patientId, history }: TrendCardProps): ReactElement {
  const { t } = useTranslation(['trends', 'panel']);
  const [now] = useState(() => new Date());
  const [selection, setSelection] = usePageState('trend', selectInitialTrend(history, now));
  const sessionsState = useLiveRecords(
    buildTrendQuery(useAccount(), patientId, getPeriodStart(selection.period, now)),
    sessionSchema,
  );
  const query = { ...selection, refSet: history.refSet, now };
  const model = sessionsState.data && presentTrend(sessionsState.data, query, DEFAULT_UNITS);
  const latestChange = findLatestChange(history);

  return (
    <section className="card stack">
      <div className="row spread">
        <h2>{t('panel:trend.title')}</h2>
        <div className="row">
          {model?.hasHomeTests && (
            <label className="checkbox">
              <input
                type="checkbox"
                checked={selection.includesHomeTests}
                onChange={({ target }) =>
                  setSelection({ ...selection, includesHomeTests: target.checked })
                }
              />
              {t('showHomeTests')}
            </label>
          )}
          <SegmentedControl
            label={t('parameter')}
            options={listParameterOptions()}
            value={selection.parameter}
            onChange={(parameter) => setSelection({ ...selection, parameter })}
          />
          <SegmentedControl
            label={t('period')}
            options={listPeriodOptions()}
            value={selection.period}
            onChange={(period) => setSelection({ ...selection, period })}
          />
        </div>
      </div>
      {latestChange && <Banner {...summarizeChange(latestChange)} />}
      <LiveContent state={{ ...sessionsState, data: model }}>
        {(loadedModel) => <TrendFigure model={loadedModel} />}
      </LiveContent>
    </section>
  );
}
