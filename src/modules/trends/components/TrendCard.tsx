import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrendParameter } from '@/src/clinical/trend/build-trend';
import { DEFAULT_TREND_PERIOD } from '@/src/clinical/trend/trend-period';
import { TrendPlot } from '@/src/modules/trends/components/TrendPlot';
import { useTrendModel } from '@/src/modules/trends/use-trend-model';
import {
  TREND_PARAMETER_OPTIONS,
  TREND_PERIOD_OPTIONS,
} from '@/src/shared/presentation/trend/present-trend';
import { Banner } from '@/src/shared/ui/Banner';
import { Card } from '@/src/shared/ui/Card';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';

export function TrendCard({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation('trends');
  const [parameter, setParameter] = useState<TrendParameter>('FEV1');
  const [period, setPeriod] = useState(DEFAULT_TREND_PERIOD);
  const model = useTrendModel(patientId, parameter, period);

  return (
    <Card padding="compact">
      <SegmentedControl
        label={t('parameter')}
        options={TREND_PARAMETER_OPTIONS}
        value={parameter}
        onChange={setParameter}
      />
      {model.points.length > 0 && <TrendPlot model={model} />}
      {model.notices.map((notice) => (
        <Banner key={notice} tone="neutral" message={notice} />
      ))}
      <SegmentedControl
        label={t('period')}
        options={TREND_PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
    </Card>
  );
}
