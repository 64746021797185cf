import type { Weekday } from '../domain/time/localDate';

export type LocaleSettings = {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  /** An IANA name, such as `Europe/Berlin`. */
  timeZone: string;
  /** An ISO 4217 code, such as `EUR`. */
  currency: string;
};

export interface Localization {
  getSettings(): LocaleSettings;
}
