import { openSettings, pressButton, selectOption } from '../support/actions';
import { expect, test } from '../support/test';

test('switching the language translates every tab label at once', async ({ openApp }) => {
  const page = await openApp();
  await openSettings(page);

  await pressButton(page, /^Language/);
  await selectOption(page, 'Deutsch');
  await pressButton(page, 'Zurück');

  await expect(page.getByRole('tab')).toHaveText([
    'Heute',
    'Kalender',
    'Lernen',
    'Balance',
    'Mehr',
  ]);
});
