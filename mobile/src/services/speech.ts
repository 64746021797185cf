export interface Speech {
  /**
   * Resolves when the sentence ends, is stopped or cannot be spoken, and never rejects. Without a
   * voice it may resolve at once, so the caller sets the minimum duration of a caption.
   * `languageCode` has no region: `de`, not `de-DE`.
   */
  speakSentence(sentence: string, languageCode: string): Promise<void>;
  stop(): void;
}
