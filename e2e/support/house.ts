import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { seedSampleHouse, type SampleHouseOptions } from '../../dev/fixtures/seedSampleHouse';
import { findButton, findField, findText, openTab, pressButton, selectOption } from './actions';
import type { DevServer } from './devServer';
import type { TestAccount } from './test';
import { TEST_INSTANT } from './testTime';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#A8C8EC"/>
  <circle cx="400" cy="240" r="150" fill="#4A3426"/>
  <circle cx="400" cy="680" r="260" fill="#2F6650"/>
  <circle cx="400" cy="280" r="115" fill="#F0B88E"/>
</svg>`;

export function seedHouse(
  { apiUrl, readLoginCode }: DevServer,
  { token }: TestAccount,
  options?: SampleHouseOptions,
) {
  return seedSampleHouse({ ...options, apiUrl, token, readLoginCode, now: TEST_INSTANT });
}

export async function openHouse(page: Page, tab?: 'Chores' | 'Costs') {
  await openTab(page, 'More');
  await pressButton(page, /^House,/);
  if (tab) await selectOption(page, tab);
}

/** From the house screen of an account that is in no house. Returns the join code. */
export async function createHouse(page: Page, name: string) {
  await pressButton(page, 'Create a house');
  await findField(page, 'House name').fill(name);
  await pressButton(page, 'Create');
  return findText(page, /^[A-Z2-9]{6}$/).innerText();
}

/** From the profile editor. */
export async function pickPhoto(page: Page) {
  const buffer = await sharp(Buffer.from(PORTRAIT_SVG)).png().toBuffer();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Add a photo'),
  ]);
  await fileChooser.setFiles({ name: 'portrait.png', mimeType: 'image/png', buffer });
  await findButton(page, 'Remove photo').waitFor();
}
