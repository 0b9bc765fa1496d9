import type { ForcedTrial } from '@/src/records/forced-trial';
import { buildAxis, getTickCount, roundRange, roundRangeMax } from '@/src/shared/charts/axis';
import {
  drawSeries,
  findExhaledRange,
  type ForcedSeries,
  getLegendEntries,
  getOriginVolumeL,
  hasSamples,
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
import { findRange, mergeRanges, type Range, shiftScale } from '@/src/shared/charts/scale';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';

/** ATS/ERS 2019: 2 L/s and 1 L have the same length, so the shape of a curve is comparable. */
const FLOW_LPS_PER_LITRE = 2;

type FlowVolumeOptions = {
  width: number;
  maxHeight: number;
  units: Units;
  series: readonly ForcedSeries[];
  hasInspiratoryLimb?: boolean;
  /** The axes cover at least these ranges, which leaves room for a live curve. */
  minFlowRangeLps?: Range;
  minVolumeRangeL?: Range;
};

const t = getTranslator('charts');

/** The inspiration after the blow ends at the lowest cumulative volume. */
function findInspirationEndIndex({
  volumeSamples,
  expirationEndIndex,
  fivcL,
}: ForcedTrial): number {
  if (fivcL === null) return expirationEndIndex;
  return volumeSamples.indexOf(
    findRange(volumeSamples, expirationEndIndex).min,
    expirationEndIndex,
  );
}

/** Uses the largest scale at which both ranges fit, then extends the volume axis to the width. */
function fitPlot(volumeExtent: Range, flowExtent: Range, options: FlowVolumeOptions): Plot {
  const { units, hasInspiratoryLimb } = options;
  const { width, height: maxHeight } = getPlotSize({
    width: options.width,
    height: options.maxHeight,
  });
  const volumeTicks = { tickCount: getTickCount(width, 'horizontal'), unit: units.volume };
  const flowTicks = { tickCount: getTickCount(maxHeight, 'vertical'), unit: units.flow };
  const volumeRange = roundRangeMax(volumeExtent, volumeTicks);
  const flowRange = hasInspiratoryLimb
    ? roundRange(flowExtent, flowTicks)
    : roundRangeMax(flowExtent, flowTicks);

  const flowSpanL = (flowRange.max - flowRange.min) / FLOW_LPS_PER_LITRE;
  const pixelsPerLitre = Math.min(
    width / (volumeRange.max - volumeRange.min),
    maxHeight / flowSpanL,
  );
  const height = flowSpanL * pixelsPerLitre;
  const fullVolumeRange = { min: volumeRange.min, max: volumeRange.min + width / pixelsPerLitre };

  return createPlot(
    { width, height },
    buildAxis(
      t('axis.volume', { unit: units.volume }),
      mergeRanges([volumeRange, fullVolumeRange]),
      volumeTicks,
    ),
    buildAxis(t('axis.flow', { unit: units.flow }), flowRange, {
      ...flowTicks,
      tickCount: getTickCount(height, 'vertical'),
    }),
  );
}

export function buildFlowVolumeChart(options: FlowVolumeOptions): PlotChart {
  const { minFlowRangeLps = { min: 0, max: 2 }, minVolumeRangeL = { min: 0, max: 1 } } = options;
  const series = options.series.filter(hasSamples);
  const getLastIndex = (trial: ForcedTrial): number =>
    options.hasInspiratoryLimb ? findInspirationEndIndex(trial) : trial.expirationEndIndex;

  const volumeRanges = series.map(({ trial }) => findExhaledRange(trial, getLastIndex(trial)));
  const flowRanges = series.map(({ trial }) =>
    findRange(trial.flowSamples, trial.expirationStartIndex, getLastIndex(trial)),
  );
  const plot = fitPlot(
    mergeRanges([minVolumeRangeL, ...volumeRanges]),
    mergeRanges([minFlowRangeLps, ...flowRanges]),
    options,
  );

  const curves = drawSeries(series, (trial) => ({
    xValues: trial.volumeSamples,
    yValues: trial.flowSamples,
    firstIndex: trial.expirationStartIndex,
    lastIndex: getLastIndex(trial),
    xScale: shiftScale(plot.xScale, getOriginVolumeL(trial)),
    yScale: plot.yScale,
  }));
  return buildPlotChart(plot, {
    foreground: [...curves, ...drawLegend(getLegendEntries(series), plot.bounds, 'top')],
    summary: summarizeSeries('flowVolume', series, options.units),
  });
}
