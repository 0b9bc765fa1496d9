import { createLiveCurve } from '@/src/modules/spirometry/live/live-curve';
import { createTrialRecorder, hasBlowTimedOut } from '@/src/modules/spirometry/live/trial-recorder';
import { MANOEUVRES } from '@/src/modules/spirometry/manoeuvres/manoeuvres';
import type { SessionType } from '@/src/records/session';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildSession } from '@/test/builders/session-builder';
import { generateHalfBreath, generatePause } from '@/test/fakes/signals/flow-segments';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { generatePeakFlow } from '@/test/fakes/signals/peak-flow';
import { generateSlowFlow } from '@/test/fakes/signals/slow-flow';

const CHART_SIZE = { width: 330, height: 260 };
const PACKET_SAMPLE_COUNT = 8;

/** Streams flowSamples, rebuilding the chart on request as the screen does. */
function drawLiveCurve(type: SessionType, plotIndex: number, flowSamples: number[]) {
  const definition = MANOEUVRES[type]!;
  const state = {
    session: buildSession({ type }),
    trials: [],
    baselineTrial: null,
    lastFvcL: null,
    units: DEFAULT_UNITS,
  };
  const plot = definition.createLivePlots(state)[plotIndex];
  const recorder = createTrialRecorder(definition.createCoach({ expectedFvcL: 4 }));
  let chart = plot.buildChart(CHART_SIZE, plot.initialExtent);
  let updateCurve = createLiveCurve(chart, plot);

  recorder.pushSamples(generatePause(1));
  for (let index = 0; index < flowSamples.length; index += PACKET_SAMPLE_COUNT) {
    recorder.pushSamples(flowSamples.slice(index, index + PACKET_SAMPLE_COUNT));
    const { requiredExtent } = updateCurve(recorder.getState());
    if (!requiredExtent) continue;
    chart = plot.buildChart(CHART_SIZE, requiredExtent);
    updateCurve = createLiveCurve(chart, plot);
  }

  const { xScale, yScale } = chart;
  const { pathData } = updateCurve(recorder.getState());
  const points = pathData
    .slice(1)
    .split('L')
    .map((point) => point.split(',').map(Number));
  return {
    chart,
    xValues: points.map(([x]) => (x - xScale.offset) / xScale.factor),
    yValues: points.map(([, y]) => (y - yScale.offset) / yScale.factor),
  };
}

describe('live curves', () => {
  const largeBlow = generateForcedFlow({ fvcL: 7, fev1L: 5.6, pefLps: 14, tidalBreathCount: 2 });

  it('draws the blow without the tidal breaths, up to its PEF and FVC', () => {
    const { xValues, yValues } = drawLiveCurve('forced', 0, largeBlow);

    expect(xValues).toEqual([...xValues].sort((left, right) => left - right));
    expect(Math.max(...xValues)).toBeCloseTo(7, 1);
    expect(Math.max(...yValues)).toBeCloseTo(14, 0);
  });

  it('draws a slow inspiration upwards', () => {
    const { yValues } = drawLiveCurve('slow', 0, generateSlowFlow({ vcL: 4, icL: 2.8 }));

    expect(Math.max(...yValues)).toBeCloseTo(2.8, 1);
    expect(Math.min(...yValues)).toBeCloseTo(-1.2, 1);
  });

  it('plots the latest expiration while no blow is recognised', () => {
    const { xValues } = drawLiveCurve('forced', 0, [
      ...generateHalfBreath(0.4, 2),
      ...generatePause(3),
    ]);

    expect(xValues.at(-1)).toBeCloseTo(0.4, 1);
  });

  it.each([
    { type: 'forced', plotIndex: 0, flowSamples: largeBlow },
    { type: 'forced', plotIndex: 1, flowSamples: generateForcedFlow({ fvcL: 7, fev1L: 2.5 }) },
    { type: 'slow', plotIndex: 0, flowSamples: generateSlowFlow({ vcL: 8, tidalBreathCount: 8 }) },
    { type: 'peak', plotIndex: 0, flowSamples: generatePeakFlow({ pefLps: 14 }) },
  ] as const)(
    'keeps a large $type blow inside the axes of plot $plotIndex',
    ({ type, plotIndex, flowSamples }) => {
      const { chart, xValues, yValues } = drawLiveCurve(type, plotIndex, flowSamples);
      const roundingError = 0.01;

      expect(Math.max(...xValues)).toBeLessThan(chart.xAxis.max + roundingError);
      expect(Math.max(...yValues)).toBeLessThan(chart.yAxis.max + roundingError);
      expect(Math.min(...yValues)).toBeGreaterThan(chart.yAxis.min - roundingError);
    },
  );
});

describe('hasBlowTimedOut', () => {
  it.each([
    [69, false],
    [70, true],
  ])('after %d s without a blow is %s', (durationS, expected) => {
    const recorder = createTrialRecorder(MANOEUVRES.forced!.createCoach({ expectedFvcL: 4 }));

    recorder.pushSamples(generatePause(durationS));

    expect(hasBlowTimedOut(recorder.getState())).toBe(expected);
  });
});
