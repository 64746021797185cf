import { findButton, findText, openSettings, pressButton, selectOption } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('Settings', async ({ openApp }) => {
  const page = await openApp();
  await openSettings(page);
  await expect(findText(page, /^Today, /)).toBeVisible();
  await captureScreen(page, 'settings');

  await pressButton(page, /^Mia/);
  await captureScreen(page, 'profile-editor');
  await pressButton(page, 'Close');

  await page.context().setOffline(true);
  await selectOption(page, 'Lavender');
  await expect(findText(page, /1 change waiting/)).toBeVisible();
  await pressButton(page, 'Sign out');
  await expect(findButton(page, 'Stay signed in')).toBeVisible();
  await captureScreen(page, 'sign-out-unsynced');
  await pressButton(page, 'Stay signed in');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await pressButton(page, 'Delete everything');
  await expect(findText(page, /can’t reach Dogear/)).toBeVisible();
  await captureScreen(page, 'delete-account-offline');
});
