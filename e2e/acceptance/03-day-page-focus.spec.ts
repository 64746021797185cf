import { findField, openSettings, findText } from '../support/actions';
import { expect, test } from '../support/test';

test("today's focus is in the one focus field after the app is reopened", async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await page.route(`${server.apiUrl}/**`, (route) => route.abort());
  await findField(page, 'What matters today?').fill('Finish the lab report');
  await openSettings(page);
  await expect(findText(page, /1 change waiting/)).toBeVisible();

  await page.reload();

  await expect(findField(page, 'What matters today?')).toHaveValue('Finish the lab report');
  await expect(page.getByRole('textbox')).toHaveCount(1);
});
