import * as ExpoSpeech from 'expo-speech';
import type { Speech } from '../speech';

const SPEECH_RATE = 0.85;
const TIMEOUT_BASE_MS = 4000;
const TIMEOUT_PER_CHARACTER_MS = 150;

export function createDeviceSpeech(): Speech {
  const pendingResolvers = new Set<() => void>();

  function speakSentence(sentence: string, languageCode: string): Promise<void> {
    return new Promise((resolve) => {
      // An engine without a voice can accept an utterance and emit no event for it.
      const timer = setTimeout(
        resolveSentence,
        TIMEOUT_BASE_MS + sentence.length * TIMEOUT_PER_CHARACTER_MS,
      );

      function resolveSentence(): void {
        clearTimeout(timer);
        pendingResolvers.delete(resolveSentence);
        resolve();
      }

      pendingResolvers.add(resolveSentence);
      ExpoSpeech.speak(sentence, {
        language: languageCode,
        rate: SPEECH_RATE,
        onDone: resolveSentence,
        onStopped: resolveSentence,
        onError: resolveSentence,
      });
    });
  }

  return {
    speakSentence,
    stop: () => {
      void ExpoSpeech.stop();
      for (const resolveSentence of pendingResolvers) resolveSentence();
    },
  };
}
