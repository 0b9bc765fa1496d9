import {
  findPriorDose,
  listUnwithheldMedications,
} from '@/src/clinical/bronchodilator/withholding';
import { buildBdTest } from '@/test/builders/bd-test-builder';

describe('listUnwithheldMedications', () => {
  it.each([
    ['saba', 4],
    ['sama', 12],
    ['laba', 24],
    ['ultra_laba', 36],
    ['lama', 36],
  ] as const)('includes %s until %d h', (drugClass, limitHours) => {
    const medications = [limitHours - 0.5, limitHours].map((hoursSinceDose) => ({
      drugClass,
      hoursSinceDose,
    }));

    expect(listUnwithheldMedications({ purpose: 'diagnostic', medications })).toEqual([
      medications[0],
    ]);
  });

  it.each([
    ['usual_treatment', 0],
    [null, 1],
  ] as const)('for purpose %s has length %d', (purpose, expectedLength) => {
    const medications = [{ drugClass: 'lama' as const, hoursSinceDose: 2 }];

    expect(listUnwithheldMedications({ purpose, medications })).toHaveLength(expectedLength);
  });
});

describe('findPriorDose for a dose at 09:05', () => {
  it.each([
    ['salbutamol', '09:04', false],
    ['Terbutaline Turbohaler', '13:05', false],
    ['ipratropium', '21:04', true],
    ['fenoterol + ipratropium', '21:04', true],
    ['an unlisted drug', '21:04', true],
    ['an unlisted drug', '21:05', false],
  ])('of %s finds it at %s: %s', (drug, time, expected) => {
    const session = { startedAt: `2026-06-01T${time}:00.000Z`, bdPairId: null };

    expect(findPriorDose([buildBdTest({ drug })], session) !== null).toBe(expected);
  });
});
