import { useQuery } from '@tanstack/react-query';
import * as Speech from 'expo-speech';

import type { PatientLanguage } from '@/src/shared/feedback/patient-language';

const PREFERRED_LOCALES: Record<PatientLanguage, string> = {
  en: 'en-GB',
  de: 'de-DE',
  es: 'es-ES',
  fr: 'fr-FR',
  it: 'it-IT',
  nl: 'nl-NL',
  pl: 'pl-PL',
  pt: 'pt-PT',
};

type PatientVoice = {
  /** Null until the speech engine has started, and when it has no voice for the language. */
  voiceLocale: string | null;
  isVoiceMissing: boolean;
};

export function getLanguageCode(locale: string): string {
  return locale.split('-')[0];
}

async function listVoiceLocales(): Promise<string[]> {
  const voices = await Speech.getAvailableVoicesAsync();
  return [...new Set(voices.map(({ language }) => language))];
}

/** On Android, listing the voices starts the speech engine and resolves once it is ready. */
export function usePatientVoice(language: PatientLanguage): PatientVoice {
  const { data: locales = [], isPending } = useQuery({
    queryKey: ['voiceLocales'],
    queryFn: listVoiceLocales,
    gcTime: Infinity,
  });
  const voiceLocale =
    locales.find((locale) => locale === PREFERRED_LOCALES[language]) ??
    locales.find((locale) => getLanguageCode(locale) === language) ??
    null;
  return { voiceLocale, isVoiceMissing: !isPending && voiceLocale === null };
}
