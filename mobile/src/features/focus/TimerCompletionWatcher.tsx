export function TimerCompletionWatcher(): null {
  return null;
}
