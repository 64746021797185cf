import type { Page } from '@playwright/test';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { findField, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/test';

/** In visual order, which differs from document order because the list recycles its rows. */
function readItemTexts(page: Page) {
  return page
    .getByRole('checkbox')
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.textContent),
    );
}

test('items that are typed and pasted without leaving the field are prepended', async ({
  openApp,
}) => {
  const page = await openApp({ records: [buildTestRecord('shoppingItem', { id: '0000-milk' })] });
  await openTab(page, 'More');
  await pressButton(page, /^Shopping,/);
  await findField(page, 'New item').click();

  await page.keyboard.type('Eggs\nRice\n');
  await page.keyboard.insertText('- Tea\n- Jam');

  await expect.poll(() => readItemTexts(page)).toEqual(['Tea', 'Jam', 'Rice', 'Eggs', 'Milk']);
  await expect(findField(page, 'New item')).toBeFocused();
});
