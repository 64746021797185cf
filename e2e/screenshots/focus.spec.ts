import type { Page } from '@playwright/test';
import times from 'lodash/times';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { TINT_NAMES } from '../../mobile/src/theme/tints';
import {
  findButton,
  findText,
  openTab,
  pressButton,
  selectOption,
  setNow,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, sampleTerm, test } from '../support/test';

async function openFocus(page: Page) {
  await openTab(page, 'Study');
  await pressButton(page, /^Focus,/);
  await expect(findText(page, 'This week')).toBeVisible();
}

async function scrollToHistory(page: Page) {
  await findText(page, 'Your focus time').evaluate((heading) => heading.scrollIntoView());
}

test('Focus timer', async ({ openApp }) => {
  const page = await openApp({
    records: sampleTerm,
    parameters: { notifications: 'grantOnRequest' },
  });
  await openFocus(page);
  await selectOption(page, 'Biology');
  await captureScreen(page, 'focus-setup');

  await scrollToHistory(page);
  await captureScreen(page, 'focus-history');

  await pressButton(page, /^Chemistry, Today/);
  await expect(findButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'focus-session-editor');
  await pressButton(page, 'Close');

  await pressButton(page, /^Background sound/);
  await selectOption(page, 'Soft rain');
  await captureScreen(page, 'focus-sounds');
  await pressButton(page, 'Close');

  await pressButton(page, 'Start focusing');
  await expect(findButton(page, 'Not now')).toBeVisible();
  await captureScreen(page, 'focus-permission');
  await pressButton(page, 'Continue');

  await setNow(page, '2027-03-10T10:29');
  await captureScreen(page, 'focus-running');

  await pressButton(page, 'Pause');
  await captureScreen(page, 'focus-paused');

  await pressButton(page, 'Resume');
  await pressButton(page, 'Minimise');
  await captureScreen(page, 'focus-bar');

  await setNow(page, '2027-03-10T11:00');
  await expect(findButton(page, /^25 min of focus/)).toBeVisible();
  await captureScreen(page, 'focus-bar-completed');

  await pressButton(page, /^25 min of focus/);
  await captureScreen(page, 'focus-completed');

  await pressButton(page, 'Take a 5 min break');
  await setNow(page, '2027-03-10T11:01');
  await captureScreen(page, 'focus-break');
  await pressButton(page, 'Minimise');
  await captureScreen(page, 'focus-bar-break');
});

test('Focus timer for a study block', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm, parameters: { notifications: 'granted' } });
  await openTab(page, 'Study');
  await pressButton(page, /^Revision,/);
  await pressButton(page, 'Start the next block');
  await expect(page.getByRole('timer')).toBeVisible();
  await setNow(page, '2027-03-10T10:32');
  await captureScreen(page, 'focus-block-running');

  await setNow(page, '2027-03-10T11:00');
  await expect(findText(page, 'Study block done')).toBeVisible();
  await captureScreen(page, 'focus-block-completed');
});

test('Focus without sessions or notifications', async ({ openApp }) => {
  const page = await openApp({ parameters: { notifications: 'denied' } });
  await openFocus(page);
  await captureScreen(page, 'focus-empty-denied');
});

test('Focus with a very full week and long names', async ({ openApp }) => {
  const subjects = TINT_NAMES.map((color, index) =>
    buildTestRecord('subject', {
      id: `subject${index}`,
      name: `Comparative Constitutional Law and Human Rights ${index + 1}`,
      color,
    }),
  );
  const sessions = times(24, (index) =>
    buildTestRecord('focusSession', {
      id: `session${index}`,
      subjectId: `subject${index % subjects.length}`,
      startedAt: new Date(Date.UTC(2027, 2, 8, 6 + index * 2)).toISOString(),
      minutes: 20 + index * 3,
    }),
  );
  const page = await openApp({
    records: [...subjects, ...sessions],
    parameters: { notifications: 'granted' },
  });
  await openFocus(page);
  await selectOption(page, /Rights 2$/);
  await scrollToHistory(page);
  await captureScreen(page, 'focus-history-full');

  await findButton(page, 'Show more').scrollIntoViewIfNeeded();
  await captureScreen(page, 'focus-sessions-full');

  await pressButton(page, 'Start focusing');
  await setNow(page, '2027-03-10T10:38');
  await pressButton(page, 'Finish here');
  await expect(findText(page, /^Every minute counts/)).toBeVisible();
  await captureScreen(page, 'focus-finished-early');
});
