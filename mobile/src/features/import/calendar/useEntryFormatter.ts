import type { CalendarEntry } from '../../../domain/import/calendar/calendarEntry';
import { getDatePart } from '../../../domain/time/localTime';
import { useFormatter } from '../../../i18n/LocaleProvider';

type EntryFormatter = {
  formatStart: (entry: CalendarEntry) => string;
  /** The first and last date of `entries`, which are in time order. */
  formatPeriod: (entries: CalendarEntry[], style: 'shortDayMonth' | 'shortDayMonthYear') => string;
};

export function useEntryFormatter(): EntryFormatter {
  const { formatDate, formatDateTime } = useFormatter();
  return {
    formatStart: ({ startAt, isAllDay }) =>
      isAllDay
        ? formatDate(getDatePart(startAt), 'shortWeekdayDayMonth')
        : formatDateTime(startAt, 'shortWeekdayDayMonth'),
    formatPeriod: (entries, style) => {
      const dates = [...entries.slice(0, 1), ...entries.slice(-1)].map(({ startAt }) =>
        formatDate(getDatePart(startAt), style),
      );
      return [...new Set(dates)].join(' – ');
    },
  };
}
