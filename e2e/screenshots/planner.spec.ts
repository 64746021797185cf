import { buildTestRecord } from '../../dev/fixtures/testRecords';
import {
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
  toggleCheckbox,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, sampleTerm, test } from '../support/test';

test('Today and the deadline editor', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await expect(findText(page, 'Now')).toBeVisible();
  await captureScreen(page, 'today');

  await pressButton(page, 'New deadline');
  await findField(page, 'Title').fill('Worksheet on cell division');
  await captureScreen(page, 'deadline-editor');
  await pressButton(page, /^Time/);
  await captureScreen(page, 'time-picker');
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  await captureScreen(page, 'discard-prompt');
  await pressButton(page, 'Discard changes');

  await pressButton(page, '1 earlier assignment');
  await toggleCheckbox(page, 'Done: Cold War essay');
  await expect(findButton(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'today-undo');
});

test('Study and a subject', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await openTab(page, 'Study');
  await expect(findButton(page, /^Next exam/)).toBeVisible();
  await captureScreen(page, 'study');

  await pressButton(page, /^Biology/);
  await expect(findButton(page, /^Field study report/)).toBeVisible();
  await captureScreen(page, 'subject');

  await pressButton(page, 'Edit subject');
  await expect(findField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'subject-editor');
  await pressButton(page, 'Delete');
  await expect(findButton(page, 'Delete subject')).toBeVisible();
  await captureScreen(page, 'subject-delete');
});

test('an empty planner', async ({ openApp }) => {
  const page = await openApp({
    records: [buildTestRecord('dailyFocus', { id: '2027-03-09', date: '2027-03-09' })],
  });
  await expect(findButton(page, /^Keep yesterday's/)).toBeVisible();
  await captureScreen(page, 'today-empty');

  await openTab(page, 'Study');
  await expect(findButton(page, 'New subject')).toBeVisible();
  await captureScreen(page, 'study-empty');
});

test('very long texts', async ({ openApp }) => {
  const longText = 'Comparative molecular genetics and the evolution of developmental pathways';
  const page = await openApp({
    accountFields: { displayName: 'Maximiliana-Alexandrina' },
    records: [
      buildTestRecord('semester'),
      buildTestRecord('subject', { name: longText }),
      buildTestRecord('class', { room: 'Lecture theatre 2, Roger Stevens Building, level 8' }),
      buildTestRecord('deadline', {
        kind: 'assignment',
        title: `${longText}: a literature review`,
      }),
      buildTestRecord('dailyFocus', { id: '2027-03-10', text: longText }),
    ],
  });
  await expect(findText(page, 'Now')).toBeVisible();
  await captureScreen(page, 'today-long-text');
});
