import { buildFixtureId } from '../../dev/fixtures/fixtureRecord';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import {
  findButton,
  findText,
  openTab,
  pickDate,
  pickTime,
  pressButton,
  selectOption,
  setNow,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { chooseRowSubject, dragOver, openRevisionPlan, startDrag } from '../support/revision';
import { expect, sampleTerm, test } from '../support/test';

const GENETICS_BLOCK_ID = buildFixtureId('studyBlock', 3);

test('the plan and dragging', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await openRevisionPlan(page);
  await expect(findText(page, 'Everything fits')).toBeVisible();
  await captureScreen(page, 'revision-plan');

  await selectOption(page, /^Saturday/);
  await findButton(page, /^Organic reactions,/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'revision-progress');
  await selectOption(page, /^Wednesday/);

  await pressButton(page, 'Plan settings');
  await expect(findButton(page, 'Save and update the plan')).toBeVisible();
  await captureScreen(page, 'revision-settings');
  await pressButton(page, 'Close');

  // `captureScreen` moves the pointer, which would move the dragged card.
  await startDrag(page, GENETICS_BLOCK_ID);
  await dragOver(page, page.getByTestId('drop-target-2027-03-11'));
  await expect(findText(page, /^Thu, /)).toBeVisible();
  if (test.info().project.name === 'screenshots')
    await page.screenshot({ path: 'screenshots/revision-drag.light.png' });
  await page.mouse.up();
  await pressButton(page, 'Undo');

  await setNow(page, '2027-03-11T08:00');
  await expect(findButton(page, 'Update my plan')).toBeVisible();
  await findButton(page, 'Update my plan').scrollIntoViewIfNeeded();
  await captureScreen(page, 'revision-outdated');
  await pressButton(page, 'Back');
  await expect(findButton(page, 'Update my plan')).toBeVisible();
  await captureScreen(page, 'revision-update-prompt');
  await pressButton(page, /^Revision,/);

  await setNow(page, '2027-03-19T08:00');
  await captureScreen(page, 'revision-read-only');
});

test('blocks on Today, in a deadline and in their editor', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await findButton(page, /^Study block, Genetics/).evaluate((row) =>
    row.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'revision-today');

  await pressButton(page, /^Study block, Genetics/);
  await pressButton(page, /^Starts/);
  await pickTime(page, '13:30');
  await expect(findText(page, /^You have something on then/)).toBeVisible();
  await captureScreen(page, 'study-block-conflict');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard changes');

  await openTab(page, 'Study');
  await pressButton(page, /^Next exam/);
  await findButton(page, 'Add a study block').scrollIntoViewIfNeeded();
  await captureScreen(page, 'deadline-study-blocks');
  await pressButton(page, 'Add a study block');
  await expect(findText(page, 'New study block')).toBeVisible();
  await captureScreen(page, 'study-block-new');
});

test('a test week and the first plan', async ({ openApp }) => {
  const page = await openApp({
    records: sampleTerm.filter(({ entityType }) => entityType === 'subject'),
  });
  await openRevisionPlan(page);
  await expect(findText(page, 'No exams ahead')).toBeVisible();
  await captureScreen(page, 'revision-empty');

  await pressButton(page, 'Test week');
  await pressButton(page, 'Save');
  await captureScreen(page, 'test-week-empty');
  await chooseRowSubject(page, 1, 'Biology');
  await chooseRowSubject(page, 2, 'Chemistry');
  await chooseRowSubject(page, 3, 'History');
  await pressButton(page, /^Row 3, Date/);
  await pickDate(page, '2027-03-16');
  await captureScreen(page, 'test-week');

  await pressButton(page, 'Save 3 exams');
  await expect(findButton(page, 'Plan my revision')).toBeVisible();
  await captureScreen(page, 'test-week-saved');
  await pressButton(page, 'Plan my revision');
  await expect(findButton(page, 'Build my plan')).toBeVisible();
  await captureScreen(page, 'revision-setup');
});

test('a plan that does not fit, with long names', async ({ openApp }) => {
  const page = await openApp({
    records: [
      buildTestRecord('subject', { name: 'Molecular and Developmental Cell Biology' }),
      buildTestRecord('deadline', {
        title: 'Regulation of gene expression in prokaryotes and eukaryotes, paper two',
        weight: 80,
      }),
      buildTestRecord('deadline', {
        id: 'second',
        title: 'Enzymes',
        dueAt: '2027-03-14T09:00',
        weight: 40,
      }),
    ],
  });
  await openRevisionPlan(page);
  await pressButton(page, 'Build my plan');
  await expect(findButton(page, 'Adjust my time')).toBeVisible();
  await captureScreen(page, 'revision-shortfall');
});
