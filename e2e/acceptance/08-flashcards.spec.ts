import { findButton, findField, findText, openTab, pressButton, setNow } from '../support/actions';
import { expect, test } from '../support/test';

test('a new card answered Good is due in 1 day, and answered Good again in 3 days', async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'Study');
  await pressButton(page, /^Flashcards/);
  await pressButton(page, 'New deck');
  await findField(page, 'Name').fill('French');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add cards');
  await findField(page, 'Front').fill('chat');
  await findField(page, 'Back').fill('cat');
  await pressButton(page, 'Save');

  await pressButton(page, 'Start review');
  await pressButton(page, 'Show answer');
  await pressButton(page, 'Good, 1 day');
  await pressButton(page, 'Done');
  await expect(findButton(page, 'chat, cat, Tomorrow')).toBeVisible();

  await setNow(page, '2027-03-11T10:20');
  await pressButton(page, 'Start review');
  await pressButton(page, 'Show answer');
  await pressButton(page, 'Good, 3 days');
  await pressButton(page, 'Done');
  await expect(findText(page, 'Next review: 14 March')).toBeVisible();
});
