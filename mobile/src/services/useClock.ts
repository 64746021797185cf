import { useSyncExternalStore } from 'react';
import { toLocalDate, type LocalDate } from '../domain/time/localDate';
import { toLocalDateTime, type LocalDateTime } from '../domain/time/localTime';
import { useServices } from './ServicesContext';

/** Re-renders when the primitive that `selectValue` derives from the current time changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: Date) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getNow()));
}

/** Re-renders each minute. */
export function useNow(): LocalDateTime {
  return useClockValue(toLocalDateTime);
}

/** Re-renders when the date changes. */
export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
