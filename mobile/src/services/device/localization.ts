import { getCalendars, getLocales, Weekday as ExpoWeekday } from 'expo-localization';
import { DAYS_PER_WEEK, type Weekday } from '../../domain/time/localDate';
import type { Localization } from '../localization';

/** expo-localization numbers weekdays from Sunday, ISO 8601 from Monday. */
function toIsoWeekday(weekday: ExpoWeekday): Weekday {
  return weekday === ExpoWeekday.SUNDAY ? DAYS_PER_WEEK : weekday - 1;
}

export const deviceLocalization: Localization = {
  getSettings: () => {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTags: locales.map((locale) => locale.languageTag),
      firstWeekday: toIsoWeekday(calendar.firstWeekday ?? ExpoWeekday.MONDAY),
      uses24HourClock: calendar.uses24hourClock ?? true,
      timeZone: calendar.timeZone ?? 'UTC',
      currency: locales[0].currencyCode ?? 'EUR',
    };
  },
};
