import { z } from 'zod';

import type { Preference } from '@/src/lib/database/preferences';

export const mutePreference: Preference<boolean> = {
  key: 'isSpeechMuted',
  schema: z.boolean(),
  defaultValue: false,
};
