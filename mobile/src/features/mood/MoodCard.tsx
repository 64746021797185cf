export function MoodCard(): null {
  return null;
}
