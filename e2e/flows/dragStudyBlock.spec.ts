import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { REVISION_SETTINGS_ID } from '../../mobile/src/domain/records/naturalIds';
import { findButton, findText, selectOption } from '../support/actions';
import { dragOver, openRevisionPlan, startDrag } from '../support/revision';
import { expect, test } from '../support/test';

const block = buildTestRecord('studyBlock', { start: '2027-03-10T16:00' });
const records = [
  buildTestRecord('semester'),
  buildTestRecord('subject'),
  buildTestRecord('class', { startTime: '13:00', endTime: '14:30' }),
  buildTestRecord('deadline', { weight: 10 }),
  buildTestRecord('revisionSettings', { id: REVISION_SETTINGS_ID }),
  block,
  buildTestRecord('studyBlock', { id: 'second', start: '2027-03-12T11:00' }),
];

test('a block that is dragged to a free time snaps there', async ({ openApp }) => {
  const page = await openApp({ records });
  await openRevisionPlan(page);

  await startDrag(page, block.id);
  await dragOver(page, page.getByText('19:00', { exact: true }));
  await page.mouse.up();

  await expect(
    findButton(page, 'Study block, Genetics, 18:45–19:15, Biology, Pinned'),
  ).toBeVisible();
});

test('a block that is dropped on another day keeps its time', async ({ openApp }) => {
  const page = await openApp({ records });
  await openRevisionPlan(page);

  await startDrag(page, block.id);
  await dragOver(page, page.getByTestId('drop-target-2027-03-11'));
  await page.mouse.up();
  await selectOption(page, /^Thursday/);

  await expect(
    findButton(page, 'Study block, Genetics, 16:00–16:30, Biology, Pinned'),
  ).toBeVisible();
});

test('a block that is dropped on a class keeps its position', async ({ openApp }) => {
  const page = await openApp({ records });
  await openRevisionPlan(page);
  const card = findButton(page, 'Study block, Genetics, 16:00–16:30, Biology');
  const initialBox = await card.boundingBox();

  await startDrag(page, block.id);
  await dragOver(page, findText(page, 'Biology class until 14:30'));
  await page.mouse.up();

  await expect(findText(page, 'You have something on then. Try a free gap.')).toBeVisible();
  await expect.poll(() => card.boundingBox()).toEqual(initialBox);
});

test.describe('on a short screen', () => {
  const contextOptions = { viewport: { width: 390, height: 560 } };

  test('a block that is held at the bottom edge scrolls to the evening', async ({ openApp }) => {
    const page = await openApp({ records, contextOptions });
    await openRevisionPlan(page);
    const handle = page.getByTestId(`drag-handle-${block.id}`);
    await handle.evaluate((element) => element.scrollIntoView({ block: 'end' }));

    await startDrag(page, block.id);
    await page.mouse.move(300, 445, { steps: 5 });
    await expect(findText(page, '22:00')).toBeInViewport({ ratio: 1 });
    await page.mouse.move(300, 300, { steps: 5 });
    await dragOver(page, page.getByText('19:00', { exact: true }));
    await page.mouse.up();

    await expect(findButton(page, /^Study block, Genetics, 18:45/)).toBeVisible();
  });

  test('a block that is held at the top edge scrolls to the morning', async ({ openApp }) => {
    const page = await openApp({ records, contextOptions });
    await openRevisionPlan(page);
    await findText(page, 'Progress').evaluate((element) =>
      element.scrollIntoView({ block: 'end' }),
    );
    const firstHour = page.getByText('11:00', { exact: true });

    await startDrag(page, block.id);
    await expect(firstHour).not.toBeInViewport();
    await page.mouse.move(300, 100, { steps: 5 });

    await expect(firstHour).toBeInViewport();
  });
});
