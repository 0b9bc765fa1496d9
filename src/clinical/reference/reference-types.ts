import type { ResultParam } from '@/src/records/result';
import type { Demographics } from '@/src/records/session';

/** The lower limit of normal is the 5th percentile. */
export const LLN_Z = -1.645;

export type ReferenceSubject = Pick<Demographics, 'sex' | 'ethnicity' | 'ageYears' | 'heightCm'>;

export type ReferenceQuery = ReferenceSubject & { parameter: ResultParam };

/** The distribution of one parameter among healthy people who match a ReferenceSubject. */
export type ReferenceDistribution = {
  predicted: number;
  lln: number;
  calculateZ: (measuredValue: number) => number;
};
