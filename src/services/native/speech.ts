import { setAudioModeAsync } from 'expo-audio';
import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../services';

// The prompts are English whatever the device's language. Android passes the value to
// `Locale(language)`, which takes no region.
const SPEECH_LANGUAGE = Platform.select({ android: 'en', default: 'en-US' });

export function createSpeech(): Speech {
  // Speech must be audible with the silent switch on, and must not stop the user's music. Android
  // does both by default, and there this call would switch a call in progress to the speaker.
  if (Platform.OS === 'ios') {
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  }

  return {
    speak(text) {
      // Both platforms queue utterances, and run the two calls in order.
      void ExpoSpeech.stop();
      ExpoSpeech.speak(text, { language: SPEECH_LANGUAGE });
    },
    stop: () => void ExpoSpeech.stop(),
  };
}
