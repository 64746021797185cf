import { findButton, findField, findText, pressButton, waitUntilSynced } from '../support/actions';
import { expect, test } from '../support/test';

test('a deadline added offline stays and syncs on reconnect, with no error', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const page = await openApp({ account });
  await page.context().setOffline(true);

  await pressButton(page, 'New deadline');
  await findField(page, 'Title').fill('Cold War essay');
  await pressButton(page, 'Save');
  await expect(findButton(page, /^Cold War essay/)).toBeVisible();
  await expect(findText(page, /can’t reach|didn’t/)).toHaveCount(0);
  await page.context().setOffline(false);
  await waitUntilSynced(page);

  const secondPage = await openApp({ account });
  await expect(findButton(secondPage, /^Cold War essay/)).toBeVisible();
});
