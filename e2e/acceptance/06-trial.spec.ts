import { openTab, pressButton, setNow } from '../support/actions';
import { expect, test } from '../support/test';

test('a Plus screen opens without payment on a new account, and shows the paywall 8 days later', async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'Study');

  await pressButton(page, /^Flashcards/);
  await expect(page.getByRole('heading', { name: 'Flashcards', exact: true })).toBeVisible();
  await pressButton(page, 'Back');

  await setNow(page, '2027-03-18T10:20');
  await pressButton(page, /^Flashcards/);
  await expect(page.getByRole('heading', { name: 'Dogear Plus' })).toBeVisible();
});
