export function ReminderNotices(): null {
  return null;
}
