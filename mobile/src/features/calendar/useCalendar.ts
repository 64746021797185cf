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
import { usePreference, type Preference } from '../preferences/usePreference';
import type { CalendarPage } from './readCalendarPage';
import { useCalendarPage } from './useCalendarPage';

const VIEW_PREFERENCE: Preference<CalendarView> = { key: 'calendarView', defaultValue: 'week' };

export type ShowDate = (date: LocalDate, view: CalendarView) => void;

type Calendar = {
  /** The last loaded page, which stays on screen while the next one loads. */
  page: CalendarPage | undefined;
  /** The period of `page`, or the requested one before the first load. */
  period: Period;
  /** Always within `period`. */
  selectedDate: LocalDate;
  /** Undefined while the calendar follows today, so that an editor applies its own default. */
  newItemDate: LocalDate | undefined;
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

  const page = useCalendarPage(requestedPeriod);
  const period = page ?? requestedPeriod;

  // The selection moves only when the page that contains it has loaded.
  const [loadedDate, setLoadedDate] = useState(requestedDate);
  if (loadedDate !== requestedDate && isDateInRange(requestedDate, period.range)) {
    setLoadedDate(requestedDate);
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
    selectedDate: isDateInRange(loadedDate, period.range) ? loadedDate : period.range.start,
    newItemDate: chosenDate ?? undefined,
    isTodayVisible: isDateInRange(today, period.range),
    setView,
    showDate,
    showToday: () => setChosenDate(null),
    showAdjacentPeriod,
  };
}
