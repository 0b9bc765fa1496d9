import { z } from 'zod';

/** A UUID or a Firebase uid. It is one path segment, and not an id that Firestore reserves. */
export const idSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,128}$/);

/** A UTC instant in the format of Date.toISOString(), so that text order is time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** YYYY-MM-DD. Never converted to an instant, so no time zone can shift it. */
export const calendarDateSchema = z.iso.date();

export const emailSchema = z.email().max(254);

/** Half of a surrogate pair, left by cutting an emoji, has no UTF-8 form and cannot be uploaded. */
function removeLoneSurrogates(text: string): string {
  return text.replace(/([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g, '$1');
}

/** maxLength is in UTF-16 code units, as in the security rules. zod's max() counts code points. */
export function createTextSchema(maxLength: number, tooLongMessage?: string): z.ZodString {
  return z
    .string()
    .overwrite(removeLoneSurrogates)
    .refine(
      (text) => text.length <= maxLength,
      tooLongMessage ?? `length must be at most ${maxLength} UTF-16 code units`,
    );
}

export const COMMENT_MAX_LENGTH = 2000;
export const commentSchema = createTextSchema(COMMENT_MAX_LENGTH).nullable();

export const ownedRecordSchema = z.object({ id: idSchema, ownerId: idSchema });
