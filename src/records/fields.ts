import { z } from 'zod';

/** A UUID or a Firebase uid. The pattern excludes "/", so an id is always one path segment. */
export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** A UTC instant in the format of Date.toISOString(), so that text order is time order. */
export const instantSchema = z.iso.datetime({ precision: 3 });

/** YYYY-MM-DD. Never converted to an instant, so no time zone can shift it. */
export const calendarDateSchema = z.iso.date();

export const emailSchema = z.email().max(254);

export const COMMENT_MAX_LENGTH = 2000;
export const commentSchema = z.string().max(COMMENT_MAX_LENGTH).nullable();

export const ownedRecordSchema = z.object({ id: idSchema, ownerId: idSchema });
