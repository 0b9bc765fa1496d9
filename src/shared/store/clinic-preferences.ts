import { z } from 'zod';

import type { Preference } from '@/src/lib/database/preferences';
import { REF_SETS, type RefSet } from '@/src/records/session';
import { DEFAULT_UNITS, unitsSchema, type Units } from '@/src/shared/format/units';

export const refSetPreference: Preference<RefSet> = {
  key: 'refSet',
  schema: z.enum(REF_SETS),
  defaultValue: 'GLI',
};

export const unitsPreference: Preference<Units> = {
  key: 'units',
  schema: unitsSchema,
  defaultValue: DEFAULT_UNITS,
};
