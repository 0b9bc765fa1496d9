import { z } from 'zod';

import { createTextSchema } from '@/src/records/fields';
import { FORMAT_CHARACTERS } from '@/src/records/patient-keys';
import { toCalendarDate } from '@/src/shared/format/dates';
import { PARSED_TEXT_MAX_LENGTH } from '@/src/shared/format/normalize-input';
import { parseDate } from '@/src/shared/format/parse-date';
import { parseDecimal } from '@/src/shared/format/parse-decimal';
import { parseEmail } from '@/src/shared/format/parse-email';
import type { ParseResult } from '@/src/shared/format/parse-result';
import { parseTime } from '@/src/shared/format/parse-time';
import type { catalogue } from '@/src/shared/i18n/catalogue';
import { getTranslator } from '@/src/shared/i18n/i18n';

/** Converts the text of a form field to its stored value. It is required unless made optional. */
type FieldSchema<Output> = z.ZodType<Output, string>;
type ParseFailure = keyof typeof catalogue.ui.parseFailure;

type RequiredOptions = { requiredMessage?: string };
type NumberOptions = RequiredOptions & {
  min: number;
  max: number;
  /** Named in the range error, and accepted after the number, as are unitAliases. */
  unit?: string;
  unitAliases?: string[];
  rangeMessage?: string;
};

const t = getTranslator('ui');

/** Pasted text can consist of invisible characters that trim() keeps. */
function isBlank(text: string): boolean {
  return text.replace(FORMAT_CHARACTERS, '').trim() === '';
}

export function buildTextSchema({
  maxLength,
  requiredMessage = t('validation.required'),
}: RequiredOptions & { maxLength: number }): FieldSchema<string> {
  return z
    .string()
    .trim()
    .pipe(createTextSchema(maxLength, t('validation.tooLong', { maxLength })))
    .refine((text) => !isBlank(text), requiredMessage);
}

function buildParsedSchema<Value>(
  parseText: (text: string) => ParseResult<Value, ParseFailure>,
  requiredMessage: string,
  failureMessages: Partial<Record<ParseFailure, string>> = {},
): FieldSchema<Value> {
  return buildTextSchema({ maxLength: PARSED_TEXT_MAX_LENGTH, requiredMessage }).transform(
    (text, context) => {
      const result = parseText(text);
      if (result.isValid) return result.value;
      const reason: ParseFailure = result.reason;
      const message = failureMessages[reason] ?? t(`parseFailure.${reason}`);
      context.issues.push({ code: 'custom', input: text, message });
      return z.NEVER;
    },
  );
}

export function buildDecimalSchema({
  min,
  max,
  unit = '',
  unitAliases = [],
  rangeMessage = t('validation.outOfRange', { min, max: `${max} ${unit}`.trim() }),
  requiredMessage = rangeMessage,
}: NumberOptions): FieldSchema<number> {
  return buildParsedSchema(
    (text) => parseDecimal(text, [unit, ...unitAliases]),
    requiredMessage,
    // Names the unit, so that "2.5 mg" is not retyped as 2.5 in a field of micrograms.
    unit ? { notNumber: t('validation.notNumberInUnit', { unit }) } : {},
  ).refine((value) => value >= min && value <= max, rangeMessage);
}

export function buildIntegerSchema(options: NumberOptions): FieldSchema<number> {
  return buildDecimalSchema(options).refine(Number.isInteger, t('validation.notInteger'));
}

/** Returns YYYY-MM-DD. Every date that the app records has happened, so a future date is refused. */
export function buildDateSchema({
  requiredMessage = t('validation.dateRequired'),
  futureMessage = t('validation.futureDate'),
}: RequiredOptions & { futureMessage?: string } = {}): FieldSchema<string> {
  return buildParsedSchema(parseDate, requiredMessage).refine(
    (date) => date <= toCalendarDate(Date.now()),
    futureMessage,
  );
}

/** Returns HH:mm. */
export function buildTimeSchema({
  requiredMessage = t('validation.timeRequired'),
}: RequiredOptions = {}): FieldSchema<string> {
  return buildParsedSchema(parseTime, requiredMessage);
}

export function buildEmailSchema({
  requiredMessage = t('validation.emailRequired'),
}: RequiredOptions = {}): FieldSchema<string> {
  return buildParsedSchema(parseEmail, requiredMessage);
}

/** For a choice whose initial value is null. */
export function buildChoiceSchema<const Value extends string>(
  values: readonly Value[],
  { requiredMessage = t('validation.choiceRequired') }: RequiredOptions = {},
): z.ZodType<Value, Value | null> {
  const valueSchema = z.literal(values, requiredMessage);
  return valueSchema.nullable().pipe(valueSchema);
}

/** Converts blank text to null, and any other text with schema. */
export function makeOptional<Output>(schema: FieldSchema<Output>): FieldSchema<Output | null> {
  return z
    .string()
    .transform((text) => (isBlank(text) ? null : text))
    .pipe(schema.nullable());
}
