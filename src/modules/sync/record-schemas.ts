import type { ZodType } from 'zod';

import type { StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import { bdTestSchema } from '@/src/records/bd-test';
import { clinicianSchema } from '@/src/records/clinician';
import { messageSchema } from '@/src/records/message';
import { patientSchema } from '@/src/records/patient';
import { reminderSchema } from '@/src/records/reminder';
import { reportSchema } from '@/src/records/report';
import { sessionSchema } from '@/src/records/session';
import { supportRequestSchema } from '@/src/records/support-request';
import { symptomSchema } from '@/src/records/symptom';

export const RECORD_SCHEMAS: { [Type in SyncedRecordType]: ZodType<StoredRecords[Type]> } = {
  clinician: clinicianSchema,
  patient: patientSchema,
  session: sessionSchema,
  bdTest: bdTestSchema,
  symptom: symptomSchema,
  reminder: reminderSchema,
  message: messageSchema,
  report: reportSchema,
  supportRequest: supportRequestSchema,
};
