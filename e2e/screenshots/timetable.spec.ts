import type { Page } from '@playwright/test';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import {
  findButton,
  findField,
  findText,
  openTab,
  pickDate,
  pressButton,
  selectOption,
  setNow,
  toggleCheckbox,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, sampleTerm, test } from '../support/test';

async function openTimetable(page: Page) {
  await openTab(page, 'Calendar');
  await pressButton(page, 'Timetable');
  await expect(findButton(page, 'Semesters and holidays')).toBeVisible();
}

test('the grid, a new class, semesters and holidays', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await openTimetable(page);
  await captureScreen(page, 'timetable');
  await selectOption(page, 'Biology');
  await selectOption(page, 'Week A');
  await findButton(page, 'Semesters and holidays').scrollIntoViewIfNeeded();
  await captureScreen(page, 'timetable-entry');

  await pressButton(page, 'New class');
  await pressButton(page, 'Choose a subject');
  await selectOption(page, 'Chemistry');
  await toggleCheckbox(page, 'Tuesday');
  await toggleCheckbox(page, 'Thursday');
  await selectOption(page, '11:00–12:00');
  await selectOption(page, 'Week A');
  await captureScreen(page, 'class-editor');
  await pressButton(page, 'Save');

  await pressButton(page, 'Semesters and holidays');
  await expect(findButton(page, /^Mid-term break,/)).toBeVisible();
  await captureScreen(page, 'semesters');
  await pressButton(page, /^Mid-term break,/);
  await expect(findField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'holiday-editor');
  await pressButton(page, 'Close');
  await pressButton(page, /, Now$/);
  await expect(findField(page, 'Name (optional)')).toBeVisible();
  await captureScreen(page, 'semester-editor');
  await pressButton(page, 'Delete');
  await expect(findButton(page, 'Delete semester')).toBeVisible();
  await captureScreen(page, 'semester-delete');
});

test('one occurrence and an event', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await pressButton(page, /^Biology, 10:00/);
  await expect(findButton(page, 'Move')).toBeVisible();
  await captureScreen(page, 'class-occurrence');
  await pressButton(page, 'Move');
  await pressButton(page, /^Date,/);
  await pickDate(page, '2027-03-12');
  await captureScreen(page, 'occurrence-editor');
  await pressButton(page, 'Save');
  await pressButton(page, 'Cancel this one');
  await expect(findButton(page, 'Move')).toBeHidden();
  await captureScreen(page, 'class-cancelled');
  await findField(page, 'Room').fill('Lab 4');
  await pressButton(page, 'Save');
  await expect(findButton(page, /^This one,/)).toBeVisible();
  await captureScreen(page, 'class-scope');
  await pressButton(page, /^All,/);

  await openTab(page, 'Calendar');
  await pressButton(page, 'Add to calendar');
  await pressButton(page, /^Event,/);
  await findField(page, 'Title').fill('Café shift');
  await selectOption(page, 'Every week');
  await captureScreen(page, 'event-editor');
});

test('an empty timetable', async ({ openApp }) => {
  const page = await openApp();
  await openTimetable(page);
  await captureScreen(page, 'timetable-no-semester');
  await pressButton(page, 'New class');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Choose at least one day.')).toBeVisible();
  await captureScreen(page, 'class-editor-invalid');
  await pressButton(page, 'Close');

  await pressButton(page, 'Semesters and holidays');
  await expect(findButton(page, 'New holiday')).toBeVisible();
  await captureScreen(page, 'semesters-empty');
  await pressButton(page, 'New semester');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expect(findButton(page, 'Add period')).toBeVisible();
  await captureScreen(page, 'timetable-empty');
});

test('a seven-day timetable with long texts', async ({ openApp }) => {
  const page = await openApp({
    records: [
      buildTestRecord('semester', { name: 'Second semester of the foundation year' }),
      buildTestRecord('semester', { id: 'autumn', start: '2026-09-01', end: '2027-01-31' }),
      buildTestRecord('subject', {
        name: 'Comparative molecular genetics and the evolution of development',
      }),
      ...[10, 11, 12, 13, 14, 15].map((hour) =>
        buildTestRecord('class', {
          id: `class-${hour}`,
          weekdays: [1, 2, 3, 4, 5, 6, 7],
          startTime: `${hour}:00`,
          endTime: `${hour}:45`,
          room: 'Lecture theatre 2, Roger Stevens Building, level 8',
        }),
      ),
    ],
  });
  await pressButton(page, /10:00–10:45/);
  await expect(findButton(page, 'Move')).toBeVisible();
  await captureScreen(page, 'class-long-text');
  await pressButton(page, 'Close');
  await openTimetable(page);
  await selectOption(page, /^Comparative/);
  await captureScreen(page, 'timetable-long-text');
});

test('a holiday and the next semester', async ({ openApp }) => {
  const page = await openApp({
    records: sampleTerm.filter(({ entityType }) =>
      ['semester', 'holiday', 'subject', 'class'].includes(entityType),
    ),
  });
  await setNow(page, '2027-03-31T10:20');
  await expect(findText(page, /^You’re off until/)).toBeVisible();
  await captureScreen(page, 'today-holiday');

  await setNow(page, '2027-08-25T10:20');
  await expect(findButton(page, /^Set up your next semester/)).toBeVisible();
  await captureScreen(page, 'today-semester-ended');
  await pressButton(page, /^Set up your next semester/);
  await pressButton(page, 'Save');
  await expect(findButton(page, 'Copy the timetable')).toBeVisible();
  await captureScreen(page, 'timetable-next-semester');
});

test('imported classes without a weekly timetable', async ({ openApp }) => {
  const lecture = buildTestRecord('calendarEvent', {
    title: 'BIO120 Lecture',
    location: 'Hall 1',
    subjectId: 'subject',
    recurrenceEndDate: '2027-06-02',
  });
  const page = await openApp({
    records: [buildTestRecord('semester'), buildTestRecord('subject'), lecture],
  });
  await openTimetable(page);
  await expect(findText(page, /already in your calendar/)).toBeVisible();
  await captureScreen(page, 'timetable-imported-classes');
  await pressButton(page, 'Back');

  await openTab(page, 'Study');
  await pressButton(page, /^Biology,/);
  await expect(findButton(page, /^Today,.*BIO120 Lecture/)).toBeVisible();
  await captureScreen(page, 'subject-imported-classes');
});
