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

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en-GB',
  defaultNS: 'common',
  resources: { 'en-GB': catalogue, ...coachingTranslations },
  initAsync: false,
  // React and the html tag escape markup, so this only isolates the direction of each value.
  interpolation: { escapeValue: true, escape: isolateDirection },
});

/** For text that is built outside a component. Components call useTranslation. */
export function getTranslator<Namespace extends keyof typeof catalogue>(
  namespace: Namespace,
): TFunction<Namespace> {
  return i18n.getFixedT(null, namespace);
}
