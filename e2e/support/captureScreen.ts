import type { Page } from '@playwright/test';
import { checkAccessibility, checkNarrowLayout } from './accessibility';
import { test } from './test';
import { waitForRender } from './waitForRender';

/**
 * Marks a screen or state of a scenario. The `screenshots` project saves it in light and dark, and
 * the `accessibility` project audits it.
 */
export async function captureScreen(page: Page, name: string) {
  const isAudit = test.info().project.name === 'accessibility';
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForRender(page);
    if (isAudit) await checkAccessibility(page, `${name} (${colorScheme})`);
    else await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
  }
  if (isAudit) await checkNarrowLayout(page, name);
}
