import { escapeMarkup } from '@/src/shared/format/escape-markup';

/** Markup in which all text is escaped. */
export type Html = { readonly markup: string };

type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (typeof value !== 'object') return escapeMarkup(String(value));
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes every value except Html. Null, undefined and false print nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}
