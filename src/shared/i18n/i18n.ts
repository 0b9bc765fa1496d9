import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { isolateDirection } from '@/src/shared/format/text-direction';
import { catalogue } from '@/src/shared/i18n/catalogue';
import { coachingTranslations } from '@/src/shared/i18n/coaching-translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof catalogue;
  }
}

type Translate = (key: string, values?: object) => string;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en-GB',
  defaultNS: 'common',
  resources: { 'en-GB': catalogue, ...coachingTranslations },
  initAsync: false,
  // Explicit separators stop i18next from testing whether each key is natural language.
  nsSeparator: ':',
  keySeparator: '.',
  // React and the html tag escape markup, so this only isolates the direction of each value.
  interpolation: { escapeValue: true, escape: isolateDirection },
});

/**
 * For text that is built outside a component, and for components whose mount time matters, because
 * useTranslation copies the instance at every mount. The language is fixed, so a text without values
 * is cached.
 */
export function getTranslator<Namespace extends keyof typeof catalogue>(
  namespace: Namespace,
): TFunction<Namespace> {
  const translate = i18n.getFixedT(null, namespace) as Translate;
  const fixedTexts: Record<string, string> = {};
  const translateWithCache: Translate = (key, values) =>
    values ? translate(key, values) : (fixedTexts[key] ??= translate(key));
  return translateWithCache as TFunction<Namespace>;
}
