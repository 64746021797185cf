export interface Speech {
  /** Silent on a phone without a voice. `languageCode` has no region: `de`, not `de-DE`. */
  speakSentence(sentence: string, languageCode: string): void;
  stop(): void;
}
