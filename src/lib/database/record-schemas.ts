import { z } from 'zod';

import type { RecordType, StoredRecords } from '@/src/lib/database/record-types';
import { bdTestSchema } from '@/src/records/bd-test';
import { calibrationCheckSchema } from '@/src/records/calibration-check';
import { clinicianSchema } from '@/src/records/clinician';
import { idSchema } from '@/src/records/fields';
import { messageSchema } from '@/src/records/message';
import { patientSchema } from '@/src/records/patient';
import { reminderSchema } from '@/src/records/reminder';
import { reportChunkSchema, reportSchema } from '@/src/records/report';
import { resultSchema } from '@/src/records/result';
import { sessionSchema } from '@/src/records/session';
import { supportRequestSchema } from '@/src/records/support-request';
import { symptomSchema } from '@/src/records/symptom';
import { trialSchema } from '@/src/records/trial';

/** Each schema also accepts the formats of earlier releases, and returns the current one. */
export const RECORD_SCHEMAS: { [Type in RecordType]: z.ZodType<StoredRecords[Type]> } = {
  clinician: clinicianSchema,
  patient: patientSchema,
  session: sessionSchema,
  trial: trialSchema,
  sessionResults: z.object({ id: idSchema, results: z.array(resultSchema) }),
  bdTest: bdTestSchema,
  symptom: symptomSchema,
  reminder: reminderSchema,
  message: messageSchema,
  report: reportSchema,
  reportChunk: reportChunkSchema,
  supportRequest: supportRequestSchema,
  calibrationCheck: calibrationCheckSchema,
};
