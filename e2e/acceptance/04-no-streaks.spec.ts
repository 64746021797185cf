import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { findText, openTab, pressButton, setNow } from '../support/actions';
import { expect, test } from '../support/test';

/** Monday to Saturday, without Thursday. */
const LOGGED_DAYS = [8, 9, 10, 12, 13];
const STREAK_WORDING = /streak|in a row|consecutive|missed|skipped/i;

test('a habit logged on five days with one skipped shows a weekly count and no streak', async ({
  openApp,
}) => {
  const page = await openApp({ records: [buildTestRecord('habit', { targetPerWeek: 6 })] });
  const habitTile = page.getByRole('checkbox', { name: /^Short walk,/ });

  async function expectTextWithoutStreak(expectedText: string) {
    await expect(findText(page, expectedText)).toBeVisible();
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(STREAK_WORDING);
  }

  for (const day of LOGGED_DAYS) {
    await setNow(page, `2027-03-${String(day).padStart(2, '0')}T18:00`);
    await expect(findText(page, new RegExp(`day ${day} March`))).toBeVisible();
    await habitTile.click();
    await expect(habitTile).toBeChecked();
  }

  await expectTextWithoutStreak('5 of 6 this week');
  await openTab(page, 'Wellbeing');
  await expectTextWithoutStreak('5 of 6 this week');
  await pressButton(page, /^Short walk,/);
  await expectTextWithoutStreak('Recent weeks');
  await pressButton(page, 'Back');
  await pressButton(page, 'Your week');
  await expectTextWithoutStreak('5 days');
});
