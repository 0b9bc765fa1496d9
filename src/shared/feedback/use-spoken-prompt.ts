import * as Speech from 'expo-speech';
import { useEffect } from 'react';

import { mutePreference } from '@/src/shared/feedback/mute-preference';
import { usePreference } from '@/src/shared/store/use-preference';

// The app configures no audio session, so iOS manages a separate one for speech.
const SPEECH_OPTIONS = { language: 'en-GB', useApplicationAudioSession: false };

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
