import {
  classifyPattern,
  classifySeverity,
  interpretSpirometry,
} from '@/src/clinical/interpretation/interpret-spirometry';
import { buildForcedDetails } from '@/test/builders/session-details-builder';

describe('classifyPattern', () => {
  it.each([
    [-1.645, -1.645, -1.645, 'normal'],
    [-1.646, 0, -1.646, 'obstruction_mild'],
    [-3, 0, -3, 'obstruction_moderate'],
    [-3, 0, -4.5, 'obstruction_severe'],
    [-1.646, 0, -1.645, 'obstruction_normal_fev1'],
    [-2, -1.646, -3, 'mixed_moderate'],
    [-2, -2, -1, 'mixed_mild'],
    [-1.645, -1.646, 0, 'possible_restriction'],
    [0, -3, -3, 'possible_restriction'],
    [0, -1.645, -1.646, 'low_fev1_preserved_ratio'],
  ])('names ratio z %d, FVC z %d and FEV1 z %d as %s', (ratioZ, fvcZ, fev1Z, expected) => {
    expect(classifyPattern({ ratioZ, fvcZ, fev1Z })).toBe(expected);
  });
});

describe('classifySeverity', () => {
  it.each([
    [-2.499, 'mild'],
    [-2.5, 'moderate'],
    [-2.4999999999999996, 'moderate'],
    [-4, 'moderate'],
    [-4.001, 'severe'],
  ])('grades an FEV1 z-score of %d as %s', (fev1Z, expected) => {
    expect(classifySeverity(fev1Z)).toBe(expected);
  });
});

describe('interpretSpirometry', () => {
  const { results } = buildForcedDetails();

  it.each(['A', 'B', 'C'] as const)('adds no caution at grade %s', (grade) => {
    expect(interpretSpirometry(results, grade).cautions).toEqual([]);
  });

  it.each(['D', 'E', 'U', 'F'] as const)('adds a caution at grade %s', (grade) => {
    expect(interpretSpirometry(results, grade).cautions).toEqual(['low_grade']);
  });

  it('names no pattern without FVC', () => {
    const fev1Results = results.filter(({ param }) => param === 'FEV1');

    expect(interpretSpirometry(fev1Results, 'F')).toMatchObject({
      pattern: null,
      cautions: ['low_grade', 'missing_value'],
    });
  });

  it('names no pattern without z-scores', () => {
    const unscoredResults = results.map((result) => ({ ...result, z: null }));

    expect(interpretSpirometry(unscoredResults, 'A')).toMatchObject({
      pattern: null,
      cautions: ['no_predicted'],
    });
  });
});
