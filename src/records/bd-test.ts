import { z } from 'zod';

import {
  commentSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  ownedRecordSchema,
} from '@/src/records/fields';

export const SHORTEST_WAIT_MIN = 10;
export const LONGEST_WAIT_MIN = 30;
export const MAX_DOSE_MCG = 10_000;
export const DRUG_MAX_LENGTH = 60;
export const OVERRIDE_REASON_MAX_LENGTH = 200;

/** A bronchodilator test. It is created with its pre session. */
export const bdTestSchema = ownedRecordSchema.extend({
  patientId: idSchema,
  preId: idSchema,
  postId: idSchema.nullable(),
  /** drug, doseMcg and waitMin hold the default preset until dosedAt is set. */
  drug: createTextSchema(DRUG_MAX_LENGTH).min(1),
  doseMcg: z.number().positive().max(MAX_DOSE_MCG),
  waitMin: z.int().min(SHORTEST_WAIT_MIN).max(LONGEST_WAIT_MIN),
  dosedAt: instantSchema.nullable(),
  /** From dosedAt to the first post trial; to the start of the post session until that ends. */
  actualWaitMin: z.number().min(0).nullable(),
  /** Set when the post session started before the wait ended. */
  overrideReason: createTextSchema(OVERRIDE_REASON_MAX_LENGTH).min(1).nullable(),
  verdict: z.enum(['positive', 'negative', 'incomplete']),
  comment: commentSchema,
  startedAt: instantSchema,
  /** Null while the test is open. */
  closedAt: instantSchema.nullable(),
});

/** The dose of an earlier bronchodilator test that may still act when a session starts. */
export const priorDoseSchema = bdTestSchema
  .pick({ drug: true, doseMcg: true })
  .extend({ dosedAt: instantSchema });

export type BdTest = z.infer<typeof bdTestSchema>;
export type PriorDose = z.infer<typeof priorDoseSchema>;
export type Dose = PriorDose & Pick<BdTest, 'waitMin'>;
