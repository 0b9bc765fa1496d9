import type { OximetrySample } from '@/src/records/oximetry';
import { buildHeartRateChart, buildSpo2Chart } from '@/src/shared/charts/oximetry-charts';
import { renderChartSvg } from '@/src/shared/charts/render-chart-svg';
import {
  buildTrendChart,
  findTouchedPoint,
  type TrendPoint,
} from '@/src/shared/charts/trend-chart';
import { buildZScoreChart } from '@/src/shared/charts/z-score-chart';
import { buildOximetryContext, buildOximetrySamples } from '@/test/builders/oximetry-builder';
import {
  getPrimitives,
  getTexts,
  readAxisValues,
  readCurve,
} from '@/test/unit/charts/chart-queries';

const SIZE = { width: 330, height: 190 };

function buildBar(zScore: number, postZScore: number | null = null, label = 'FEV1') {
  return buildZScoreChart({
    ...SIZE,
    rows: [{ label, zScore, postZScore, accessibilityLabel: label }],
  });
}

function buildOximetryOptions(samples: OximetrySample[]) {
  return { ...SIZE, samples, context: buildOximetryContext() };
}

/** Builds a chart with one point a month from January 2026. */
function buildTrend(overrides: Partial<TrendPoint>[]) {
  const getTimeMs = (monthIndex: number) => new Date(2026, monthIndex, 10).getTime();
  const points = overrides.map((point, index) => ({
    id: `session-${index}`,
    timeMs: getTimeMs(index),
    value: 2,
    lln: 2.2,
    ...point,
  }));
  const timeRangeMs = { min: getTimeMs(0), max: points.at(-1)?.timeMs ?? getTimeMs(0) };
  return buildTrendChart({
    ...SIZE,
    parameterLabel: 'FEV1',
    referenceLabel: 'GLI-2012',
    unit: 'L',
    points,
    timeRangeMs,
  });
}

describe('buildZScoreChart', () => {
  const getMarkerX = (zScore: number) => getPrimitives(buildBar(zScore), 'circle')[0].cx;

  it('draws a z-score of -1.645 above the LLN caption', () => {
    const caption = getPrimitives(buildBar(0), 'text').find(({ text }) => text === 'LLN');

    expect(getMarkerX(-1.645)).toBe(caption?.x);
  });

  it.each([
    [-9, -5],
    [7, 3],
  ])('clamps a z-score of %p to %p', (zScore, endZScore) => {
    expect(getMarkerX(zScore)).toBe(getMarkerX(endZScore));
  });

  it.each([
    [null, 0],
    [0, 1],
  ])('with a post z-score of %p draws %p squares', (postZScore, expectedCount) => {
    expect(getPrimitives(buildBar(-2, postZScore), 'rect')).toHaveLength(expectedCount);
  });
});

describe('oximetry charts', () => {
  const severeOptions = buildOximetryOptions(buildOximetrySamples(30, { spo2Percent: 66 }));

  it('leaves a gap at excluded seconds', () => {
    const excludedSamples = buildOximetrySamples(3, { signalStatus: 'poor_perfusion' });
    const samples = [...buildOximetrySamples(5), ...excludedSamples, ...buildOximetrySamples(5)];

    const [trace] = getPrimitives(buildSpo2Chart(buildOximetryOptions(samples)), 'path');

    expect(trace.d.match(/M/g)).toHaveLength(2);
  });

  it('draws a reading of 66% inside the axis', () => {
    const chart = buildSpo2Chart(severeOptions);

    expect(readCurve(chart).yValues[0]).toBeCloseTo(66, 1);
    expect(chart.yAxis.min).toBeLessThan(66);
  });

  it('summarises a reading of 66% as below 70%', () => {
    expect(buildSpo2Chart(severeOptions).summary).toContain('Lowest < 70%');
  });

  it('shades the target range', () => {
    const chart = buildSpo2Chart({
      ...severeOptions,
      context: buildOximetryContext({ spo2Target: '88-92' }),
    });

    const [{ x, y, height }] = getPrimitives(chart, 'rect');

    expect(readAxisValues(chart, { x, y }).y).toBeCloseTo(92);
    expect(readAxisValues(chart, { x, y: y + height }).y).toBeCloseTo(88);
  });
});

describe('buildTrendChart', () => {
  it('spaces points by time', () => {
    const [january, february, march] = buildTrend([{}, {}, {}]).points;

    expect((march.x - february.x) / (february.x - january.x)).toBeCloseTo(28 / 31);
  });

  it('explains only the flags that occur', () => {
    const texts = getTexts(buildTrend([{}, { isLowGrade: true }]));

    expect(texts).toContain('Low grade');
    expect(texts).not.toContain('Post-bronchodilator');
  });

  it('omits the normal range without reference values', () => {
    expect(getTexts(buildTrend([{ lln: null }]))).not.toContain('Normal range');
  });

  it('summarises the first and last result', () => {
    expect(buildTrend([{ value: 2.1 }, { value: 1.8 }]).summary).toBe(
      'FEV1 trend with 2 results, from 2.10 L on 10 Jan 2026 to 1.80 L on 10 Feb 2026.',
    );
  });

  it.each([
    [23, 'session-1'],
    [25, undefined],
  ])('resolves a touch %i pixels from the second point to %p', (distance, expectedId) => {
    const chart = buildTrend([{}, {}, {}]);
    const { x, y } = chart.points[1];

    expect(findTouchedPoint(chart, { x, y: y + distance })?.id).toBe(expectedId);
  });
});

describe('renderChartSvg', () => {
  it('escapes markup in attributes and text', () => {
    const svg = renderChartSvg(buildBar(0, null, '"<b>&'));

    expect(svg).toContain('aria-label="&quot;&lt;b&gt;&amp;"');
    expect(svg).toContain('>&quot;&lt;b&gt;&amp;</text>');
  });

  it('writes attributes under their SVG names', () => {
    expect(renderChartSvg(buildSpo2Chart(buildOximetryOptions([])))).toContain(
      'stroke-width="1" stroke-dasharray="4 4"',
    );
  });

  it.each([
    ['SpO2 without samples', buildSpo2Chart(buildOximetryOptions([]))],
    ['heart rate without samples', buildHeartRateChart(buildOximetryOptions([]))],
    ['a constant heart rate', buildHeartRateChart(buildOximetryOptions(buildOximetrySamples(5)))],
    ['a trend without points', buildTrend([])],
    ['a trend of one point', buildTrend([{}])],
  ])('writes only finite numbers for %s', (_title, chart) => {
    expect(renderChartSvg(chart)).not.toMatch(/NaN|Infinity|undefined/);
  });
});
