import type { Page } from '@playwright/test';
import { openTab, pressButton } from './actions';

export async function openRoomFinder(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /^Room finder,/);
}

/** The map of the topmost screen. */
export function findMap(page: Page) {
  return page.getByTestId('mapViewport').last();
}
