import type { Speech } from '../../../mobile/src/services/speech';

export type SpeechCall =
  { method: 'speakSentence'; sentence: string; languageCode: string } | { method: 'stop' };

export type FakeSpeech = Speech & { calls: SpeechCall[] };

export function createFakeSpeech(): FakeSpeech {
  const calls: SpeechCall[] = [];
  return {
    calls,
    speakSentence: (sentence, languageCode) =>
      void calls.push({ method: 'speakSentence', sentence, languageCode }),
    stop: () => void calls.push({ method: 'stop' }),
  };
}
