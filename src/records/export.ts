import { z } from 'zod';

import { idSchema, instantSchema } from '@/src/records/fields';
import { patientSchema } from '@/src/records/patient';

/** The argument of the exportSessions function. A null filter matches every session. */
export const exportRequestSchema = z.object({
  studyCode: patientSchema.shape.studyCode,
  /** Inclusive bounds of a session's startedAt. */
  startedFrom: instantSchema.nullable(),
  startedUntil: instantSchema.nullable(),
  /** The nextCursor of the previous page. */
  cursor: idSchema.nullable(),
});

export type ExportRequest = z.infer<typeof exportRequestSchema>;
export type ExportFilter = Omit<ExportRequest, 'cursor'>;

export type ExportCell = string | number | boolean | null;
export type ExportTable = { columns: string[]; rows: ExportCell[][] };

export type ExportTables = {
  sessions: ExportTable;
  trials: ExportTable;
  /** The sessions that are omitted because one of their documents fails its schema. */
  malformedCount: number;
};

export type ExportPage = ExportTables & {
  /** The sessions that the page read, before filtering. */
  scannedCount: number;
  nextCursor: ExportRequest['cursor'];
};
