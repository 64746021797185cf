import { requireNativeModule } from 'expo';
import { deviceLocalization } from './localization';

const { getCalendars, getLocales } = requireNativeModule('ExpoLocalization');

it.each([
  [1, 7],
  [2, 1],
  [7, 6],
])('converts firstWeekday %i to ISO weekday %i', (firstWeekday, expectedWeekday) => {
  getLocales.mockReturnValue([{ languageTag: 'en-GB' }]);
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(deviceLocalization.getSettings().firstWeekday).toBe(expectedWeekday);
});

it('returns the settings of the device', () => {
  getLocales.mockReturnValue([
    { languageTag: 'en-US', currencyCode: 'USD' },
    { languageTag: 'es-MX', currencyCode: 'MXN' },
  ]);
  getCalendars.mockReturnValue([
    { firstWeekday: 1, uses24hourClock: false, timeZone: 'America/Chicago' },
  ]);

  expect(deviceLocalization.getSettings()).toEqual({
    languageTags: ['en-US', 'es-MX'],
    firstWeekday: 7,
    uses24HourClock: false,
    timeZone: 'America/Chicago',
    currency: 'USD',
  });
});

it('uses defaults for settings that the device reports as null', () => {
  getLocales.mockReturnValue([{ languageTag: 'de', currencyCode: null }]);
  getCalendars.mockReturnValue([{ firstWeekday: null, uses24hourClock: null, timeZone: null }]);

  expect(deviceLocalization.getSettings()).toMatchObject({
    firstWeekday: 1,
    uses24HourClock: true,
    timeZone: 'UTC',
    currency: 'EUR',
  });
});
