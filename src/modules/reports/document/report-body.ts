import type { Block } from '@/src/modules/reports/document/layout';

/** The part of a report that depends on the type of test. */
export type ReportBody = {
  testTitle: string;
  /** Null marks a section that does not apply. */
  blocks: (Block | null)[];
  comment: string | null;
  footnote: string;
};
