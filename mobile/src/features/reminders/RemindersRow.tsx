export function RemindersRow(): null {
  return null;
}
