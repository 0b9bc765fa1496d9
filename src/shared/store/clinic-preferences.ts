import type { Preference } from '@/src/lib/database/preferences';
import { DEFAULT_UNITS, unitsSchema, type Units } from '@/src/shared/format/units';

export const unitsPreference: Preference<Units> = {
  key: 'units',
  schema: unitsSchema,
  defaultValue: DEFAULT_UNITS,
};
