import { z } from 'zod';

import type { Preference } from '@/src/lib/database/preferences';

const reportHeaderSchema = z.object({
  clinicianName: z.string().nullable(),
  /** A data URI, because the iOS print view cannot load a local file. */
  logoUri: z.string().nullable(),
});

export type ReportHeader = z.infer<typeof reportHeaderSchema>;

export const reportHeaderPreference: Preference<ReportHeader> = {
  key: 'reportHeader',
  schema: reportHeaderSchema,
  defaultValue: { clinicianName: null, logoUri: null },
};
