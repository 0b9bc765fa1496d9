import * as Speech from 'expo-speech';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { mutePreference } from '@/src/shared/feedback/mute-preference';
import { usePreference } from '@/src/shared/store/use-preference';

const SPEECH_OPTIONS = {
  // Android reads the whole tag as a language code, and would use the phone's language for 'en-GB'.
  language: Platform.OS === 'android' ? 'en' : 'en-GB',
  // The app configures no audio session, so iOS manages a separate one for speech.
  useApplicationAudioSession: false,
};

/**
 * Speaks prompt whenever it changes. Both platforms queue utterances, so the previous one is
 * stopped first. A null prompt, muting and unmounting also stop it.
 */
export function useSpokenPrompt(prompt: string | null): void {
  const isMuted = usePreference(mutePreference);

  useEffect(() => {
    if (prompt === null || isMuted) return undefined;
    Speech.speak(prompt, SPEECH_OPTIONS);
    return () => void Speech.stop();
  }, [prompt, isMuted]);
}
