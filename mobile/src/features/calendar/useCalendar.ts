import { useCallback, useState } from 'react';
import {
  getPeriodRange,
  shiftDate,
  type CalendarView,
  type PageOffset,
  type Period,
} from '../../domain/calendar/period';
import { isDateInRange, type LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useDatabaseQuery } from '../data/useDatabaseQuery';
import { usePreference, type Preference } from '../preferences/usePreference';
import { CALENDAR_TYPES, readCalendarPage, type CalendarPage } from './readCalendarPage';

const VIEW_PREFERENCE: Preference<CalendarView> = { key: 'calendarView', defaultValue: 'week' };

export type ShowDate = (date: LocalDate, view: CalendarView) => void;

type Calendar = {
  /** The last loaded page, which stays on screen while the next one loads. */
  page: CalendarPage | undefined;
  /** The period of `page`, or the requested one before the first load. */
  period: Period;
  /** Always within `period`. */
  selectedDate: LocalDate;
  isTodayVisible: boolean;
  setView: (view: CalendarView) => void;
  showDate: ShowDate;
  showToday: () => void;
  showAdjacentPeriod: (offset: PageOffset) => void;
};

export function useCalendar(): Calendar {
  const { firstWeekday } = useFormatter();
  const today = useToday();
  const [view, setView] = usePreference(VIEW_PREFERENCE);
  // `null` follows today, also across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const requestedDate = chosenDate ?? today;
  const requestedPeriod = { view, range: getPeriodRange(view, requestedDate, firstWeekday) };

  const page = useDatabaseQuery({
    key: ['calendarPage', requestedPeriod],
    dependsOn: CALENDAR_TYPES,
    keepsPreviousResult: true,
    read: (orm) => readCalendarPage(orm, requestedPeriod),
  });
  const period = page ?? requestedPeriod;

  const [selectedDate, setSelectedDate] = useState(requestedDate);
  if (selectedDate !== requestedDate && isDateInRange(requestedDate, period.range)) {
    setSelectedDate(requestedDate);
  }

  const showDate = useCallback<ShowDate>(
    (date, nextView) => {
      setChosenDate(date === today ? null : date);
      setView(nextView);
    },
    [setView, today],
  );

  function showAdjacentPeriod(offset: PageOffset): void {
    setChosenDate((previousDate) => {
      const date = shiftDate(view, previousDate ?? today, offset);
      return isDateInRange(today, getPeriodRange(view, date, firstWeekday)) ? null : date;
    });
  }

  return {
    page,
    period,
    selectedDate,
    isTodayVisible: isDateInRange(today, period.range),
    setView,
    showDate,
    showToday: () => setChosenDate(null),
    showAdjacentPeriod,
  };
}
