import { z } from 'zod';

import { DEVICE_TEXT_MAX_LENGTH } from '@/src/records/device';
import { createTextSchema, instantSchema, ownedRecordSchema } from '@/src/records/fields';

export const STROKE_SPEEDS = ['low', 'medium', 'high'] as const;
export const STROKE_DIRECTIONS = ['inspiration', 'expiration'] as const;
export const CHECK_STROKE_COUNT = STROKE_SPEEDS.length * STROKE_DIRECTIONS.length;

/** The state of a spirometer's calibration at the time of a test, from worst to best. */
export const CALIBRATION_STATES = [
  'failed',
  'overdue',
  'unknown',
  'not_checked_today',
  'checked_today',
] as const;

const checkStrokeSchema = z.object({
  speed: z.enum(STROKE_SPEEDS),
  direction: z.enum(STROKE_DIRECTIONS),
  /** Without the BTPS correction. */
  volumeL: z.number().positive(),
  meanFlowLps: z.number().positive(),
});

/** One verification with a 3 L syringe. It is never edited or deleted. */
export const calibrationCheckSchema = ownedRecordSchema.extend({
  /** The Bluetooth id when the spirometer reports no serial. */
  deviceSerial: createTextSchema(DEVICE_TEXT_MAX_LENGTH).min(1),
  checkedAt: instantSchema,
  /** A failed check can end before its last stroke. */
  strokes: z.array(checkStrokeSchema).min(1).max(CHECK_STROKE_COUNT),
  isPassed: z.boolean(),
});

export type CalibrationCheck = z.infer<typeof calibrationCheckSchema>;
export type CheckStroke = z.infer<typeof checkStrokeSchema>;
export type CalibrationState = (typeof CALIBRATION_STATES)[number];
