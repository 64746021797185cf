import { findField, pressButton } from '../support/actions';
import { createHouse, openHouse } from '../support/house';
import { expect, test } from '../support/test';

test('an item that a new member adds appears for the owner within 5 seconds', async ({
  openApp,
}) => {
  const [ownerPage, memberPage] = await Promise.all([
    openApp(),
    openApp({ accountFields: { displayName: 'Jo' } }),
  ]);
  await openHouse(ownerPage);
  const joinCode = await createHouse(ownerPage, 'Elm Street');
  await openHouse(memberPage);
  await pressButton(memberPage, 'Join with a code');
  await findField(memberPage, 'House code').fill(joinCode);
  await pressButton(memberPage, 'Join');
  await findField(memberPage, 'New item').fill('Oat milk');

  await pressButton(memberPage, 'Add to the list');

  await expect(ownerPage.getByRole('checkbox', { name: 'Oat milk' })).toBeVisible({
    timeout: 5000,
  });
});
