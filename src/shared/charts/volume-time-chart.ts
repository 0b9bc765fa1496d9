import { toSeconds } from '@/src/clinical/signal/units';
import { FLOW_SAMPLE_RATE_HZ } from '@/src/records/trial-fields';
import { buildAxis, getTickCount, roundRange, roundRangeMax } from '@/src/shared/charts/axis';
import type { Primitive } from '@/src/shared/charts/chart';
import {
  drawSeries,
  findExhaledRange,
  type ForcedSeries,
  getLegendEntries,
  getOriginVolumeL,
  hasSamples,
  SERIES_PAINTS,
  summarizeSeries,
} from '@/src/shared/charts/forced-series';
import { drawLegend } from '@/src/shared/charts/legend';
import {
  buildPlotChart,
  createPlot,
  getPlotSize,
  type Plot,
  type PlotChart,
} from '@/src/shared/charts/plot';
import {
  applyScale,
  findRange,
  mergeRanges,
  type Range,
  type Scale,
  shiftScale,
} from '@/src/shared/charts/scale';
import { createHorizontalLine, createStroke } from '@/src/shared/charts/shapes';
import { buildTracePath } from '@/src/shared/charts/trace-path';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { colors } from '@/src/shared/theme/tokens';

const PREDICTED_PAINT = createStroke(colors.textSecondary, 1, '1 4');
const MINUS_SIGN_WIDTH_PX = 8;

type CommonOptions = {
  width: number;
  height: number;
  units: Units;
  /** The axes cover at least these ranges, which leaves room for a live curve. */
  minTimeRangeS?: Range;
  minVolumeRangeL?: Range;
};

type VolumeTimeOptions = CommonOptions & {
  series: readonly ForcedSeries[];
  predictedFvcL?: number | null;
};

type SpirogramOptions = CommonOptions & {
  /** Cumulative volume in L, expiration positive, as a trial stores it. */
  volumeSamples: readonly number[];
};

const t = getTranslator('charts');

function fitPlot(
  timeExtent: Range,
  volumeExtent: Range,
  options: CommonOptions,
  isSigned: boolean,
): Plot {
  const size = getPlotSize(options);
  const unit = options.units.volume;
  const timeTicks = { tickCount: getTickCount(size.width, 'horizontal') };
  const volumeTicks = { tickCount: getTickCount(size.height, 'vertical'), unit };
  const volumeRange = isSigned
    ? roundRange(volumeExtent, volumeTicks)
    : roundRangeMax(volumeExtent, volumeTicks);
  return createPlot(
    size,
    buildAxis(t('axis.time'), roundRangeMax(timeExtent, timeTicks), timeTicks),
    buildAxis(t('axis.volume', { unit }), volumeRange, volumeTicks),
    isSigned ? MINUS_SIGN_WIDTH_PX : 0,
  );
}

/** Returns the scale from a sample index to a pixel, with originS at time 0. */
function createIndexScale(timeScale: Scale, originS: number): Scale {
  return { ...shiftScale(timeScale, originS), factor: timeScale.factor / FLOW_SAMPLE_RATE_HZ };
}

/** Draws forced expirations, aligned at their back-extrapolated time zero. */
export function buildVolumeTimeChart(options: VolumeTimeOptions): PlotChart {
  const {
    predictedFvcL,
    minTimeRangeS = { min: 0, max: 6 },
    minVolumeRangeL = { min: 0, max: 1 },
  } = options;
  const series = options.series.filter(hasSamples);
  const timeRanges = series.map(({ trial }) => ({
    min: toSeconds(trial.expirationStartIndex) - trial.timeZeroS,
    max: toSeconds(trial.expirationEndIndex) - trial.timeZeroS,
  }));
  const volumeRanges = series.map(({ trial }) => findExhaledRange(trial, trial.expirationEndIndex));
  const volumeExtent = mergeRanges([
    minVolumeRangeL,
    { min: 0, max: predictedFvcL ?? 0 },
    ...volumeRanges,
  ]);
  const plot = fitPlot(mergeRanges([minTimeRangeS, ...timeRanges]), volumeExtent, options, false);

  const curves = drawSeries(series, (trial) => ({
    xValues: null,
    yValues: trial.volumeSamples,
    firstIndex: trial.expirationStartIndex,
    lastIndex: trial.expirationEndIndex,
    xScale: createIndexScale(plot.xScale, trial.timeZeroS),
    yScale: shiftScale(plot.yScale, getOriginVolumeL(trial)),
  }));
  const predictedLines = predictedFvcL
    ? [createHorizontalLine(applyScale(plot.yScale, predictedFvcL), plot.bounds, PREDICTED_PAINT)]
    : [];
  const predictedEntries = predictedFvcL
    ? [{ label: t('predictedFvc'), paint: PREDICTED_PAINT }]
    : [];
  const legend = drawLegend(
    [...getLegendEntries(series), ...predictedEntries],
    plot.bounds,
    'bottom',
  );
  return buildPlotChart(plot, {
    foreground: [...predictedLines, ...curves, ...legend],
    summary: summarizeSeries('volumeTime', series, options.units),
  });
}

/**
 * Draws a whole recording. By the convention for slow spirometry, inspiration goes up: the chart's
 * yScale and minVolumeRangeL take inhaled volume, which is the negative of a volume sample.
 */
export function buildSpirogramChart(options: SpirogramOptions): PlotChart {
  const {
    volumeSamples,
    minTimeRangeS = { min: 0, max: 10 },
    minVolumeRangeL = { min: -1, max: 1 },
  } = options;
  const durationS = toSeconds(volumeSamples.length);
  const { min, max } = findRange(volumeSamples);
  const volumeExtent = mergeRanges([minVolumeRangeL, { min: -max, max: -min }]);
  const plot = fitPlot(
    mergeRanges([minTimeRangeS, { min: 0, max: durationS }]),
    volumeExtent,
    options,
    true,
  );

  const pathData = buildTracePath({
    xValues: null,
    yValues: volumeSamples,
    firstIndex: 0,
    lastIndex: volumeSamples.length - 1,
    xScale: createIndexScale(plot.xScale, 0),
    yScale: { ...plot.yScale, factor: -plot.yScale.factor },
  });
  const curve: Primitive = { kind: 'path', d: pathData, ...SERIES_PAINTS.current };
  return buildPlotChart(plot, {
    foreground: [curve],
    summary: t('summary.spirogram', {
      seconds: Math.round(durationS),
      volume: formatQuantity(max - min, options.units.volume),
    }),
  });
}
