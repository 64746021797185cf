import type { LocalTime } from './localTime';

export function getDayPeriod(time: LocalTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}
