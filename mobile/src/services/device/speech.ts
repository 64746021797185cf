import * as ExpoSpeech from 'expo-speech';
import type { Speech } from '../speech';

const SPEECH_RATE = 0.85;

export function createDeviceSpeech(): Speech {
  return {
    speakSentence: (sentence, languageCode) =>
      ExpoSpeech.speak(sentence, { language: languageCode, rate: SPEECH_RATE }),
    stop: () => void ExpoSpeech.stop(),
  };
}
