import type { TFunction } from 'i18next';
import memoize from 'lodash/memoize';
import {
  addDaysToDate,
  countDaysBetween,
  getDayOfMonth,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../domain/time/localDate';
import {
  getDatePart,
  getTimePart,
  MINUTES_PER_HOUR,
  type LocalDateTime,
  type LocalTime,
} from '../domain/time/localTime';
import type { LocaleSettings } from '../services/localization';
import { getLanguageCode, type Language } from './languages';

const DATE_STYLES = {
  /** Wednesday 10 March */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wed 10 Mar */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 10 March */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 10 Mar */
  shortDayMonth: { day: 'numeric', month: 'short' },
  /** 10 Mar 2027 */
  shortDayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wednesday 10 March 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
type WeekdayStyle = 'weekday' | 'shortWeekday' | 'narrowWeekday';

const DEFAULT_LANGUAGE_TAGS: Partial<Record<Language, string>> = { en: 'en-GB', pt: 'pt-BR' };
const REFERENCE_MONDAY: LocalDate = '2024-01-01';

export type Formatter = {
  languageTag: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  formatDate: (date: LocalDate, style?: DateStyle) => string;
  /** "Today", "Tomorrow" or "Yesterday", and otherwise the date. */
  formatRelativeDate: (date: LocalDate, today: LocalDate, style?: DateStyle) => string;
  formatDateRange: (range: DateRange) => string;
  formatDateTime: (dateTime: LocalDateTime, style?: DateStyle) => string;
  formatWeekday: (weekday: Weekday, style?: WeekdayStyle) => string;
  formatTime: (time: LocalTime) => string;
  formatTimeRange: (startTime: LocalTime, endTime: LocalTime) => string;
  formatDuration: (minutes: number) => string;
  /** Rounds to at most one decimal. */
  formatNumber: (value: number) => string;
  formatMoney: (amountCents: number, currency: string) => string;
};

export function createFormatter(
  language: Language,
  { languageTags, firstWeekday, uses24HourClock }: LocaleSettings,
  t: TFunction,
): Formatter {
  const languageTag =
    languageTags.find((tag) => getLanguageCode(tag) === language) ??
    DEFAULT_LANGUAGE_TAGS[language] ??
    language;

  // Constructing an Intl formatter takes milliseconds on Hermes, so each is built once. It keeps the
  // zone that it was built in, so wall-clock values are formatted as UTC to survive travel.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getMoneyFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(languageTag, { style: 'currency', currency, minimumFractionDigits: 2 }),
  );
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const twelveHourFormat = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h12',
    timeZone: 'UTC',
  });

  function formatDate(date: LocalDate, style: DateStyle = 'weekdayDayMonth'): string {
    return getDateFormat(style).format(new Date(`${date}T00:00:00Z`));
  }

  function formatRelativeDate(
    date: LocalDate,
    today: LocalDate,
    style: DateStyle = 'dayMonth',
  ): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('time.today');
    if (dayOffset === 1) return t('time.tomorrow');
    if (dayOffset === -1) return t('time.yesterday');
    return formatDate(date, style);
  }

  function formatDateRange({ start, end }: DateRange): string {
    if (start === end) return formatDate(start, 'dayMonth');
    if (start.slice(0, 7) !== end.slice(0, 7)) {
      return `${formatDate(start, 'shortDayMonth')} – ${formatDate(end, 'shortDayMonth')}`;
    }
    const startDay = getDayOfMonth(start);
    return formatDate(end, 'dayMonth').replace(/\d+/, (endDay) => `${startDay}–${endDay}`);
  }

  function formatTime(time: LocalTime): string {
    if (uses24HourClock) return time;
    return twelveHourFormat.format(new Date(`${REFERENCE_MONDAY}T${time}:00Z`));
  }

  /** A 12-hour range within one half of the day names that half once: `9:00–10:30 AM`. */
  function formatTimeRange(startTime: LocalTime, endTime: LocalTime): string {
    const startText = formatTime(startTime);
    const endText = formatTime(endTime);
    const suffix = /\D*$/.exec(endText)?.[0] ?? '';
    return `${startText.replace(suffix, '')}–${endText}`;
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return t('duration.minutes', { minutes });
    if (minutes === 0) return t('duration.hours', { hours });
    return t('duration.hoursMinutes', { hours, minutes });
  }

  return {
    languageTag,
    firstWeekday,
    uses24HourClock,
    formatDate,
    formatRelativeDate,
    formatDateRange,
    formatTime,
    formatDuration,
    formatDateTime: (dateTime, style) =>
      `${formatDate(getDatePart(dateTime), style)}, ${formatTime(getTimePart(dateTime))}`,
    formatWeekday: (weekday, style = 'weekday') =>
      formatDate(addDaysToDate(REFERENCE_MONDAY, weekday - 1), style),
    formatTimeRange,
    formatNumber: (value) => numberFormat.format(value),
    formatMoney: (amountCents, currency) => getMoneyFormat(currency).format(amountCents / 100),
  };
}
