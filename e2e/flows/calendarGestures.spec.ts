import type { Page } from '@playwright/test';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { findButton, findText, openTab } from '../support/actions';
import { expect, test } from '../support/test';

const SWIPE_STEP_COUNT = 8;

const appOptions = {
  records: [buildTestRecord('semester'), buildTestRecord('subject'), buildTestRecord('class')],
  contextOptions: { hasTouch: true },
};

async function swipeHorizontally(page: Page, startX: number, endX: number) {
  const devtools = await page.context().newCDPSession(page);
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: startX + ((endX - startX) * step) / SWIPE_STEP_COUNT, y: 560 }],
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a swipe pages the week in either direction', async ({ openApp }) => {
  const page = await openApp(appOptions);
  await openTab(page, 'Calendar');
  await expect(findButton(page, /^Biology,.* 10 March/)).toBeVisible();

  await swipeHorizontally(page, 300, 100);
  await expect(findButton(page, /^Biology,.* 17 March/)).toBeVisible();

  await swipeHorizontally(page, 100, 300);
  await expect(findButton(page, /^Biology,.* 10 March/)).toBeVisible();
});

test('a tap on an empty slot offers a new item at that time', async ({ openApp }) => {
  const page = await openApp(appOptions);
  await openTab(page, 'Calendar');

  await findButton(page, /^Add on Thursday/).tap({ position: { x: 20, y: 150 } });

  await expect(findText(page, /11 March, 10:30$/)).toBeVisible();
});
