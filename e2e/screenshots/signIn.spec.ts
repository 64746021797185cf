import { findField, findText, pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { createUniqueEmail, expect, test } from '../support/test';

test('sign-in and setup', async ({ openDevice, server }) => {
  const email = createUniqueEmail();
  const page = await openDevice();
  await expect(findText(page, 'Dogear')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, /^Language/);
  await captureScreen(page, 'welcome-languages');
  await pressButton(page, 'Close');

  await pressButton(page, 'Sign in with email');
  await findField(page, 'Email').fill('mia@example');
  await pressButton(page, 'Send my code');
  await captureScreen(page, 'email-invalid');

  await findField(page, 'Email').fill(email);
  await pressButton(page, 'Send my code');
  const code = await server.readLoginCode(email);
  await findField(page, '6-digit code').fill(code === '482913' ? '482914' : '482913');
  await expect(findText(page, "That code didn't work, want a new one?")).toBeVisible();
  await captureScreen(page, 'login-code-invalid');

  await findField(page, '6-digit code').fill(code);
  await findField(page, 'Your name').fill('Mia');
  await captureScreen(page, 'setup');

  await pressButton(page, /^Ends/);
  await captureScreen(page, 'date-picker');
  await pressButton(page, 'Close');

  await pressButton(page, 'Skip');
  await findText(page, 'Pick one small habit').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'today-first-steps');
});
