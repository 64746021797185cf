import Check from 'lucide-react-native/icons/check';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { LogCalendar, type DayMarker } from '../../components/LogCalendar';
import { usePeriodPager } from '../../components/usePeriodPager';
import type { LocalDate } from '../../domain/time/localDate';
import { useHabitLogs, useSetHabitLog } from './useHabits';

const LOG_MARKER: DayMarker = { icon: Check, tint: 'primary' };

export function HabitCalendar({ habitId }: { habitId: string }): ReactElement {
  const { t } = useTranslation('habits');
  const month = usePeriodPager('month');
  const setHabitLog = useSetHabitLog(habitId);
  const toggleLog = useCallback(
    (date: LocalDate, isLogged: boolean) => setHabitLog(date, !isLogged),
    [setHabitLog],
  );
  const loggedDates = new Set(useHabitLogs(month.range, habitId)?.map(({ date }) => date));

  return (
    <>
      <LogCalendar
        month={month}
        dayRole="checkbox"
        getMarker={(date) => (loggedDates.has(date) ? LOG_MARKER : undefined)}
        onDayPress={toggleLog}
      />
      <AppText variant="caption" align="center">
        {t('calendarHint')}
      </AppText>
    </>
  );
}
