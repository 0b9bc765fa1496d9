import { emailSchema } from '@/src/records/fields';
import { normalizeInput } from '@/src/shared/format/normalize-input';
import type { ParseResult } from '@/src/shared/format/parse-result';

/** Reads exactly one address, trimmed and in lower case. */
export function parseEmail(text: string): ParseResult<string, 'notEmail' | 'multipleEmails'> {
  const address = normalizeInput(text);
  if (/@[^@]*[ ,;][^@ ,;]+@/.test(address)) return { isValid: false, reason: 'multipleEmails' };
  if (!emailSchema.safeParse(address).success) return { isValid: false, reason: 'notEmail' };
  return { isValid: true, value: address };
}
