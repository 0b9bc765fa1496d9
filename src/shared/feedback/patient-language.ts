import { getLocales } from 'expo-localization';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Preference } from '@/src/lib/database/preferences';
import { usePreference } from '@/src/shared/store/use-preference';

export const PATIENT_LANGUAGES = ['en', 'nl', 'fr', 'de', 'it', 'pl', 'pt', 'es'] as const;

export type PatientLanguage = (typeof PATIENT_LANGUAGES)[number];
export type PhraseKey = ParseKeys<'coaching'>;

const languageSchema = z.enum(PATIENT_LANGUAGES);

/** Null until the clinician selects a language. */
export const patientLanguagePreference: Preference<PatientLanguage | null> = {
  key: 'patientLanguage',
  schema: languageSchema.nullable(),
  defaultValue: null,
};

function getPhoneLanguage(): PatientLanguage {
  return languageSchema.catch('en').parse(getLocales()[0].languageCode);
}

export function usePatientLanguage(): PatientLanguage {
  return usePreference(patientLanguagePreference) ?? getPhoneLanguage();
}

/** englishText is null when text is English. */
export type PatientPhrase = { language: PatientLanguage; text: string; englishText: string | null };

export function usePatientPhrase(phrase: PhraseKey): PatientPhrase {
  const { t } = useTranslation('coaching');
  const language = usePatientLanguage();
  if (language === 'en') return { language, text: t(phrase), englishText: null };
  return { language, text: t(phrase, { lng: language }), englishText: t(phrase) };
}
