import type { Page } from '@playwright/test';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { findButton, findText, openTab, pressButton, selectOption } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, sampleTerm, test } from '../support/test';

async function capturePeriod(page: Page, title: string, name: string) {
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  await captureScreen(page, name);
}

/** In a browser, expo-localization reads both from `resolvedOptions`, where `firstDay` 1 is Sunday. */
async function emulateUsCalendarSettings(page: Page) {
  await page.addInitScript(() => {
    const { resolvedOptions } = Intl.DateTimeFormat.prototype;
    Intl.DateTimeFormat.prototype.resolvedOptions = function () {
      return { ...resolvedOptions.call(this), hourCycle: 'h12', weekInfo: { firstDay: 1 } };
    };
  });
  await page.reload();
}

test('the four views of a term', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await openTab(page, 'Calendar');
  await expect(findText(page, 'Week A')).toBeVisible();
  await capturePeriod(page, '8–14 March', 'calendar-week');

  await pressButton(page, 'Add to calendar');
  await captureScreen(page, 'calendar-add-menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'Next week');
  await capturePeriod(page, '15–21 March', 'calendar-week-changes');
  await pressButton(page, 'Next week');
  await pressButton(page, 'Next week');
  await capturePeriod(page, '29 Mar – 4 Apr', 'calendar-week-holiday');

  await pressButton(page, 'Back to today');
  await selectOption(page, 'Day');
  await capturePeriod(page, '10 March', 'calendar-day');

  await selectOption(page, 'Month');
  await selectOption(page, /12 March 2027, 1 exam/);
  await capturePeriod(page, 'March', 'calendar-month');

  await selectOption(page, 'Year');
  await capturePeriod(page, '2027', 'calendar-year');

  await pressButton(page, /^September 2027/);
  await capturePeriod(page, 'September', 'calendar-month-empty');
  await selectOption(page, 'Week');
  await expect(findText(page, /Tap a time/)).toBeVisible();
  await captureScreen(page, 'calendar-week-empty');
});

test('an empty calendar', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'Calendar');
  await expect(findButton(page, 'Fill in your timetable')).toBeVisible();
  await captureScreen(page, 'calendar-empty');
});

test('a very full week with a 12-hour clock and Sunday first', async ({ openApp }) => {
  const longText = 'Comparative molecular genetics and the evolution of developmental pathways';
  const page = await openApp({
    contextOptions: { locale: 'en-US' },
    records: [
      ...sampleTerm,
      ...[
        { title: longText, startAt: '2027-03-10T09:30', endAt: '2027-03-10T12:00' },
        { title: 'Dentist', startAt: '2027-03-10T13:00', endAt: '2027-03-10T13:45' },
        { title: 'Tutor', startAt: '2027-03-10T13:30', endAt: '2027-03-10T15:00' },
        { title: 'Swim', startAt: '2027-03-07T07:00', endAt: '2027-03-07T08:00' },
        { title: 'Party', startAt: '2027-03-13T21:00', endAt: '2027-03-14T01:00' },
        {
          title: 'Open day',
          startAt: '2027-03-10T00:00',
          endAt: '2027-03-11T00:00',
          isAllDay: true,
        },
      ].map((fields, index) =>
        buildTestRecord('calendarEvent', { id: `event${index}`, ...fields }),
      ),
      ...[longText, 'Bursary form'].map((title, index) =>
        buildTestRecord('deadline', {
          id: `deadline${index}`,
          kind: 'assignment',
          title,
          dueAt: '2027-03-10T17:00',
        }),
      ),
    ],
  });
  await emulateUsCalendarSettings(page);
  await openTab(page, 'Calendar');
  await expect(findButton(page, /^Swim,/)).toBeVisible();
  await capturePeriod(page, 'March 7–13', 'calendar-week-full');

  await pressButton(page, /^3 things,/);
  await captureScreen(page, 'calendar-week-day-list');
  await pressButton(page, 'Close');

  await selectOption(page, 'Day');
  await capturePeriod(page, 'March 10', 'calendar-day-full');

  await selectOption(page, 'Month');
  await capturePeriod(page, 'March', 'calendar-month-full');
});
