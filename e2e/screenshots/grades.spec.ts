import range from 'lodash/range';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { addDaysToDate } from '../../mobile/src/domain/time/localDate';
import {
  findButton,
  findField,
  findText,
  openTab,
  pressButton,
  selectOption,
  setNow,
} from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, sampleTerm, test } from '../support/test';
import { TEST_DATE } from '../support/testTime';

test('grades of a term', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await openTab(page, 'Study');
  await findButton(page, /^Biology,/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'grade-prompt');
  await pressButton(page, 'Record the grade');
  await findField(page, 'Score').fill('43/60');
  await captureScreen(page, 'grade-editor');
  await pressButton(page, 'Save');

  await pressButton(page, /^Grades, Average/);
  await captureScreen(page, 'grades');
  await pressButton(page, /^Biology,/);
  await expect(findText(page, 'Need 85 on next test')).toBeVisible();
  await captureScreen(page, 'subject-grades');

  await pressButton(page, 'Change target');
  await findField(page, 'Target average').fill('35');
  await captureScreen(page, 'grade-target-editor');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Already there')).toBeVisible();
  await captureScreen(page, 'subject-grades-reached');

  await pressButton(page, 'Back');
  await setNow(page, '2027-03-18T10:20');
  await captureScreen(page, 'grades-read-only');
});

test('no grades', async ({ openApp }) => {
  const page = await openApp({ records: [buildTestRecord('subject')] });
  await openTab(page, 'Study');
  await pressButton(page, 'Grades, Add a grade');
  await captureScreen(page, 'grades-empty');
  await pressButton(page, 'New grade');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Choose a subject.')).toBeVisible();
  await captureScreen(page, 'grade-editor-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Biology,/);
  await pressButton(page, /^Average so far/);
  await expect(findButton(page, 'Set a target')).toBeVisible();
  await captureScreen(page, 'subject-grades-empty');
  await pressButton(page, 'Set a target');
  await findField(page, 'Target average').fill('80');
  await pressButton(page, 'Save');
  await expect(findField(page, 'Weight of the next test')).toBeVisible();
  await captureScreen(page, 'subject-grades-no-weight');
});

test('many grades and a distant target', async ({ openApp }) => {
  const grades = range(30).map((index) =>
    buildTestRecord('grade', {
      id: `grade-${index}`,
      title: `Weekly problem set ${30 - index} on partial differential equations`,
      score: 38.5 + ((index * 17) % 45),
      date: addDaysToDate(TEST_DATE, -7 * index),
    }),
  );
  const page = await openApp({
    records: [
      buildTestRecord('subject', {
        name: 'Mathematical methods for physics and engineering',
        color: 'blue',
        icon: 'sigma',
        targetGrade: 75,
      }),
      buildTestRecord('deadline', { title: 'Fourier series', weight: 5 }),
      buildTestRecord('deadline', { id: 'final', weight: 65, dueAt: '2027-06-01T09:00' }),
      ...grades,
    ],
  });
  await openTab(page, 'Study');
  await pressButton(page, /^Grades, Average/);
  await pressButton(page, /^Mathematical/);
  await expect(findText(page, /^Out of reach/)).toBeVisible();
  await captureScreen(page, 'subject-grades-out-of-reach');
  await selectOption(page, 'All remaining');
  await captureScreen(page, 'subject-grades-all-remaining');
});
