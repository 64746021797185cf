import type { Page } from '@playwright/test';
import { buildTestRecord } from '../../dev/fixtures/testRecords';
import { findButton, findText, openTab, pickTime, pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { expect, sampleTerm, test } from '../support/test';
import { TEST_DATE } from '../support/testTime';

async function scrollToText(page: Page, text: string) {
  await findText(page, text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('Wellbeing, habits and mood', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await scrollToText(page, 'Small things');
  await captureScreen(page, 'today-wellbeing');

  await openTab(page, 'Wellbeing');
  await expect(findText(page, '7 h 40')).toBeVisible();
  await captureScreen(page, 'wellbeing');

  await pressButton(page, /^Short walk,/);
  await expect(findText(page, 'Recent weeks')).toBeVisible();
  await captureScreen(page, 'habit');
  await pressButton(page, 'Edit habit');
  await expect(findButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'habit-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Mood calendar,/);
  await expect(findText(page, 'Notes')).toBeVisible();
  await captureScreen(page, 'mood-calendar');
  await pressButton(page, 'Sunday 7 March, Bright');
  await expect(findButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'mood-editor');
});

test('sleep and the weekly summary', async ({ openApp }) => {
  const page = await openApp({ records: sampleTerm });
  await openTab(page, 'Wellbeing');
  await pressButton(page, /^Sleep last night,/);
  await pressButton(page, 'Previous week');
  await expect(findButton(page, /^Sunday, 23:40/)).toBeVisible();
  await captureScreen(page, 'sleep');
  await pressButton(page, /^Sunday,/);
  await expect(findButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'sleep-editor');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Your week');
  await expect(findText(page, 'Day by day')).toBeVisible();
  await captureScreen(page, 'weekly-summary');
  await pressButton(page, 'Previous week');
  await expect(findText(page, 'average of 7 nights')).toBeVisible();
  await scrollToText(page, 'Day by day');
  await captureScreen(page, 'weekly-summary-days');
});

test('Wellbeing without records', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'Wellbeing');
  await expect(findText(page, 'Start with something small')).toBeVisible();
  await captureScreen(page, 'wellbeing-empty');

  for (const [link, expectedText, name] of [
    [/^Mood calendar,/, /^Tap a day/, 'mood-calendar-empty'],
    [/^Sleep,/, /^Log a night/, 'sleep-empty'],
    [/^Your week,/, /^A blank page/, 'weekly-summary-empty'],
  ] as const) {
    await pressButton(page, link);
    await expect(findText(page, expectedText)).toBeVisible();
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});

test('Wellbeing with long texts and invalid input', async ({ openApp }) => {
  const habits = [
    { name: 'Practise Spanish irregular verbs on the bus to the campus', icon: 'languages' },
    { name: 'Cook something green', icon: 'cooking' },
    { name: 'Piano', icon: 'music' },
    { name: 'Vitamin D', icon: 'pill' },
    { name: 'Cycle to lectures', icon: 'bike' },
    { name: 'Journal', icon: 'pen' },
    { name: 'Lights out by midnight', icon: 'moon' },
  ].map((fields, index) => buildTestRecord('habit', { id: `habit-${index}`, ...fields }));
  const note = 'The lab ran late, and then the bus did too. Soup and a film helped. '.repeat(5);
  const page = await openApp({
    records: [
      ...habits,
      buildTestRecord('mood', { id: '2027-03-11', date: '2027-03-11', score: 2, note }),
      buildTestRecord('sleep', { id: TEST_DATE }),
    ],
    parameters: { now: '2027-03-11T20:00' },
  });
  await scrollToText(page, 'Small things');
  await captureScreen(page, 'today-wellbeing-full');
  await openTab(page, 'Wellbeing');
  await expect(findButton(page, 'New habit')).toBeVisible();
  await captureScreen(page, 'wellbeing-full');

  await pressButton(page, 'New habit');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Give this habit a name.')).toBeVisible();
  await captureScreen(page, 'habit-editor-invalid');
  await pressButton(page, 'Close');

  await pressButton(page, /^Sleep last night,/);
  await pressButton(page, 'Went to bed, 23:00');
  await pickTime(page, '07:00');
  await expect(findText(page, 'Choose two different times.')).toBeVisible();
  await captureScreen(page, 'sleep-editor-invalid');
});
