/** present and absent are findings; undetermined means that the data cannot rule obstruction out. */
export type ObstructionStatus = 'present' | 'absent' | 'undetermined';

const PATTERN_OBSTRUCTION = {
  normal: 'absent',
  possible_restriction: 'absent',
  low_fev1_preserved_ratio: 'absent',
  obstruction_normal_fev1: 'present',
  obstruction_mild: 'present',
  obstruction_moderate: 'present',
  obstruction_severe: 'present',
  mixed_mild: 'present',
  mixed_moderate: 'present',
  mixed_severe: 'present',
  obstruction_not_excluded: 'undetermined',
  low_fev1_obstruction_not_excluded: 'undetermined',
  low_fvc_no_plateau: 'undetermined',
} as const satisfies Record<string, ObstructionStatus>;

/** The code that Session.interpretation stores for a forced test. */
export type Pattern = keyof typeof PATTERN_OBSTRUCTION;

export function isPattern(interpretation: string | null): interpretation is Pattern {
  return interpretation !== null && Object.hasOwn(PATTERN_OBSTRUCTION, interpretation);
}

export function getObstructionStatus(interpretation: string | null): ObstructionStatus {
  return isPattern(interpretation) ? PATTERN_OBSTRUCTION[interpretation] : 'undetermined';
}

/** Spirometry cannot confirm the restriction that a low FVC suggests. */
export function needsLungVolumes(interpretation: string | null): boolean {
  return interpretation === 'possible_restriction' || Boolean(interpretation?.startsWith('mixed_'));
}
