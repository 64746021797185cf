import { buildTestRecord } from '../../dev/fixtures/testRecords';
import {
  findButton,
  findText,
  openSettings,
  openTab,
  pressButton,
  selectOption,
  setNow,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { sampleTerm, test } from '../support/test';

test('permission offer and reminder settings', async ({ openApp }) => {
  const page = await openApp({
    records: sampleTerm,
    parameters: { notifications: 'grantOnRequest' },
  });
  await findButton(page, 'Turn on notifications').waitFor();
  await captureScreen(page, 'reminders-offer');

  await pressButton(page, 'Turn on notifications');
  await openSettings(page);
  await pressButton(page, 'Reminders, On');
  await findText(page, 'Next reminder').waitFor();
  await captureScreen(page, 'reminders-settings');

  await pressButton(page, /^Classes, Remind me/);
  await captureScreen(page, 'reminders-lead-time');

  await selectOption(page, '15 min before');
  await page.getByRole('switch', { name: 'Evening check-in' }).click();
  await findText(page, /^Nights stay quiet/).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'reminders-settings-end');
});

test('reminders with the permission denied', async ({ openApp }) => {
  const deadlines = [
    'Reading log',
    'Compare the causes of the French and the American revolutions',
  ].map((title, index) =>
    buildTestRecord('deadline', {
      id: `assignment${index}`,
      title,
      kind: 'assignment',
      subjectId: null,
      dueAt: '2027-03-10T23:59',
      hasDueTime: false,
    }),
  );
  const page = await openApp({
    records: [...sampleTerm, ...deadlines],
    parameters: { notifications: 'denied' },
  });
  await findButton(page, 'Dismiss: Reading log').waitFor();
  await captureScreen(page, 'reminders-in-app-long-text');

  await openTab(page, 'Study');
  await setNow(page, '2027-03-10T13:06');
  await findButton(page, 'Open').waitFor();
  await captureScreen(page, 'reminders-snackbar');

  await findButton(page, 'Open').waitFor({ state: 'hidden' });
  await openTab(page, 'Today');
  await captureScreen(page, 'reminders-in-app');

  await openSettings(page);
  await pressButton(page, 'Reminders, In the app');
  for (const name of ['Events', 'Study blocks', 'Exams and assignments', 'Classes']) {
    await page.getByRole('switch', { name }).click();
  }
  await findText(page, 'Nothing for now').evaluate((element) =>
    element.scrollIntoView({ block: 'end' }),
  );
  await captureScreen(page, 'reminders-denied-all-off');
});
