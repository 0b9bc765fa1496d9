import { useMemo } from 'react';

import type { TrendParameter } from '@/src/clinical/trend/build-trend';
import { getPeriodStart, type TrendPeriod } from '@/src/clinical/trend/trend-period';
import { listTrendSessions } from '@/src/modules/trends/trends-repository';
import { presentTrend, type TrendModel } from '@/src/shared/presentation/trend/present-trend';
import { getRefSet } from '@/src/shared/store/account-settings';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { useUnits } from '@/src/shared/store/use-units';
import { useNow } from '@/src/shared/ui/use-now';

export function useTrendModel(
  patientId: string,
  parameter: TrendParameter,
  period: TrendPeriod,
): TrendModel {
  const refSet = useLocalQuery(getRefSet);
  const units = useUnits();
  const now = useNow();
  const sessions = useLocalQuery(listTrendSessions, patientId, getPeriodStart(period, now));
  return useMemo(
    () => presentTrend(sessions, { parameter, period, refSet, now }, units),
    [sessions, parameter, period, refSet, now, units],
  );
}
