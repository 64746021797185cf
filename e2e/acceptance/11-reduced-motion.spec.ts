import type { Page } from '@playwright/test';
import { findText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/test';
import { waitForRender } from '../support/waitForRender';

async function openBreathing(page: Page) {
  await openTab(page, 'Wellbeing');
  await pressButton(page, /^Breathe,/);
  await expect(findText(page, 'Find your pace')).toBeVisible();
}

/** Starts the exercise, and returns each distinct total width of the discs until the exhale. */
async function recordInhaleWidths(page: Page) {
  await waitForRender(page);
  const recording = page.getByTestId('breathing-disc').evaluateAll(async (discs) => {
    const widths = new Set<number>();
    while (!document.body.textContent?.includes('Breathe out')) {
      widths.add(discs.reduce((total, disc) => total + disc.getBoundingClientRect().width, 0));
      await new Promise(requestAnimationFrame);
    }
    return [...widths];
  });
  await pressButton(page, 'Start');
  await expect(findText(page, 'Breathe in')).toBeVisible();
  return recording;
}

test('with reduced motion, breathing shows a text cue and no animation', async ({ openApp }) => {
  const page = await openApp({ contextOptions: { reducedMotion: 'reduce' } });
  await openBreathing(page);

  const widths = await recordInhaleWidths(page);

  await expect(findText(page, 'Breathe out')).toBeVisible();
  expect(widths).toHaveLength(1);
});

test('without reduced motion, the circle grows gradually during an inhale', async ({ openApp }) => {
  const page = await openApp({ contextOptions: { reducedMotion: 'no-preference' } });
  await openBreathing(page);

  const widths = await recordInhaleWidths(page);

  expect(widths.length).toBeGreaterThan(5);
  expect(widths.at(-1)).toBeGreaterThan(Math.min(...widths) * 1.25);
});

test('reduced motion applies when it is turned on while the app is open', async ({ openApp }) => {
  const page = await openApp({ contextOptions: { reducedMotion: 'no-preference' } });
  await openBreathing(page);

  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await recordInhaleWidths(page)).toHaveLength(1);
});
