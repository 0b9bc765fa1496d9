import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import { selectSessionValues } from '@/src/clinical/forced/select-reported-values';
import { summarizeSlowTrials } from '@/src/clinical/slow/summarize-slow-trials';
import type { SessionDetails } from '@/src/records/session-details';
import type { SlowTrial } from '@/src/records/slow-trial';
import { filterTrialsByKind } from '@/src/records/trial';
import type { ForcedSeries } from '@/src/shared/charts/forced-series';
import { getTranslator } from '@/src/shared/i18n/i18n';

const translateResults = getTranslator('results');
const translateComparison = getTranslator('comparison');

/** The best forced trial over the other accepted ones. Empty for any other type of session. */
export function buildSessionSeries(details: SessionDetails): ForcedSeries[] {
  const bestIndex = selectSessionValues(details).bestTrial?.index;
  return filterTrialsByKind(details.trials, 'forced')
    .filter(({ accepted }) => accepted)
    .sort((left, right) => Number(right.index === bestIndex) - Number(left.index === bestIndex))
    .map((trial) =>
      trial.index === bestIndex
        ? { trial, style: 'current', label: translateResults('screen.bestTrial') }
        : { trial, style: 'earlier', label: translateResults('screen.otherTrials') },
    );
}

/** The best trial of each session that has one. */
export function buildComparisonSeries({
  pre,
  post,
}: Pick<Comparison, 'pre' | 'post'>): ForcedSeries[] {
  const preTrial = selectSessionValues(pre).bestTrial;
  const postTrial = post && selectSessionValues(post).bestTrial;
  const series: (ForcedSeries | null)[] = [
    preTrial && { trial: preTrial, style: 'current', label: translateComparison('table.pre') },
    postTrial && { trial: postTrial, style: 'post', label: translateComparison('table.post') },
  ];
  return series.filter((entry) => entry !== null);
}

/** The trial whose trace a slow session shows. Null for any other type of session. */
export function findBestSlowTrial({ trials }: SessionDetails): SlowTrial | null {
  return summarizeSlowTrials(filterTrialsByKind(trials, 'slow'))?.bestTrial ?? null;
}
