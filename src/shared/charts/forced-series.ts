import { toSampleCount } from '@/src/clinical/signal/units';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { Primitive } from '@/src/shared/charts/chart';
import type { LegendEntry } from '@/src/shared/charts/legend';
import { applyScale, findRange, type Range } from '@/src/shared/charts/scale';
import { createMarker, createStroke } from '@/src/shared/charts/shapes';
import { buildTracePath, type Trace } from '@/src/shared/charts/trace-path';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { chartColors, colors } from '@/src/shared/theme/tokens';

/** Width and dashes tell the styles apart without colour. */
export const SERIES_PAINTS = {
  earlier: createStroke(colors.outline, 1.2),
  earlierPost: createStroke(colors.outline, 1.2, '4 4'),
  current: createStroke(colors.primary, 2.5),
  post: createStroke(colors.info, 2.5, '6 6'),
};

type SeriesStyle = keyof typeof SERIES_PAINTS;

const DRAWING_ORDER: SeriesStyle[] = ['earlier', 'earlierPost', 'current', 'post'];
const FAULT_PAINT = createStroke(chartColors.threshold, 2);
const FAULT_RADIUS_PX = 10;

export type ForcedSeries = {
  trial: ForcedTrial;
  style: SeriesStyle;
  /** Adds the series to the legend. Series with the same label share an entry. */
  label?: string;
  /** Circles each finding that has a time and is not dismissed. */
  hasFaultMarkers?: boolean;
};

const t = getTranslator('charts');

/** The cumulative volume at which the forced expiration starts. */
export function getOriginVolumeL(trial: ForcedTrial): number {
  return trial.volumeSamples[trial.expirationStartIndex];
}

/** The range of the volume exhaled from the start of the expiration to lastIndex. */
export function findExhaledRange(trial: ForcedTrial, lastIndex: number): Range {
  const { min, max } = findRange(trial.volumeSamples, trial.expirationStartIndex, lastIndex);
  return { min: min - getOriginVolumeL(trial), max: max - getOriginVolumeL(trial) };
}

export function hasSamples({ trial }: ForcedSeries): boolean {
  return trial.volumeSamples.length > trial.expirationEndIndex;
}

function drawFaultMarkers(trial: ForcedTrial, trace: Trace): Primitive[] {
  return trial.findings.flatMap(({ timeS, isDismissed }) => {
    if (timeS === null || isDismissed) return [];
    const index = Math.min(
      Math.max(toSampleCount(trial.timeZeroS + timeS), trace.firstIndex),
      trace.lastIndex,
    );
    const x = applyScale(trace.xScale, trace.xValues?.[index] ?? index);
    const y = applyScale(trace.yScale, trace.yValues[index]);
    return createMarker('circle', { x, y }, FAULT_PAINT, FAULT_RADIUS_PX);
  });
}

export function drawSeries(
  series: readonly ForcedSeries[],
  createTrace: (trial: ForcedTrial) => Trace,
): Primitive[] {
  const curves = DRAWING_ORDER.flatMap((style) =>
    series.filter((entry) => entry.style === style),
  ).map(({ trial, style }): Primitive => ({
    kind: 'path',
    d: buildTracePath(createTrace(trial)),
    ...SERIES_PAINTS[style],
  }));
  const markers = series
    .filter((entry) => entry.hasFaultMarkers)
    .flatMap(({ trial }) => drawFaultMarkers(trial, createTrace(trial)));
  return [...curves, ...markers];
}

export function getLegendEntries(series: readonly ForcedSeries[]): LegendEntry[] {
  const stylesByLabel = new Map(series.map(({ label, style }) => [label, style]));
  return [...stylesByLabel].flatMap(([label, style]) =>
    label ? { label, paint: SERIES_PAINTS[style] } : [],
  );
}

/** States the number of curves, and the values of the emphasised ones. */
export function summarizeSeries(
  chartName: 'flowVolume' | 'volumeTime',
  series: readonly ForcedSeries[],
  units: Units,
): string {
  const trialSentences = series
    .filter(({ style }) => style === 'current' || style === 'post')
    .map(({ trial, label }) =>
      t('summary.trial', {
        label: label ?? t('trialLabel', { index: trial.index }),
        pef: formatQuantity(trial.pefLps, units.flow),
        fev1: formatQuantity(trial.fev1L, units.volume),
        fvc: formatQuantity(trial.fvcL, units.volume),
      }),
    );
  return [t(`summary.${chartName}`, { count: series.length }), ...trialSentences].join(' ');
}
