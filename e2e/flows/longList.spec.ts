import range from 'lodash/range';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { findButton, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/test';

const records = range(100, 220).map((number) =>
  buildTestRecord('budgetEntry', {
    id: `entry-${number}`,
    category: 'food',
    note: `Lunch ${number}`,
  }),
);

test('a long list keeps its rows while another screen covers it', async ({ openApp }) => {
  const page = await openApp({ records });
  await openTab(page, 'More');
  await pressButton(page, /^Budget,/);
  await pressButton(page, /^Food,/);
  await findButton(page, /^Lunch 200,/).waitFor();

  await pressButton(page, 'Back');

  await expect(findButton(page, /^Food,/)).toBeInViewport();
});

test('a long list scrolls to its last row', async ({ openApp }) => {
  const page = await openApp({ records });
  await openTab(page, 'More');
  await pressButton(page, /^Budget,/);
  await findButton(page, /^Lunch 219,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(findButton(page, /^Lunch 100,/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
