export function TodayHabits(): null {
  return null;
}
