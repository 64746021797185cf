import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { findField, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/test';

test('items that are typed and pasted without leaving the field are prepended', async ({
  openApp,
}) => {
  const page = await openApp({ records: [buildTestRecord('shoppingItem', { id: '0000-milk' })] });
  await openTab(page, 'More');
  await pressButton(page, /^Shopping,/);
  await findField(page, 'New item').click();

  await page.keyboard.type('Eggs\nRice\n');
  await page.keyboard.insertText('- Tea\n- Jam');

  await expect(page.getByRole('checkbox')).toHaveText(['Tea', 'Jam', 'Rice', 'Eggs', 'Milk']);
  await expect(findField(page, 'New item')).toBeFocused();
});
