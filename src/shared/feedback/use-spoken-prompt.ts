import * as Speech from 'expo-speech';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Preference } from '@/src/lib/database/preferences';
import {
  type PatientPhrase,
  type PhraseKey,
  usePatientPhrase,
} from '@/src/shared/feedback/patient-language';
import { getLanguageCode, usePatientVoice } from '@/src/shared/feedback/use-patient-voice';
import { usePreference } from '@/src/shared/store/use-preference';

export const mutePreference: Preference<boolean> = {
  key: 'isSpeechMuted',
  schema: z.boolean(),
  defaultValue: false,
};

/**
 * Speaks phrase in the patient's language whenever it changes. Both platforms queue utterances, so
 * the previous one is stopped first. Nothing is queued without a voiceLocale, because on Android
 * Speech.stop does not clear the utterances that were queued before the engine started.
 */
export function useSpokenPrompt(phrase: PhraseKey, isEnabled = true): PatientPhrase {
  const patientPhrase = usePatientPhrase(phrase);
  const { text, language } = patientPhrase;
  const { voiceLocale } = usePatientVoice(language);
  const isMuted = usePreference(mutePreference);

  useEffect(() => {
    if (!isEnabled || isMuted || voiceLocale === null) return undefined;
    Speech.speak(text, {
      // Android reads the whole tag as a language code, and would use the phone's language.
      language: Platform.OS === 'android' ? getLanguageCode(voiceLocale) : voiceLocale,
      // The app configures no audio session, so iOS manages a separate one for speech.
      useApplicationAudioSession: false,
    });
    return () => void Speech.stop();
  }, [text, voiceLocale, isEnabled, isMuted]);

  return patientPhrase;
}
