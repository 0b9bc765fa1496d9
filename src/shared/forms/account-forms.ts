import { z } from 'zod';

import { buildEmailSchema } from '@/src/shared/format/field-schemas';
import { getTranslator } from '@/src/shared/i18n/i18n';

export const resetPasswordFormSchema = z.object({ email: buildEmailSchema() });

export const signInFormSchema = z.object({
  email: buildEmailSchema(),
  password: z.string().min(1, getTranslator('auth')('passwordRequired')),
});
