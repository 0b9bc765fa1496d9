import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

import { toLocalNoon } from '@/src/clinical/calendar-date';
import type { ExportFilter } from '@/src/records/export';
import { buildDateSchema, makeOptional } from '@/src/shared/format/field-schemas';
import { getTranslator } from '@/src/shared/i18n/i18n';

export const EMPTY_EXPORT_FORM = { studyCode: '', firstDate: '', lastDate: '' };

const translate = getTranslator('export');

/** Both dates are inclusive, in the browser's time zone. */
export function buildExportFormSchema(): z.ZodType<ExportFilter, typeof EMPTY_EXPORT_FORM> {
  const dateSchema = makeOptional(buildDateSchema());
  return z
    .object({ studyCode: z.string(), firstDate: dateSchema, lastDate: dateSchema })
    .refine(({ firstDate, lastDate }) => !firstDate || !lastDate || firstDate <= lastDate, {
      path: ['lastDate'],
      message: translate('reversedRange'),
    })
    .transform(({ studyCode, firstDate, lastDate }) => ({
      studyCode: studyCode || null,
      startedFrom: firstDate && startOfDay(toLocalNoon(firstDate)).toISOString(),
      startedUntil: lastDate && endOfDay(toLocalNoon(lastDate)).toISOString(),
    }));
}
