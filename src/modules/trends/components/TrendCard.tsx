import { useMemo, useState, type ReactElement } from 'react';

import type { TrendSelection } from '@/src/clinical/trend/build-trend';
import type { ParameterChange, TestHistory } from '@/src/clinical/trend/compare-tests';
import { selectInitialTrend } from '@/src/clinical/trend/trend-defaults';
import { getPeriodStart } from '@/src/clinical/trend/trend-period';
import { TrendPlot } from '@/src/modules/trends/components/TrendPlot';
import { listHomeSessions } from '@/src/modules/trends/trends-repository';
import { getTranslator } from '@/src/shared/i18n/i18n';
import {
  listParameterOptions,
  listPeriodOptions,
  presentTrend,
} from '@/src/shared/presentation/trend/present-trend';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useUnits } from '@/src/shared/store/use-units';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { Checkbox } from '@/src/shared/ui/Checkbox';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { useNow } from '@/src/shared/ui/use-now';

const t = getTranslator('trends');

type TrendCardProps = {
  patientId: string;
  history: TestHistory;
  latestChange: ParameterChange | null;
};

export function TrendCard({ patientId, history, latestChange }: TrendCardProps): ReactElement {
  const units = useUnits();
  const now = useNow();
  // Until the clinician changes a control, the selection follows the sessions that sync adds.
  const [userSelection, setSelection] = useState<TrendSelection | null>(null);
  const selection = useMemo(
    () => userSelection ?? selectInitialTrend(history, now, latestChange),
    [userSelection, history, now, latestChange],
  );
  const homeSessions = useLocalQuery(
    listHomeSessions,
    patientId,
    getPeriodStart(selection.period, now),
  );
  const model = useMemo(
    () =>
      presentTrend(
        [...history.sessions, ...homeSessions],
        { ...selection, refSet: history.refSet, now },
        units,
      ),
    [history, homeSessions, selection, now, units],
  );

  return (
    <Card padding="compact">
      <SegmentedControl
        label={t('parameter')}
        options={listParameterOptions()}
        value={selection.parameter}
        onChange={(parameter) => setSelection({ ...selection, parameter })}
      />
      {model.points.length > 0 && <TrendPlot model={model} />}
      {model.notices.map((notice) => (
        <Banner key={notice} tone="neutral" message={notice} />
      ))}
      <SegmentedControl
        label={t('period')}
        options={listPeriodOptions()}
        value={selection.period}
        onChange={(period) => setSelection({ ...selection, period })}
      />
      {model.hasHomeTests && (
        <Checkbox
          label={t('showHomeTests')}
          isChecked={selection.includesHomeTests}
          onChange={(includesHomeTests) => setSelection({ ...selection, includesHomeTests })}
        />
      )}
    </Card>
  );
}
