import { screen } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import { enterText, pressButton, pressControl, renderApp } from '../../../test/renderApp';

const TODAY = '2027-03-10';
const habit = buildTestRecord('habit');
const habitLog = buildTestRecord('habitLog', { id: `habit_${TODAY}` });
const mood = buildTestRecord('mood', { id: TODAY, note: 'Long day' });
/** 23:00 to 07:00 in Berlin. */
const sleep = buildTestRecord('sleep', { id: TODAY });

async function renderWellbeingTab(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await pressControl('tab', 'Wellbeing');
  return app;
}

describe('habits', () => {
  it('raises the weekly count when a habit is checked on Today', async () => {
    await renderApp({ records: [habit] });

    await pressControl('checkbox', 'Short walk, 0 of 3 this week');

    expect(
      await screen.findByRole('checkbox', { name: 'Short walk, 1 of 3 this week' }),
    ).toBeChecked();
  });

  it('deletes the log when a habit is unchecked in Wellbeing', async () => {
    const { readRecords } = await renderWellbeingTab({ records: [habit, habitLog] });

    await pressControl('checkbox', 'Done today: Short walk');

    expect(await readRecords('habitLog')).toEqual([]);
  });

  it('resets the count when a new week starts', async () => {
    const { setNow } = await renderApp({ records: [habit, habitLog] });
    await screen.findByText('1 of 3 this week');

    await setNow('2027-03-15T00:00');

    expect(await screen.findByText('0 of 3 this week')).toBeOnTheScreen();
  });

  it('keeps counting beyond the target', async () => {
    await renderApp({
      records: [buildTestRecord('habit', { targetPerWeek: 1 }), habitLog],
      now: '2027-03-11T08:00',
    });

    await pressControl('checkbox', 'Short walk, 1 of 1 this week');

    expect(await screen.findByText('2 times this week')).toBeOnTheScreen();
  });

  it('creates a habit from a suggestion', async () => {
    const { readRecords } = await renderWellbeingTab();

    await pressButton('Call home');
    await pressButton('Save');

    expect(await readRecords('habit')).toMatchObject([
      { name: 'Call home', icon: 'phone', targetPerWeek: 1 },
    ]);
  });

  it('saves an edited name, target and icon', async () => {
    const { readRecords } = await renderApp({
      records: [habit],
      route: ['HabitEditor', { habitId: 'habit' }],
    });

    await enterText('Name', ' Cycle ');
    await pressButton('Increase: How often?');
    await pressControl('radio', 'Bicycle');
    await pressButton('Save');

    expect(await readRecords('habit')).toEqual([
      { id: 'habit', name: 'Cycle', icon: 'bike', targetPerWeek: 4 },
    ]);
  });

  it('rejects the name of another habit', async () => {
    await renderApp({ records: [habit], route: ['HabitEditor', {}] });

    await enterText('Name', 'short WALK');
    await pressButton('Save');

    expect(await screen.findByText('You already have a habit with this name.')).toBeOnTheScreen();
  });

  it('logs a day of an earlier month', async () => {
    const { readRecords } = await renderApp({
      records: [habit],
      route: ['Habit', { habitId: 'habit' }],
    });

    await pressButton('Previous month');
    await pressControl('checkbox', 'Friday 26 February');

    expect(await readRecords('habitLog')).toEqual([
      { id: 'habit_2027-02-26', habitId: 'habit', date: '2027-02-26' },
    ]);
  });

  it('disables future days', async () => {
    await renderApp({ records: [habit], route: ['Habit', { habitId: 'habit' }] });

    expect(await screen.findByRole('checkbox', { name: 'Thursday 11 March' })).toBeDisabled();
  });

  describe('deletion', () => {
    async function deleteLoggedHabit() {
      const app = await renderWellbeingTab({ records: [habit, habitLog] });
      await pressButton(/^Short walk,/);
      await pressButton('Edit habit');
      await pressButton('Delete');
      return app;
    }

    it('deletes the logs with the habit', async () => {
      const { readRecords } = await deleteLoggedHabit();

      expect(await readRecords('habitLog')).toEqual([]);
    });

    it('restores the habit and its logs on Undo', async () => {
      await deleteLoggedHabit();

      await pressButton('Undo');

      expect(
        await screen.findByRole('button', { name: 'Short walk, 1 of 3 this week' }),
      ).toBeOnTheScreen();
    });
  });
});

