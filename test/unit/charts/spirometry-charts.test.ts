import { createStoredSamples } from '@/src/clinical/signal/samples';
import { buildFlowVolumeChart } from '@/src/shared/charts/flow-volume-chart';
import type { ForcedSeries } from '@/src/shared/charts/forced-series';
import { buildTracePath } from '@/src/shared/charts/trace-path';
import { buildSpirogramChart, buildVolumeTimeChart } from '@/src/shared/charts/volume-time-chart';
import { DEFAULT_UNITS, type Units } from '@/src/shared/format/units';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { generateConstantFlow } from '@/test/fakes/signals/flow-segments';
import {
  getPrimitives,
  getTexts,
  parsePathData,
  readAxisValues,
  readCurve,
} from '@/test/unit/charts/chart-queries';

const CONVERTED_UNITS: Units = { flow: 'L/min', peakFlow: 'L/min', volume: 'mL' };

/** 2 L in, a pause, 3.5 L out from second 2 to 4.5 (2.5 L of it at 5 L/s), then 3 L in. */
const trial = buildForcedTrial({
  ...createStoredSamples([
    ...generateConstantFlow(-2, 1),
    ...generateConstantFlow(0, 1.01),
    ...generateConstantFlow(5, 0.5),
    ...generateConstantFlow(0.5, 2),
    ...generateConstantFlow(-3, 1),
  ]),
  expirationStartIndex: 200,
  expirationEndIndex: 450,
  timeZeroS: 2,
  pefLps: 5,
  fev1L: 2.75,
  fvcL: 3.5,
  fivcL: 3,
});
const series: ForcedSeries[] = [{ trial, style: 'current' }];
const options = { width: 330, height: 200, maxHeight: 300, units: DEFAULT_UNITS, series };

describe('buildFlowVolumeChart', () => {
  it.each([
    {},
    { maxHeight: 120 },
    { width: 600 },
    { units: CONVERTED_UNITS },
    { hasInspiratoryLimb: true },
    { series: [] },
  ])('draws 2 L/s as long as 1 L with %j', (overrides) => {
    const { xScale, yScale } = buildFlowVolumeChart({ ...options, ...overrides });

    expect(-2 * yScale.factor).toBeCloseTo(xScale.factor, 6);
  });

  it('fits maxHeight', () => {
    expect(buildFlowVolumeChart({ ...options, maxHeight: 150 }).height).toBe(150);
  });

  it('measures volume from the start of the expiration', () => {
    expect(readCurve(buildFlowVolumeChart(options)).xValues.at(-1)).toBeCloseTo(3.5);
  });

  it.each([
    [false, 0],
    [true, -3],
  ])('with hasInspiratoryLimb %p draws down to %p L/s', (hasInspiratoryLimb, expectedLps) => {
    const { yValues } = readCurve(buildFlowVolumeChart({ ...options, hasInspiratoryLimb }));

    expect(Math.min(...yValues)).toBeCloseTo(expectedLps);
  });

  it('covers the minimum ranges without a trial', () => {
    const minRanges = { minFlowRangeLps: { min: 0, max: 10 }, minVolumeRangeL: { min: 0, max: 7 } };

    const { xAxis, yAxis } = buildFlowVolumeChart({ ...options, ...minRanges, series: [] });

    expect(xAxis.max).toBeGreaterThanOrEqual(7);
    expect(yAxis.max).toBeGreaterThanOrEqual(10);
  });

  it('labels 5 L/s as 300 when flow is in L/min', () => {
    const { yAxis } = buildFlowVolumeChart({ ...options, units: CONVERTED_UNITS });

    expect(yAxis.ticks).toContainEqual({ value: 5, label: '300' });
  });

  it('lists a shared label once in the legend', () => {
    const preSeries: ForcedSeries = { trial, style: 'earlier', label: 'Pre' };

    const chart = buildFlowVolumeChart({ ...options, series: [preSeries, preSeries] });

    expect(getTexts(chart).filter((text) => text === 'Pre')).toHaveLength(1);
  });

  it('summarises the current trial in the chosen units', () => {
    expect(buildFlowVolumeChart({ ...options, units: CONVERTED_UNITS }).summary).toBe(
      'Flow-volume chart of 1 trial. Trial 1: PEF 300 L/min, FEV1 2750 mL, FVC 3500 mL.',
    );
  });
});

describe('buildVolumeTimeChart', () => {
  function buildChartWithFinding(isDismissed: boolean) {
    const findings = [{ code: 'COUGH', timeS: 1, source: 'signal', isDismissed } as const];
    return buildVolumeTimeChart({
      ...options,
      series: [{ trial: { ...trial, findings }, style: 'current', hasFaultMarkers: true }],
    });
  }

  it('measures time from time zero', () => {
    expect(readCurve(buildVolumeTimeChart(options)).xValues.at(-1)).toBeCloseTo(2.5);
  });

  it('marks a finding on the curve at its time', () => {
    const chart = buildChartWithFinding(false);

    const [{ cx, cy }] = getPrimitives(chart, 'circle');

    expect(readAxisValues(chart, { x: cx, y: cy })).toEqual({
      x: expect.closeTo(1),
      y: expect.closeTo(2.75),
    });
  });

  it('does not mark a dismissed finding', () => {
    expect(getPrimitives(buildChartWithFinding(true), 'circle')).toEqual([]);
  });

  it('extends the volume axis to the predicted FVC', () => {
    expect(
      buildVolumeTimeChart({ ...options, predictedFvcL: 5.2 }).yAxis.max,
    ).toBeGreaterThanOrEqual(5.2);
  });
});

it('draws inspiration upwards and expiration below zero in a spirogram', () => {
  const { yValues } = readCurve(
    buildSpirogramChart({ ...options, volumeSamples: trial.volumeSamples }),
  );

  expect([Math.min(...yValues), Math.max(...yValues)]).toEqual([
    expect.closeTo(-1.5),
    expect.closeTo(2),
  ]);
});

describe('buildTracePath with 1,500 samples over 30 pixels', () => {
  const yValues = Array.from(
    { length: 1500 },
    (_, index) => ({ 710: 90, 711: -40 })[index] ?? index % 2,
  );
  const scales = { xScale: { offset: 0, factor: 0.02 }, yScale: { offset: 0, factor: 1 } };
  const points = parsePathData(
    buildTracePath({ xValues: null, yValues, firstIndex: 0, lastIndex: 1499, ...scales }),
  );

  it('keeps at most two points a pixel and both ends', () => {
    expect(points.length).toBeLessThanOrEqual(62);
  });

  it('keeps a peak and a trough of one sample each, in order', () => {
    expect(points.map(({ y }) => y).filter((y) => Math.abs(y) > 1)).toEqual([90, -40]);
  });
});
