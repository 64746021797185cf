import type { Locator, Page } from '@playwright/test';
import { openTab, pressButton } from './actions';

export async function openRevisionPlan(page: Page) {
  await openTab(page, 'Study');
  await pressButton(page, /^Revision,/);
}

export async function chooseRowSubject(page: Page, rowNumber: number, subjectName: string) {
  await pressButton(page, `Row ${rowNumber}, Subject`);
  await pressButton(page, subjectName);
}

async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses the handle of a block and moves far enough to activate the gesture. */
export async function startDrag(page: Page, studyBlockId: string) {
  const handle = page.getByTestId(`drag-handle-${studyBlockId}`);
  await handle.hover();
  const { x, y } = await getCenter(handle);
  await page.mouse.down();
  await page.mouse.move(x - 10, y, { steps: 3 });
}

export async function dragOver(page: Page, target: Locator) {
  const { x, y } = await getCenter(target);
  await page.mouse.move(x, y, { steps: 5 });
}
