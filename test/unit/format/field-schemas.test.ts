import type { z } from 'zod';

import {
  buildChoiceSchema,
  buildDateSchema,
  buildDecimalSchema,
  buildEmailSchema,
  buildIntegerSchema,
  buildTextSchema,
  buildTimeSchema,
  makeOptional,
} from '@/src/shared/format/field-schemas';

const heightSchema = buildDecimalSchema({ min: 50, max: 250, unit: 'cm' });

function getMessages(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input).error?.issues.map(({ message }) => message);
}

describe('number fields', () => {
  it.each([
    ['50', 50],
    ['250 cm', 250],
  ])('accepts the limit %p', (text, expected) => {
    expect(heightSchema.parse(text)).toBe(expected);
  });

  it.each(['', '49,9', '250.1'])('names the range for %p', (text) => {
    expect(getMessages(heightSchema, text)).toEqual(['Enter a value from 50 to 250 cm.']);
  });

  it('returns only the parse error for text that is not a number', () => {
    expect(getMessages(heightSchema, 'tall')).toEqual(['Enter the value in cm, in digits.']);
  });

  it('refuses a fraction in an integer field', () => {
    expect(getMessages(buildIntegerSchema({ min: 10, max: 30 }), '15,5')).toEqual([
      'Enter a whole number.',
    ]);
  });
});

describe('date fields', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 5, 0, 1) }));
  afterEach(() => jest.useRealTimers());

  it('accepts today', () => {
    expect(buildDateSchema().parse('5.1.2027')).toBe('2027-01-05');
  });

  it('refuses tomorrow', () => {
    expect(getMessages(buildDateSchema(), '6.1.2027')).toEqual([
      'The date cannot be in the future.',
    ]);
  });
});

describe('optional fields', () => {
  it('converts blank text to null', () => {
    expect(makeOptional(heightSchema).parse('  ')).toBeNull();
  });

  it('validates text that is not blank', () => {
    expect(getMessages(makeOptional(buildTimeSchema()), '25:00')).toEqual([
      'Enter a time from 00:00 to 23:59.',
    ]);
  });
});

it('refuses required text that contains only spaces', () => {
  expect(getMessages(buildTextSchema({ maxLength: 5 }), '  ')).toEqual(['Fill in this field.']);
});

it('refuses required text that contains only invisible characters', () => {
  const schema = buildTextSchema({ maxLength: 5, requiredMessage: 'Enter an ID.' });

  expect(getMessages(schema, '\u200b\u00ad')).toEqual(['Enter an ID.']);
});

it.each([
  ['abc😀', true],
  ['abcd😀', false],
])('counts an emoji twice, as the security rules do: %p within 5 is %p', (text, expected) => {
  expect(buildTextSchema({ maxLength: 5 }).safeParse(text).success).toBe(expected);
});

it('drops a lone surrogate, which cannot be uploaded, and keeps a pair', () => {
  expect(buildTextSchema({ maxLength: 5 }).parse('a😀\ud83d')).toBe('a😀');
});

it('does not count surrounding spaces towards the maximum length', () => {
  expect(buildTextSchema({ maxLength: 5 }).parse(' Marta ')).toBe('Marta');
});

it('refuses oversized text before parsing it', () => {
  expect(getMessages(buildEmailSchema(), '@'.repeat(1_000_000))).toEqual([
    'Use 300 characters or fewer.',
  ]);
});

it('rejects a null choice', () => {
  expect(getMessages(buildChoiceSchema(['M', 'F']), null)).toEqual(['Choose an option.']);
});
