import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { findButton, selectOption } from '../support/actions';
import { openRoomFinder } from '../support/rooms';
import { expect, test } from '../support/test';

test('a marker follows a drag of the map before it is released', async ({ openApp }) => {
  const page = await openApp({ records: [buildTestRecord('room')] });
  await openRoomFinder(page);
  await selectOption(page, 'Map');
  const marker = findButton(page, 'Reading room, No free times yet');
  const { x, y } = await marker.boundingBox();

  await page.mouse.move(x, y - 100);
  await page.mouse.down();
  await page.mouse.move(x, y + 20, { steps: 20 });

  await expect.poll(async () => (await marker.boundingBox()).y - y).toBeGreaterThan(100);
});
