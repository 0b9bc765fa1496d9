import { z } from 'zod';

import { flowTrialFieldsSchema } from '@/src/records/trial-fields';

const MAX_FILE_SIZE_MB = 5;
const MAX_RECORDING_COUNT = 200;

const recordingIdSchema = z.object({ id: z.coerce.string().max(64).optional() });
const oximetryValuesSchema = z.array(z.number().nullable()).min(1);

/** BTPS flow in L/s at 100 Hz, expiration positive. */
export const flowRecordingSchema = recordingIdSchema.extend({
  flowSamples: flowTrialFieldsSchema.shape.flowSamples.refine(
    (samples) => samples.length > 0,
    'flowSamples must not be empty',
  ),
});

/** One value for each second; null is a missing value. */
export const oximetryRecordingSchema = recordingIdSchema
  .extend({ spo2Samples: oximetryValuesSchema, pulseSamples: oximetryValuesSchema })
  .refine(({ spo2Samples, pulseSamples }) => spo2Samples.length === pulseSamples.length, {
    path: ['pulseSamples'],
    message: 'Expected as many values as spo2Samples',
  });

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_SIZE_MB * 1_000_000) {
    throw new RangeError(`The file is larger than ${MAX_FILE_SIZE_MB} MB. Split it into parts.`);
  }
}

function parseJsonLine(line: string, lineNumber: number): unknown {
  try {
    return JSON.parse(line);
  } catch {
    throw new SyntaxError(
      `Line ${lineNumber} is not valid JSON. Use UTF-8 text with one recording on each line.`,
    );
  }
}

/** Parses JSON Lines. The message of a thrown error is for the user, and names the line. */
export function parseRecordingFile<Recording extends { id?: string }>(
  text: string,
  schema: z.ZodType<Recording>,
): (Recording & { id: string })[] {
  assertFileSize(text.length);
  const recordings = text.split('\n').flatMap((rawLine, index) => {
    // trim() also removes a byte order mark and a carriage return.
    const line = rawLine.trim();
    if (line === '') return [];

    const lineNumber = index + 1;
    const { data, error } = schema.safeParse(parseJsonLine(line, lineNumber));
    if (error) {
      const [{ path, message }] = error.issues;
      throw new TypeError(`Line ${lineNumber}, ${path.join('.') || 'recording'}: ${message}.`);
    }
    return [{ ...data, id: data.id ?? `Line ${lineNumber}` }];
  });

  if (recordings.length === 0 || recordings.length > MAX_RECORDING_COUNT) {
    throw new RangeError(
      `The file has ${recordings.length} recordings. It must have 1 to ${MAX_RECORDING_COUNT}.`,
    );
  }
  return recordings;
}
