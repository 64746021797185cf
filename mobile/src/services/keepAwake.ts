export interface KeepAwake {
  /** Keeps the screen on. Returns the function that releases this lock. */
  acquireLock(): () => void;
}
