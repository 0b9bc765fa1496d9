import { isAfterBronchodilator } from '@/src/clinical/bronchodilator/withholding';
import type { TrendSelection } from '@/src/clinical/trend/build-trend';
import { listMeasurements } from '@/src/clinical/trend/measurements';
import { getPeriodStart, type TrendPeriod } from '@/src/clinical/trend/trend-period';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';

const INITIAL_PERIODS: readonly TrendPeriod[] = ['6m', '1y'];

export function hasFibrosis(diagnoses: Patient['diagnoses']): boolean {
  return diagnoses.includes('ipf') || diagnoses.includes('other_ild');
}

/** Restrictive diseases are monitored by FVC. */
export function selectLeadingParameter(diagnoses: Patient['diagnoses']): 'FEV1' | 'FVC' {
  return hasFibrosis(diagnoses) || diagnoses.includes('neuromuscular') ? 'FVC' : 'FEV1';
}

/** The period is the shortest from 6 months that contains the last two supervised tests. */
export function selectInitialTrend(
  { sessions, diagnoses }: Pick<Patient, 'diagnoses'> & { sessions: readonly Session[] },
  now: Date,
): TrendSelection {
  const parameter = selectLeadingParameter(diagnoses);
  const lastStartTimes = listMeasurements(sessions, parameter)
    .filter(({ session }) => session.isSupervised && !isAfterBronchodilator(session))
    .map(({ session }) => session.startedAt)
    .sort()
    .slice(-2);
  const period = INITIAL_PERIODS.find((candidate) => {
    const periodStart = getPeriodStart(candidate, now);
    return lastStartTimes.every((startedAt) => startedAt >= periodStart);
  });
  return { parameter, period: period ?? 'all', includesHomeTests: true };
}
