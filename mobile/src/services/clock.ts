export interface Clock {
  getNow(): Date;
  /**
   * Calls `listener` at the start of each minute and on return to the foreground.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: () => void): () => void;
}
