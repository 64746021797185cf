import type { Page } from '@playwright/test';
import {
  findButton,
  findText,
  pressButton,
  selectOption,
  toggleCheckbox,
  waitUntilSynced,
} from '../support/actions';
import { openHouse, pickPhoto, seedHouse } from '../support/house';
import { test as baseTest, expect } from '../support/test';

/** `pages` are the devices of Mia, the owner, and of Jo, both on the screen of the sample house. */
const test = baseTest.extend<{ pages: Page[] }>({
  pages: async ({ server, createAccount, openApp }, provide) => {
    const owner = await createAccount();
    const { housemateAccounts } = await seedHouse(server, owner);
    const pages = await Promise.all(
      [owner, housemateAccounts[0]].map((account) => openApp({ account })),
    );
    await Promise.all(pages.map((page) => openHouse(page)));
    await provide(pages);
  },
});

/** Runs `edit` on every device while all are offline, then syncs them in turn. */
async function editOffline(pages: Page[], edit: (page: Page) => Promise<void>) {
  await Promise.all(pages.map((page) => page.context().setOffline(true)));
  await Promise.all(pages.map(edit));
  for (const page of pages) {
    await pressButton(page, 'Back');
    await page.context().setOffline(false);
    await waitUntilSynced(page);
    await openHouse(page);
  }
}

test('two members who complete a repeating chore offline create one next chore', async ({
  pages,
}) => {
  await editOffline(pages, async (page) => {
    await selectOption(page, 'Chores');
    await toggleCheckbox(page, 'Done: Recycling');
  });

  for (const page of pages) {
    await expect(findButton(page, /^Recycling,/)).toHaveText([/(Jo|You) · Wed,? 17 Mar/, /Today/]);
  }
});

test('two members who mark one suggestion paid offline create one repayment', async ({ pages }) => {
  await editOffline(pages, async (page) => {
    await selectOption(page, 'Costs');
    await pressButton(page, /^Mark paid, Ana/);
  });

  await expect(findButton(pages[1], /^Mark paid,/)).toHaveAccessibleName(
    'Mark paid, Theo to Mia, €6.30',
  );
});

test('an item deleted offline is absent on both devices, despite a concurrent edit', async ({
  pages,
}) => {
  await editOffline(pages, (page) =>
    page === pages[0] ? pressButton(page, /^Clear/) : toggleCheckbox(page, 'Bin bags'),
  );

  for (const page of pages) {
    await expect(findText(page, 'Tea bags')).toBeVisible();
    await expect(findText(page, 'Bin bags')).toBeHidden();
  }
});

test('a removed member loses the house, even with an editor open', async ({
  pages: [ownerPage, memberPage],
}) => {
  await selectOption(memberPage, 'Costs');
  await pressButton(memberPage, /^Internet,/);
  await toggleCheckbox(memberPage, 'Split between, Ana');
  await pressButton(ownerPage, 'House settings');

  await pressButton(ownerPage, 'Remove Jo');
  await pressButton(ownerPage, 'Remove from the house');

  await expect(findButton(memberPage, 'Create a house')).toBeVisible();
});

test('a photo whose upload was interrupted reaches a housemate after a restart', async ({
  pages: [ownerPage, memberPage],
}) => {
  await ownerPage.route('**/media', (route) => route.abort());
  await pressButton(ownerPage, 'Back');
  await pressButton(ownerPage, /^Mia,/);
  await pickPhoto(ownerPage);
  await Promise.all([ownerPage.waitForEvent('requestfailed'), pressButton(ownerPage, 'Save')]);
  const appUrl = ownerPage.url();
  await ownerPage.goto('about:blank');
  await ownerPage.unrouteAll();

  await ownerPage.goto(appUrl);

  await ownerPage.getByRole('tablist').waitFor();
  await expect(findButton(memberPage, /^Housemates,/).locator('img')).toHaveJSProperty(
    'naturalWidth',
    256,
  );
});
