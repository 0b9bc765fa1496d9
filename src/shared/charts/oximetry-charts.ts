import { line } from 'd3-shape';

import { getReading, getSpo2Percent } from '@/src/clinical/oximetry/classify-sample';
import { SPO2_TARGET_RANGES } from '@/src/clinical/oximetry/spo2-target';
import { FULL_EXERCISE, type OximetryContext, type OximetrySample } from '@/src/records/oximetry';
import { type Axis, buildAxis, getTickCount, roundRange } from '@/src/shared/charts/axis';
import type { Primitive } from '@/src/shared/charts/chart';
import {
  buildPlotChart,
  createPlot,
  getPlotSize,
  type Plot,
  type PlotChart,
} from '@/src/shared/charts/plot';
import { applyScale, findRange, type Range } from '@/src/shared/charts/scale';
import {
  createHorizontalLine,
  createRect,
  createStroke,
  createText,
} from '@/src/shared/charts/shapes';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatSpo2 } from '@/src/shared/presentation/oximetry/oximetry-format';
import { chartColors, colors } from '@/src/shared/theme/tokens';

const THRESHOLD_SPO2_PERCENT = 90;
const MIN_SPO2_RANGE_PERCENT = { min: 85, max: 100 };
const DEFAULT_HEART_RATE_RANGE_BPM = { min: 65, max: 95 };
const HEART_RATE_PADDING_BPM = 5;
const TIME_TICK_STEPS_S = [5, 10, 15, 30, 60];
const TIME_TICK_SPACING_PX = 34;

type OximetryChartOptions = {
  width: number;
  height: number;
  /** One sample a second. */
  samples: readonly OximetrySample[];
  context: OximetryContext;
};

/** Null marks an excluded second. */
type TraceValues = (number | null)[];

const t = getTranslator('charts');

function findTraceRange(values: TraceValues): Range | null {
  const readings = values.filter((value) => value !== null);
  return readings.length > 0 ? findRange(readings) : null;
}

/** Ticks divide a minute, so they fall on the phase changes of the sit-to-stand test. */
function buildTimeAxis(durationS: number, widthPx: number): Axis {
  const minStepS = (durationS * TIME_TICK_SPACING_PX) / widthPx;
  const stepS = TIME_TICK_STEPS_S.find((step) => step >= minStepS) ?? durationS;
  const ticks = Array.from({ length: Math.floor(durationS / stepS) + 1 }, (_, index) => ({
    value: index * stepS,
    label: String(index * stepS),
  }));
  return { title: t('axis.time'), min: 0, max: durationS, ticks };
}

function fitPlot(title: string, extent: Range, options: OximetryChartOptions): Plot {
  const size = getPlotSize(options);
  const durationS = Math.max(options.context.plannedDurationS, options.samples.length);
  const tickOptions = { tickCount: getTickCount(size.height, 'vertical') };
  return createPlot(
    size,
    buildTimeAxis(durationS, size.width),
    buildAxis(title, roundRange(extent, tickOptions), tickOptions),
  );
}

function drawExerciseBand(
  { bounds, xScale }: Plot,
  { context }: OximetryChartOptions,
): Primitive[] {
  const isExercisePlanned = context.protocol === 'sit_to_stand' && !context.partialReason;
  const exercise = context.exercise ?? (isExercisePlanned ? FULL_EXERCISE : null);
  if (!exercise) return [];
  const left = applyScale(xScale, exercise.startS);
  const right = applyScale(xScale, exercise.endS);
  return [
    createRect({ ...bounds, left, right }, { fill: colors.accent, fillOpacity: 0.1 }),
    createText(
      t('exercise'),
      { x: (left + right) / 2, y: bounds.bottom - 10 },
      { textAnchor: 'middle' },
    ),
  ];
}

/** An excluded second is a gap: the line is never interpolated across it. */
function drawTrace(values: TraceValues, { xScale, yScale }: Plot, color: string): Primitive {
  const generatePath = line<number | null>()
    .defined((value) => value !== null)
    .x((_value, timeS) => applyScale(xScale, timeS))
    .y((value) => applyScale(yScale, value ?? 0))
    .digits(1);
  return { kind: 'path', d: generatePath(values) ?? '', ...createStroke(color, 2.2) };
}

/** The axis extends to the lowest reading, so a value below 70% stays visible. */
export function buildSpo2Chart(options: OximetryChartOptions): PlotChart {
  const values = options.samples.map(getSpo2Percent);
  const range = findTraceRange(values);
  const { spo2Target } = options.context;
  const { minPercent, maxPercent } = SPO2_TARGET_RANGES[spo2Target];
  const axisMin = Math.min(MIN_SPO2_RANGE_PERCENT.min, range ? Math.ceil(range.min - 1) : Infinity);
  const plot = fitPlot(
    t('axis.spo2', { minPercent, maxPercent }),
    { ...MIN_SPO2_RANGE_PERCENT, min: axisMin },
    options,
  );
  const { bounds, yScale } = plot;
  const targetBounds = {
    ...bounds,
    top: applyScale(yScale, maxPercent),
    bottom: applyScale(yScale, minPercent),
  };

  return buildPlotChart(plot, {
    background: [createRect(targetBounds, { fill: chartColors.normalBand })],
    foreground: [
      ...drawExerciseBand(plot, options),
      createHorizontalLine(
        applyScale(yScale, THRESHOLD_SPO2_PERCENT),
        bounds,
        createStroke(chartColors.threshold, 1, '4 4'),
      ),
      drawTrace(values, plot, colors.primary),
    ],
    summary: range
      ? t('summary.spo2', {
          min: formatSpo2(range.min, spo2Target),
          max: formatSpo2(range.max, spo2Target),
        })
      : t('summary.spo2Empty'),
  });
}

export function buildHeartRateChart(options: OximetryChartOptions): PlotChart {
  const values = options.samples.map((sample) => getReading(sample)?.heartRateBpm ?? null);
  const range = findTraceRange(values);
  const { min, max } = range ?? DEFAULT_HEART_RATE_RANGE_BPM;
  const plot = fitPlot(
    t('axis.heartRate'),
    { min: min - HEART_RATE_PADDING_BPM, max: max + HEART_RATE_PADDING_BPM },
    options,
  );

  return buildPlotChart(plot, {
    foreground: [...drawExerciseBand(plot, options), drawTrace(values, plot, colors.info)],
    summary: range
      ? t('summary.heartRate', { min: Math.round(min), max: Math.round(max) })
      : t('summary.heartRateEmpty'),
  });
}
