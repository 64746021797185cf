import {
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
  selectOption,
  setNow,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { createHouse, openHouse, pickPhoto, seedHouse } from '../support/house';
import { expect, test } from '../support/test';

const FULL_HOUSE_NAMES = [
  'Jo',
  'Maximiliana Featherstonehaugh',
  '',
  'Jo',
  'Zofia',
  'Kenji',
  'Inês',
];

test('New house', async ({ openApp }) => {
  const page = await openApp({ accountFields: { displayName: '' } });
  await openHouse(page);
  await captureScreen(page, 'house-introduction');

  await pressButton(page, 'Join with a code');
  await findField(page, 'House code').fill('K7M4QX');
  await pressButton(page, 'Join');
  await expect(findText(page, /No house has that code/)).toBeVisible();
  await captureScreen(page, 'house-join-wrong-code');
  await page.context().setOffline(true);
  await pressButton(page, 'Join');
  await expect(findText(page, /can’t reach Dogear/)).toBeVisible();
  await captureScreen(page, 'house-join-offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard changes');

  await pressButton(page, 'Create a house');
  await captureScreen(page, 'house-create');
  await pressButton(page, 'Close');
  await createHouse(page, 'The Old Vicarage, top floor, second door on the left');
  await captureScreen(page, 'house-shopping-empty');
  await selectOption(page, 'Chores');
  await expect(findText(page, 'No chores yet')).toBeVisible();
  await captureScreen(page, 'house-chores-empty');
  await selectOption(page, 'Costs');
  await expect(findText(page, 'No shared costs yet')).toBeVisible();
  await captureScreen(page, 'house-costs-empty');

  await pressButton(page, 'Add a cost');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Say what it was for.')).toBeVisible();
  await captureScreen(page, 'house-expense-invalid');
});

test('Sample house', async ({ server, createAccount, openApp }) => {
  const account = await createAccount();
  await seedHouse(server, account);
  const page = await openApp({ account });
  await openHouse(page);
  await expect(findText(page, 'Tea bags')).toBeVisible();
  await captureScreen(page, 'house-shopping');

  await selectOption(page, 'Chores');
  await expect(findText(page, 'Recycling')).toBeVisible();
  await captureScreen(page, 'house-chores');
  await pressButton(page, /^Recycling,/);
  await expect(findText(page, 'Edit chore')).toBeVisible();
  await captureScreen(page, 'house-chore-editor');
  await pressButton(page, 'Close');

  await selectOption(page, 'Costs');
  await expect(findText(page, 'You get back €18.41')).toBeVisible();
  await captureScreen(page, 'house-costs');
  for (const [label, name] of [
    [/^Internet,/, 'house-expense-editor'],
    [/^Ana to you, €/, 'house-repayment-editor'],
    ['Balances', 'house-balances'],
  ] as const) {
    await pressButton(page, label);
    await expect(findButton(page, 'Close')).toBeVisible();
    await captureScreen(page, name);
    await pressButton(page, 'Close');
  }

  await pressButton(page, 'House settings');
  await captureScreen(page, 'house-settings');
  await pressButton(page, 'Leave house');
  await captureScreen(page, 'house-leave');
  await pressButton(page, 'Stay');
  await pressButton(page, 'Back');

  await setNow(page, '2027-03-18T10:20');
  await captureScreen(page, 'house-read-only');
});

test('Full house', async ({ server, createAccount, openApp }) => {
  const account = await createAccount();
  const { house } = await seedHouse(server, account, {
    housemates: FULL_HOUSE_NAMES.map((displayName) => ({ displayName })),
    expenseCount: 1000,
  });
  const [page, nonMemberPage] = await Promise.all([openApp({ account }), openApp()]);

  await openHouse(nonMemberPage);
  await pressButton(nonMemberPage, 'Join with a code');
  await findField(nonMemberPage, 'House code').fill(house.joinCode);
  await pressButton(nonMemberPage, 'Join');
  await expect(findText(nonMemberPage, /That house is full/)).toBeVisible();
  await captureScreen(nonMemberPage, 'house-join-full');

  await openHouse(page, 'Costs');
  await pressButton(page, 'House settings');
  await captureScreen(page, 'house-settings-full');
  await pressButton(page, 'Remove Zofia');
  await captureScreen(page, 'house-remove-member');
  await pressButton(page, 'Remove from the house');
  await expect(findText(page, '7 of 8')).toBeVisible();
  await pressButton(page, 'Back');
  await captureScreen(page, 'house-costs-full');
});

test('Removed member', async ({ server, createAccount, openApp }) => {
  const account = await createAccount();
  const { housemateAccounts } = await seedHouse(server, account);
  const [ownerPage, memberPage] = await Promise.all([
    openApp({ account }),
    openApp({ account: housemateAccounts[0] }),
  ]);
  await Promise.all([openHouse(ownerPage), openHouse(memberPage, 'Chores')]);

  await pressButton(ownerPage, 'House settings');
  await pressButton(ownerPage, 'Remove Jo');
  await pressButton(ownerPage, 'Remove from the house');
  await expect(findText(memberPage, /no longer in Elm Street/)).toBeVisible();
  await captureScreen(memberPage, 'house-removed');
});

test('Avatar', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'More');
  await pressButton(page, /^Mia,/);
  await pickPhoto(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await expect(findButton(page, /^Mia,/).locator('img')).toBeAttached();
  await captureScreen(page, 'avatar');

  await pressButton(page, /^Mia,/);
  await expect(findText(page, /^Saved on this phone/)).toBeVisible();
  await captureScreen(page, 'avatar-queued');
});
