import {
  findButton,
  findText,
  openTab,
  pressButton,
  selectOption,
  setNow,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('Breathing', async ({ openApp }) => {
  const page = await openApp({ accountFields: { theme: 'lavender' } });
  await openTab(page, 'Wellbeing');
  await pressButton(page, /^Breathe,/);
  await selectOption(page, 'Box');
  await selectOption(page, '5 min');
  await captureScreen(page, 'breathing-setup');

  await pressButton(page, 'Cues');
  await page.getByRole('switch', { name: /^Voice,/ }).click();
  await captureScreen(page, 'breathing-cues');
  await pressButton(page, 'Close');

  await pressButton(page, 'Start');
  await captureScreen(page, 'breathing-running');

  await pressButton(page, 'Pause');
  await captureScreen(page, 'breathing-paused');

  await pressButton(page, 'Resume');
  await setNow(page, '2027-03-10T11:00');
  await expect(findText(page, '19 slow breaths')).toBeVisible();
  await captureScreen(page, 'breathing-completed');
});

test('Meditations', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'Wellbeing');
  await expect(findButton(page, /^Meditate,/)).toBeVisible();
  await captureScreen(page, 'relaxation-cards');

  await pressButton(page, /^Meditate,/);
  await captureScreen(page, 'meditation-list');

  await findButton(page, /^Falling asleep,/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'meditation-list-end');

  await pressButton(page, /^Before an exam,/);
  await captureScreen(page, 'meditation-ready');

  await pressButton(page, 'Start');
  await pressButton(page, 'Next step');
  await pressButton(page, 'Next step');
  await captureScreen(page, 'meditation-playing');

  await pressButton(page, 'Dim the screen');
  await captureScreen(page, 'meditation-dimmed');
  await pressButton(page, /Tap to show the controls$/);

  await pressButton(page, 'Pause');
  await pressButton(page, 'Turn the voice off');
  await captureScreen(page, 'meditation-paused-captions');

  await pressButton(page, 'Resume');
  await setNow(page, '2027-03-10T11:00');
  await expect(findText(page, '3 min of quiet')).toBeVisible();
  await captureScreen(page, 'meditation-completed');
});
