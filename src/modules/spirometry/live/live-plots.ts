import { toSeconds } from '@/src/clinical/signal/units';
import type { Extent, Projection } from '@/src/modules/spirometry/live/live-curve';
import type { LiveFrame } from '@/src/modules/spirometry/live/trial-recorder';
import { buildFlowVolumeChart } from '@/src/shared/charts/flow-volume-chart';
import type { ForcedSeries } from '@/src/shared/charts/forced-series';
import type { PlotChart } from '@/src/shared/charts/plot';
import { buildSpirogramChart, buildVolumeTimeChart } from '@/src/shared/charts/volume-time-chart';
import type { Units } from '@/src/shared/format/units';

const INITIAL_BLOW_DURATION_S = 8;
const INITIAL_SPIROGRAM_DURATION_S = 30;
/** The initial axes fit a blow this much larger than expected. */
const HEADROOM_FACTOR = 1.05;

/** A chart without its live curve, and the projection that draws that curve. */
export type LivePlot = Projection & {
  /** Relative to the other plots of the screen. */
  heightWeight: number;
  initialExtent: Extent;
  buildChart: (size: { width: number; height: number }, extent: Extent) => PlotChart;
};

type PlotOptions = { units: Units; expectedVolumeL: number };
type ForcedPlotOptions = PlotOptions & { series: ForcedSeries[] };

function getExhaledVolumeL({ volumeSamples, plottedRange }: LiveFrame, index: number): number {
  return Math.max(0, volumeSamples[index] - volumeSamples[plottedRange.firstIndex]);
}

export function createFlowVolumePlot({
  units,
  series,
  expectedVolumeL,
  expectedFlowLps,
}: ForcedPlotOptions & { expectedFlowLps: number }): LivePlot {
  return {
    heightWeight: 6,
    initialExtent: {
      x: { min: 0, max: HEADROOM_FACTOR * expectedVolumeL },
      y: { min: 0, max: HEADROOM_FACTOR * expectedFlowLps },
    },
    buildChart: ({ width, height }, { x, y }) =>
      buildFlowVolumeChart({
        width,
        maxHeight: height,
        units,
        series,
        minVolumeRangeL: x,
        minFlowRangeLps: y,
      }),
    getIndexRange: ({ plottedRange }) => plottedRange,
    getX: getExhaledVolumeL,
    getY: ({ flowSamples }, index) => Math.max(0, flowSamples[index]),
  };
}

export function createVolumeTimePlot({
  expectedVolumeL,
  ...chartOptions
}: ForcedPlotOptions & { predictedFvcL: number | null }): LivePlot {
  return {
    heightWeight: 2,
    initialExtent: {
      x: { min: 0, max: INITIAL_BLOW_DURATION_S },
      y: { min: 0, max: HEADROOM_FACTOR * expectedVolumeL },
    },
    buildChart: (size, { x, y }) =>
      buildVolumeTimeChart({ ...size, ...chartOptions, minTimeRangeS: x, minVolumeRangeL: y }),
    getIndexRange: ({ plottedRange }) => plottedRange,
    getX: ({ plottedRange }, index) => toSeconds(index - plottedRange.firstIndex),
    getY: getExhaledVolumeL,
  };
}

/** The whole recording, with inspiration upwards. */
export function createSpirogramPlot({ units, expectedVolumeL }: PlotOptions): LivePlot {
  return {
    heightWeight: 6,
    initialExtent: {
      x: { min: 0, max: INITIAL_SPIROGRAM_DURATION_S },
      y: { min: -expectedVolumeL / 2, max: expectedVolumeL },
    },
    buildChart: (size, { x, y }) =>
      buildSpirogramChart({
        ...size,
        units,
        volumeSamples: [],
        minTimeRangeS: x,
        minVolumeRangeL: y,
      }),
    getIndexRange: ({ volumeSamples }) => ({ firstIndex: 0, lastIndex: volumeSamples.length - 1 }),
    getX: (_frame, index) => toSeconds(index),
    getY: ({ volumeSamples }, index) => -volumeSamples[index],
  };
}
