import { eachWeekOfInterval, format, parseISO } from 'date-fns';
import {
  findButton,
  findField,
  openTab,
  pickDate,
  pickTime,
  pressButton,
  selectOption,
  signIn,
  toggleCheckbox,
} from '../support/actions';
import { createUniqueEmail, expect, test } from '../support/test';

const SEMESTER_MONDAYS = eachWeekOfInterval(
  { start: parseISO('2026-09-07'), end: parseISO('2027-01-31') },
  { weekStartsOn: 1 },
);

test('a Monday 09:00 class shows in each week of a 1 Sep–31 Jan semester, and not in the week of 3 Feb', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice({ parameters: { now: '2026-09-01T08:00' } });
  await signIn(page, server, createUniqueEmail());
  await pressButton(page, /^Starts,/);
  await pickDate(page, '2026-09-01');
  await pressButton(page, /^Ends,/);
  await pickDate(page, '2027-01-31');
  await pressButton(page, 'Add classes');

  await pressButton(page, 'Choose a subject');
  await findField(page, 'Name').fill('Biology');
  await pressButton(page, 'Save');
  await toggleCheckbox(page, 'Monday');
  await pressButton(page, /^Starts,/);
  await pickTime(page, '09:00');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await openTab(page, 'Calendar');
  await selectOption(page, 'Week');
  for (const monday of SEMESTER_MONDAYS) {
    await pressButton(page, 'Next week');
    await expect(findButton(page, /^Biology,/)).toHaveAccessibleName(
      new RegExp(`Monday,? ${format(monday, 'd MMMM')}, 09:00`),
    );
  }
  await pressButton(page, 'Next week');
  await expect(page.getByRole('heading', { name: /^1–7 Feb/ })).toBeVisible();
  await expect(findButton(page, /^Biology,/)).toHaveCount(0);
});
