import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/panel/src/data/account-context';
import { useLiveRecords } from '@/panel/src/data/use-live-records';
import { inferRefSet } from '@/panel/src/patients/infer-ref-set';
import { TrendFigure } from '@/panel/src/patients/TrendFigure';
import { buildSessionsQuery } from '@/panel/src/sessions/session-queries';
import { LiveContent } from '@/panel/src/ui/LiveContent';
import { SegmentedControl } from '@/panel/src/ui/SegmentedControl';
import type { TrendParameter } from '@/src/clinical/trend/build-trend';
import { DEFAULT_TREND_PERIOD, getPeriodStart } from '@/src/clinical/trend/trend-period';
import { sessionSchema, type Session } from '@/src/records/session';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import {
  presentTrend,
  TREND_PARAMETER_OPTIONS,
  TREND_PERIOD_OPTIONS,
  type TrendModel,
} from '@/src/shared/presentation/trend/present-trend';

export function TrendCard({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation(['trends', 'panel']);
  const [parameter, setParameter] = useState<TrendParameter>('FEV1');
  const [period, setPeriod] = useState(DEFAULT_TREND_PERIOD);
  const [now] = useState(() => new Date());
  const query = buildSessionsQuery(useAccount(), { patientId, since: getPeriodStart(period, now) });
  const sessionsState = useLiveRecords(query, sessionSchema);

  function buildModel(sessions: Session[]): TrendModel {
    const refSet = inferRefSet(sessions);
    return presentTrend(sessions, { parameter, period, refSet, now }, DEFAULT_UNITS);
  }

  return (
    <section className="card stack">
      <div className="row spread">
        <h2>{t('panel:trend.title')}</h2>
        <div className="row">
          <SegmentedControl
            label={t('parameter')}
            options={TREND_PARAMETER_OPTIONS}
            value={parameter}
            onChange={setParameter}
          />
          <SegmentedControl
            label={t('period')}
            options={TREND_PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
        </div>
      </div>
      <LiveContent state={sessionsState}>
        {(sessions) => <TrendFigure model={buildModel(sessions)} />}
      </LiveContent>
    </section>
  );
}
