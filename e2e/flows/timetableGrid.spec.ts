import type { Page } from '@playwright/test';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import {
  findButton,
  findField,
  openTab,
  pickTime,
  pressButton,
  selectOption,
} from '../support/actions';
import { expect, test } from '../support/test';

const MAX_TAP_COUNT = 120;
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const PERIODS = [
  '08:00–08:45',
  '08:50–09:35',
  '09:55–10:40',
  '10:45–11:30',
  '12:15–13:00',
  '13:05–13:50',
];
const ROOMS = {
  Maths: 'B14',
  English: 'A1',
  Biology: 'Lab 2',
  History: 'C7',
  French: 'A3',
  Physics: 'Lab 1',
  Art: 'D2',
  Music: 'D5',
};

/** One row for each period, and one column for each weekday. */
const WEEK_A = [
  ['Maths', 'English', 'Biology', 'History', 'French'],
  ['Maths', 'English', 'Biology', 'Physics', 'French'],
  ['History', 'Physics', 'Maths', 'English', 'Art'],
  ['French', 'Physics', 'Maths', 'English', 'Art'],
  ['Music', 'Biology', 'French', 'Maths', 'History'],
  ['Music', 'History', 'English', 'Biology', 'Physics'],
];
const WEEK_B = [
  ...WEEK_A.slice(0, 4),
  ['Art', 'Maths', 'Music', 'French', 'English'],
  ['Art', 'Maths', 'Music', 'History', 'Biology'],
];

function listLessons(week: string[][]) {
  return week.flatMap((subjects, periodIndex) =>
    subjects.map((subject, weekdayIndex) => ({
      subject,
      position: `${WEEKDAYS[weekdayIndex]}, ${PERIODS[periodIndex]}`,
    })),
  );
}

async function startTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

async function addPeriod(page: Page, period: string) {
  await pressButton(page, 'Add period');
  for (const time of period.split('–')) {
    const suggestedParts = page.getByRole('dialog').getByRole('radio', { checked: true });
    await expect(suggestedParts).toHaveCount(2);
    if ((await suggestedParts.allInnerTexts()).join(':') === time) await pressButton(page, 'Done');
    else await pickTime(page, time);
  }
}

async function createSubject(page: Page, name: string, room: string) {
  await pressButton(page, 'New subject');
  await findField(page, 'Name').fill(name);
  await pressButton(page, 'Save');
  await findField(page, 'Room').click();
  await findField(page, 'Room').fill(room);
}

async function pressCells(page: Page, lessons: ReturnType<typeof listLessons>, subject: string) {
  for (const { position } of lessons.filter((lesson) => lesson.subject === subject)) {
    await pressButton(page, new RegExp(`^${position},`));
  }
}

async function expectWeek(page: Page, weekName: string, week: string[][]) {
  await selectOption(page, weekName);
  await expect(findButton(page, /^\w+day, \d\d:/)).toHaveText(
    listLessons(week).map(({ subject }) => new RegExp(`^[AB]?${subject}${ROOMS[subject]}$`)),
  );
}

test(`a 30-lesson A/B timetable with 8 subjects takes at most ${MAX_TAP_COUNT} taps`, async ({
  openApp,
}) => {
  const page = await openApp({ records: [buildTestRecord('semester')] });
  const readTapCount = await startTapCounter(page);
  const weekALessons = listLessons(WEEK_A);
  const differingLessons = listLessons(WEEK_B).filter(
    ({ subject }, index) => subject !== weekALessons[index].subject,
  );

  await openTab(page, 'Calendar');
  await pressButton(page, 'Timetable');
  for (const period of PERIODS) await addPeriod(page, period);
  await selectOption(page, 'Week A');
  for (const [subject, room] of Object.entries(ROOMS)) {
    await createSubject(page, subject, room);
    await pressCells(page, weekALessons, subject);
  }
  await pressButton(page, 'Copy week A to B');
  await selectOption(page, 'Week B');
  for (const subject of new Set(differingLessons.map((lesson) => lesson.subject))) {
    await selectOption(page, subject);
    await pressCells(page, differingLessons, subject);
  }
  const tapCount = await readTapCount();
  console.log(`Timetable entered in ${tapCount} taps`);

  await expectWeek(page, 'Week A', WEEK_A);
  await expectWeek(page, 'Week B', WEEK_B);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('changing a period moves its classes', async ({ openApp }) => {
  const page = await openApp({
    records: [buildTestRecord('semester'), buildTestRecord('subject'), buildTestRecord('class')],
  });
  await openTab(page, 'Calendar');
  await pressButton(page, 'Timetable');

  await pressButton(page, 'Change period 10:00–11:00');
  await pickTime(page, '10:15');
  await pressButton(page, 'Done');

  await expect(findButton(page, /^Wednesday, \d\d:/)).toHaveAccessibleName(
    'Wednesday, 10:15–11:15, Biology',
  );
});
