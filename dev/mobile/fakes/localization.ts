import type { LocaleSettings, Localization } from '../../../mobile/src/services/localization';

export type FakeLocalization = Localization & {
  updateSettings(changes: Partial<LocaleSettings>): void;
};

export function createFakeLocalization(): FakeLocalization {
  let settings: LocaleSettings = {
    languageTags: ['en-GB'],
    firstWeekday: 1,
    uses24HourClock: true,
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
  };
  return {
    getSettings: () => settings,
    updateSettings: (changes) => {
      settings = { ...settings, ...changes };
    },
  };
}
