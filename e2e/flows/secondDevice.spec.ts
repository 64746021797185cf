import type { Page } from '@playwright/test';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import {
  findButton,
  findField,
  openSettings,
  openTab,
  pickDate,
  pressButton,
  waitUntilSynced,
} from '../support/actions';
import { expect, test } from '../support/test';

async function editDeadlineOffline(page: Page, fieldLabel: string, text: string) {
  await page.context().setOffline(true);
  await pressButton(page, /^Genetics/);
  await findField(page, fieldLabel).fill(text);
  await pressButton(page, 'Save');
  await page.getByRole('tablist').waitFor();
}

test('two devices converge after editing different fields of one deadline offline', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount({ records: [buildTestRecord('deadline')] });
  const firstPage = await openApp({ account });
  const secondPage = await openApp({ account });
  await editDeadlineOffline(firstPage, 'Note', 'Bring a calculator');
  await editDeadlineOffline(secondPage, 'Title', 'Inheritance');

  for (const page of [firstPage, secondPage]) {
    await page.context().setOffline(false);
    await waitUntilSynced(page);
  }
  await openSettings(firstPage);
  await pressButton(firstPage, 'Sync now');
  await pressButton(firstPage, 'Back');
  await openTab(firstPage, 'Today');

  for (const page of [firstPage, secondPage]) {
    await pressButton(page, /^Inheritance/);
    await expect(findField(page, 'Note')).toHaveValue('Bring a calculator');
  }
});

test('a deadline entered in New York keeps its date on a device in Chicago', async ({
  createAccount,
  openApp,
}) => {
  const account = await createAccount();
  const openAppInZone = (timezoneId: string) =>
    openApp({ account, parameters: { now: '2026-11-10T10:00' }, contextOptions: { timezoneId } });
  const newYorkPage = await openAppInZone('America/New_York');
  await pressButton(newYorkPage, 'New deadline');
  await findField(newYorkPage, 'Title').fill('Essay');
  await pressButton(newYorkPage, /^Due date/);
  await pickDate(newYorkPage, '2026-11-12');
  await pressButton(newYorkPage, 'Save');
  await waitUntilSynced(newYorkPage);

  const chicagoPage = await openAppInZone('America/Chicago');
  await pressButton(chicagoPage, /^Essay/);

  await expect(findButton(chicagoPage, /^Due date/)).toContainText('12 November');
});
