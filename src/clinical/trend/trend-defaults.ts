import { isAfterBronchodilator } from '@/src/clinical/bronchodilator/withholding';
import type { TrendSelection } from '@/src/clinical/trend/build-trend';
import {
  findLatestChange,
  selectLeadingParameter,
  type TestHistory,
} from '@/src/clinical/trend/compare-tests';
import { listMeasurements } from '@/src/clinical/trend/measurements';
import { getPeriodStart, type TrendPeriod } from '@/src/clinical/trend/trend-period';

const INITIAL_PERIODS: readonly TrendPeriod[] = ['6m', '1y'];

/**
 * The period is the shortest from 6 months that contains the last two supervised tests and the
 * baseline of the latest change.
 */
export function selectInitialTrend(
  history: TestHistory,
  now: Date,
  latestChange = findLatestChange(history),
): TrendSelection {
  const parameter = selectLeadingParameter(history.diagnoses);
  const startTimes = listMeasurements(history.sessions, parameter)
    .filter(({ session }) => session.isSupervised && !isAfterBronchodilator(session))
    .map(({ session }) => session.startedAt)
    .sort()
    .slice(-2)
    .concat(latestChange?.earlier.startedAt ?? []);
  const period = INITIAL_PERIODS.find((candidate) => {
    const periodStart = getPeriodStart(candidate, now);
    return startTimes.every((startedAt) => startedAt >= periodStart);
  });
  return { parameter, period: period ?? 'all', includesHomeTests: true };
}
