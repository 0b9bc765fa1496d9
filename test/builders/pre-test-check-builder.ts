import type { PreTestCheck } from '@/src/records/pre-test-check';

/** A diagnostic test with nothing to report. */
export function buildPreTestCheck(overrides: Partial<PreTestCheck> = {}): PreTestCheck {
  return {
    isHeightCurrent: true,
    replacedHeight: null,
    contraindications: [],
    purpose: 'diagnostic',
    medications: [],
    ...overrides,
  };
}