describe('mood', () => {
  it('stores a mood with one press on Today', async () => {
    const { readRecords } = await renderApp();

    await pressControl('radio', 'Good');

    expect(await readRecords('mood')).toEqual([{ id: TODAY, date: TODAY, score: 4, note: null }]);
  });

  it("adds today's mood from the empty calendar", async () => {
    const { readRecords } = await renderApp({ route: ['MoodCalendar'] });

    await pressButton('Add a mood');
    await pressControl('radio', 'Good');
    await pressButton('Save');

    expect(await readRecords('mood')).toMatchObject([{ date: TODAY, score: 4 }]);
  });

  it('keeps the note when the score of the day changes', async () => {
    const { readRecords } = await renderApp({ records: [mood] });

    await pressControl('radio', 'Bright');

    expect(await readRecords('mood')).toMatchObject([{ score: 5, note: 'Long day' }]);
  });

  it('shows an added note on the card', async () => {
    await renderApp({ records: [buildTestRecord('mood', { id: TODAY })] });

    await pressButton('Add a note');
    await enterText('Note', 'Tea with Ana');
    await pressButton('Save');

    expect(await screen.findByText('Tea with Ana')).toBeOnTheScreen();
  });

  it('adds a mood to an earlier day from the calendar', async () => {
    await renderApp({ route: ['MoodCalendar'] });

    await pressButton('Monday 8 March');
    await pressControl('radio', 'Low');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Monday 8 March, Low' })).toBeOnTheScreen();
  });

  it('requires a score', async () => {
    await renderApp({ route: ['MoodEditor', { date: '2027-03-08' }] });

    await pressButton('Save');

    expect(await screen.findByText('Choose the one that comes closest.')).toBeOnTheScreen();
  });

  it('deletes a mood', async () => {
    const { readRecords } = await renderApp({
      records: [mood],
      route: ['MoodEditor', { date: TODAY }],
    });

    await pressButton('Delete');

    expect(await readRecords('mood')).toEqual([]);
  });
});

describe('sleep', () => {
  /** 00:30 to 07:30 in Berlin. */
  const mondaySleep = buildTestRecord('sleep', {
    id: '2027-03-08',
    date: '2027-03-08',
    bedAt: '2027-03-07T23:30:00.000Z',
    wakeAt: '2027-03-08T06:30:00.000Z',
  });

  it('prefills a night with the times of the last record', async () => {
    await renderWellbeingTab({ records: [mondaySleep] });

    await pressButton('Sleep last night, Log sleep');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Sleep last night, 7 h, 00:30 to 07:30' }),
    ).toBeOnTheScreen();
  });

  it('stores a shifted time as an instant in the device zone', async () => {
    const { readRecords } = await renderApp({
      route: ['SleepEditor', { date: TODAY }],
      prepare: ({ services }) => services.localization.updateSettings({ timeZone: 'Asia/Tokyo' }),
    });

    await pressButton('Woke up: 15 min later');
    await pressButton('Save');

    expect(await readRecords('sleep')).toMatchObject([{ wakeAt: '2027-03-09T22:15:00.000Z' }]);
  });

  it('keeps the instants of an unedited record that is saved in another zone', async () => {
    const { readRecords } = await renderApp({
      records: [sleep],
      route: ['SleepEditor', { date: TODAY }],
      prepare: ({ services }) =>
        services.localization.updateSettings({ timeZone: 'America/Los_Angeles' }),
    });

    await pressButton('Save');

    expect(await readRecords('sleep')).toMatchObject([sleep.fields]);
  });

  it('does not save equal bed and wake times', async () => {
    const shortSleep = buildTestRecord('sleep', { id: TODAY, bedAt: '2027-03-10T05:45:00.000Z' });
    const { readRecords } = await renderApp({
      records: [shortSleep],
      route: ['SleepEditor', { date: TODAY }],
    });

    await pressButton('Went to bed: 15 min later');
    await pressButton('Save');

    expect(screen.getByText('Choose two different times.')).toBeOnTheScreen();
    expect(await readRecords('sleep')).toMatchObject([shortSleep.fields]);
  });

  it('shows the average of the logged nights', async () => {
    await renderApp({ records: [mondaySleep, sleep], route: ['Sleep'] });

    expect(await screen.findByText('7 h 30 min')).toBeOnTheScreen();
  });

  it('describes the week chart to a screen reader', async () => {
    await renderApp({ records: [mondaySleep, sleep], route: ['Sleep'] });

    expect(await screen.findByLabelText('Monday: 7 h, Wednesday: 8 h')).toBeOnTheScreen();
  });

  it('deletes a night from the list', async () => {
    await renderApp({ records: [sleep], route: ['Sleep'] });

    await pressButton(/^Today, 23:00/);
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Today, Log sleep' })).toBeOnTheScreen();
  });
});

describe('weekly summary', () => {
  const records = [habit, habitLog, mood, sleep, buildTestRecord('focusSession')];

  it('lists focus, sleep, mood and habits of a day in one row', async () => {
    await renderApp({ records, route: ['WeeklySummary'] });

    expect(
      await screen.findByLabelText('Wednesday, Focus: 25 min, Sleep: 8 h, Mood: Okay, Habits: 1'),
    ).toBeOnTheScreen();
  });

  it('shows the empty state for an earlier week without records', async () => {
    await renderApp({ records, route: ['WeeklySummary'] });

    await pressButton('Previous week');

    expect(await screen.findByText('A blank page, and that’s fine.')).toBeOnTheScreen();
  });
});
