import { getLocales } from 'expo-localization';
import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import type { Preference } from '@/src/lib/database/preferences';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { usePreference } from '@/src/shared/store/use-preference';

const t = getTranslator('coaching');

export const PATIENT_LANGUAGES = ['en', 'nl', 'fr', 'de', 'it', 'pl', 'pt', 'es'] as const;

export type PatientLanguage = (typeof PATIENT_LANGUAGES)[number];
export type PhraseKey = ParseKeys<'coaching'>;

/** Null until the clinician selects a language. */
export const patientLanguagePreference: Preference<PatientLanguage | null> = {
  key: 'patientLanguage',
  schema: z.enum(PATIENT_LANGUAGES).nullable(),
  defaultValue: null,
};

function getPhoneLanguage(): PatientLanguage {
  const [{ languageCode }] = getLocales();
  return PATIENT_LANGUAGES.find((language) => language === languageCode) ?? 'en';
}

export function usePatientLanguage(): PatientLanguage {
  return usePreference(patientLanguagePreference) ?? getPhoneLanguage();
}

/** englishText is null when text is English. */
export type PatientPhrase = { language: PatientLanguage; text: string; englishText: string | null };

export function usePatientPhrase(phrase: PhraseKey): PatientPhrase {
  const language = usePatientLanguage();
  if (language === 'en') return { language, text: t(phrase), englishText: null };
  return { language, text: t(phrase, { lng: language }), englishText: t(phrase) };
}
