import { memo, type ReactElement } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { EmptyCalendar } from './EmptyCalendar';
import { MonthView } from './month/MonthView';
import type { CalendarPage } from './readCalendarPage';
import { DayView } from './timeGrid/DayView';
import { WeekView } from './timeGrid/WeekView';
import type { ShowDate } from './useCalendar';
import { YearView } from './year/YearView';

type PeriodViewProps = { page: CalendarPage; selectedDate: LocalDate; onShowDate: ShowDate };

/** Memoized, so that the previous page does not render again while the next one loads. */
export const PeriodView = memo(function PeriodView({
  page: { view, days, isCalendarEmpty },
  selectedDate,
  onShowDate,
}: PeriodViewProps): ReactElement | undefined {
  const showDay = (date: LocalDate): void => onShowDate(date, 'day');
  const showMonth = (date: LocalDate): void => onShowDate(date, 'month');

  if (view === 'year') return <YearView days={days} onSelectDate={showMonth} />;
  if (view === 'month') {
    return <MonthView days={days} selectedDate={selectedDate} onSelectDate={showMonth} />;
  }
  if (isCalendarEmpty) return <EmptyCalendar />;
  if (view === 'week') return <WeekView days={days} onSelectDate={showDay} />;
  return days[0] && <DayView day={days[0]} onSelectDate={showDay} />;
});
