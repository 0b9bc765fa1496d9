import {
  formatActualWait,
  formatChangePctPred,
} from '@/src/shared/presentation/bronchodilator/comparison-format';
import { formatDuration, formatSpo2 } from '@/src/shared/presentation/oximetry/oximetry-format';
import { formatZScore } from '@/src/shared/presentation/spirometry/parameter-format';
import { buildBdTest } from '@/test/builders/bd-test-builder';

describe('rounding next to a limit', () => {
  it.each([
    [13.333, '13.3'],
    [10, '10.0'],
    [9.96, '10.0'],
    [10.04, '10.04'],
    [10.002, '10.002'],
    [-10.04, '−10.04'],
    [null, '–'],
  ])('shows a change of %s percent of predicted as %s', (changePctPred, expected) => {
    expect(formatChangePctPred(changePctPred)).toBe(expected);
  });

  it.each([
    ['FEV1', -1.646, '−1.65'],
    ['FEV1', -1.645, '−1.645'],
    ['FEV1', -2.498, '−2.498'],
    ['FEV1', -2.502, '−2.50'],
    ['FEV1', -4.003, '−4.003'],
    ['FVC', -2.498, '−2.50'],
  ] as const)('shows an %s z-score of %d as %s', (param, zScore, expected) => {
    expect(formatZScore(zScore, param)).toBe(expected);
  });

  it.each([
    [93.4, '93%'],
    [93.6, '93.6%'],
    [94.005, '94%'],
    [98.3, '98.3%'],
    [70, '70%'],
    [69.9, '< 70%'],
  ])('shows an SpO2 of %d against a target of 94-98 as %s', (spo2Percent, expected) => {
    expect(formatSpo2(spo2Percent, '94-98')).toBe(expected);
  });

  it.each([
    [14.7, '14.7 min'],
    [15.2, '15 min'],
    [60.2, '60.2 min'],
  ])('shows %d min of a 15 min wait as %s', (firstBlowMin, expected) => {
    const wait = { firstBlowMin, lastBlowMin: firstBlowMin };

    expect(formatActualWait({ bdTest: buildBdTest({ waitMin: 15 }), wait })).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [59, '59\u00a0s'],
    [60, '1\u00a0min'],
    [116, '1\u00a0min 56\u00a0s'],
  ])('shows %d s as %s', (durationS, expected) => {
    expect(formatDuration(durationS)).toBe(expected);
  });
});
