import { buildAnkiFile, buildCalendarFile } from '../../dev/fixtures/buildImportFiles';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import {
  findButton,
  findField,
  findText,
  openSettings,
  pressButton,
  selectOption,
  toggleCheckbox,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { chooseFile, openCalendarImport, openDecks } from '../support/importFiles';
import { expect, test } from '../support/test';

const WEEKLY = ['DURATION:PT90M', 'RRULE:FREQ=WEEKLY;COUNT=12', 'LOCATION:Hall 1'];
const TERM_EVENTS = [
  ['SUMMARY:MA101: Linear Algebra - Lecture', 'DTSTART:20270303T101500', ...WEEKLY],
  ['SUMMARY:MA101: Linear Algebra - Tutorial', 'DTSTART:20270304T140000', ...WEEKLY],
  ['SUMMARY:Biology Lab', 'DTSTART:20270303T140000', ...WEEKLY],
  ['SUMMARY:MA101 Final exam', 'DTSTART:20270602T090000', 'DURATION:PT2H'],
  ['SUMMARY:Essay is due', 'DTSTART:20270312T235900', 'CATEGORIES:History'],
  ['SUMMARY:Reading day', 'DTSTART;VALUE=DATE:20270405'],
];
const UPDATED_EVENTS = [
  ...TERM_EVENTS.slice(0, -2),
  [`SUMMARY:${'An evening with graduates of the faculty '.repeat(6)}`, 'DTSTART:20270420'],
  ['SUMMARY:Field trip', 'DTSTART:TBA'],
];

test('a calendar, imported twice', async ({ openApp }) => {
  const page = await openApp({ records: [buildTestRecord('subject')] });
  await openCalendarImport(page);
  await captureScreen(page, 'calendar-import');
  await chooseFile(page, 'quizlet.txt');
  await expect(findText(page, 'Nothing was changed')).toBeVisible();
  await captureScreen(page, 'calendar-import-rejected');

  await chooseFile(page, 'spring.ics', buildCalendarFile(TERM_EVENTS));
  await expect(findButton(page, /^Linear Algebra,/)).toBeVisible();
  await captureScreen(page, 'calendar-import-preview');
  await pressButton(page, /^Linear Algebra,/);
  await captureScreen(page, 'calendar-import-group');
  await pressButton(page, 'Done');
  await pressButton(page, 'Import 39 entries');
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(findButton(page, /^Essay is due/)).toBeVisible();
  await captureScreen(page, 'calendar-import-done');

  await pressButton(page, /^Biology Lab,/);
  await pressButton(page, 'Delete');
  await openCalendarImport(page);
  await chooseFile(page, 'spring.ics', buildCalendarFile(UPDATED_EVENTS));
  await toggleCheckbox(page, /^Remove Reading day/);
  await findButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'calendar-import-again');
});

test('cards from a file and from pasted text', async ({ openApp }) => {
  const page = await openApp();
  await openDecks(page);
  await pressButton(page, 'Import cards');
  await captureScreen(page, 'card-import');
  await chooseFile(page, 'collection.txt', buildAnkiFile(20_001));
  await expect(findText(page, /^There are more than 20,000 cards/)).toBeVisible();
  await captureScreen(page, 'card-import-rejected');

  await chooseFile(page, 'anki-headers.txt');
  await expect(findButton(page, 'Import 3 cards')).toBeVisible();
  await captureScreen(page, 'card-import-preview');
  await findButton(page, /^Back, Column/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'card-import-format');

  await selectOption(page, 'Paste text');
  await findField(page, 'One card on each line').fill('la casa house\nel libro book');
  await expect(findText(page, 'No new cards')).toBeVisible();
  await captureScreen(page, 'card-import-no-cards');
  await findField(page, 'One card on each line').fill('la casa - house\nel libro - book');
  await expect(findButton(page, 'Import 2 cards')).toBeVisible();
  await captureScreen(page, 'card-import-paste');
  await pressButton(page, 'Import 2 cards');
  await expect(findButton(page, /^la casa/)).toBeVisible();
  await captureScreen(page, 'card-import-done');
});

test('export in Settings', async ({ openApp }) => {
  const page = await openApp();
  await openSettings(page);
  await findButton(page, /^All your data/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-export');
});
