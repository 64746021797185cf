import {
  findButton,
  findField,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from '../support/actions';
import { expect, test } from '../support/test';

test('an exam due on 13 March shows "3 days left" on Today and Study on 10 March', async ({
  openApp,
}) => {
  const page = await openApp();

  await pressButton(page, 'New deadline');
  await selectOption(page, 'Exam');
  await findField(page, 'Title').fill('Genetics');
  await pressButton(page, 'New subject');
  await findField(page, 'Name').fill('Biology');
  await pressButton(page, 'Save');
  await pressButton(page, /^Due date/);
  await pickDate(page, '2027-03-13');
  await pressButton(page, 'Save');

  await expect(findButton(page, /^Genetics/)).toContainText('3 days left');
  await openTab(page, 'Study');
  await expect(findButton(page, /^Biology/)).toContainText('3 days left');
});
