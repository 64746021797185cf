import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { findField, findText, openTab, pressButton, selectOption } from '../support/actions';
import { expect, test } from '../support/test';

test('grades of 70 and 80 with weight 1 need 85 on a test of weight 2 for a target of 80', async ({
  openApp,
}) => {
  const page = await openApp({
    records: [buildTestRecord('subject'), buildTestRecord('deadline', { weight: 2 })],
  });
  await openTab(page, 'Study');
  await pressButton(page, /^Grades/);

  for (const score of ['70', '80']) {
    await pressButton(page, 'New grade');
    await findField(page, 'Score').fill(score);
    await selectOption(page, 'Biology');
    await findField(page, 'Weight').fill('1');
    await pressButton(page, 'Save');
  }
  await pressButton(page, /^Biology, 75,/);
  await pressButton(page, 'Set a target');
  await findField(page, 'Target average').fill('80');
  await pressButton(page, 'Save');

  await expect(findText(page, 'Need 85 on next test')).toBeVisible();
});
