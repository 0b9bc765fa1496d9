import { addPlusSign, formatDecimal } from '@/src/shared/format/numbers';
import { formatQuantity } from '@/src/shared/format/units';

describe('formatDecimal', () => {
  it.each([
    [3.5, '3.50'],
    [1.005, '1.01'],
    [1.0049, '1.00'],
    [-1.645, '−1.65'],
    [-0.004, '0.00'],
    [null, '–'],
  ])('formats %p with two decimals as %p', (value, expected) => {
    expect(formatDecimal(value, 2)).toBe(expected);
  });
});

describe('addPlusSign', () => {
  it('marks a positive value', () => {
    expect(addPlusSign('0.33')).toBe('+0.33');
  });

  it.each(['0.00', '−0.12', '–'])('leaves %p unchanged', (text) => {
    expect(addPlusSign(text)).toBe(text);
  });
});

describe('formatQuantity', () => {
  it.each([
    [3.456, 'L', '3.46 L'],
    [3.456, 'mL', '3456 mL'],
    [6.5, 'L/s', '6.50 L/s'],
    [6.5, 'L/min', '390 L/min'],
    [null, 'L', '–'],
  ] as const)('formats %p in %s as %p', (value, unit, expected) => {
    expect(formatQuantity(value, unit)).toBe(expected);
  });
});
