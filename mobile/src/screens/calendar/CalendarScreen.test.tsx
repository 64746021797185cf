import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import {
  advanceTimers,
  findHeading,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { PRELOAD_DELAY_MS } from '../../features/calendar/AdjacentPagePreloader';
import { navigationRef } from '../../navigation/navigationRef';

const term = [
  buildTestRecord('semester'),
  buildTestRecord('subject'),
  buildTestRecord('class', { room: 'Lab 2' }),
];

function renderCalendar(options?: Parameters<typeof renderApp>[0]) {
  return renderApp({ route: ['Tabs', { screen: 'Calendar' }], records: term, ...options });
}

describe('paging', () => {
  it.each([
    ['Day', 'Next day', '11 March'],
    ['Week', 'Next week', '15–21 March'],
    ['Month', 'Previous month', 'February'],
    ['Year', 'Previous year', '2026'],
  ])('pages the %s view with "%s"', async (view, buttonName, expectedTitle) => {
    await renderCalendar();
    await pressControl('radio', view);

    await pressButton(buttonName);

    expect(await findHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('keeps the heading with its content while the next page loads', async () => {
    await renderCalendar();
    await screen.findByRole('button', { name: /^Biology,.* 10 March/ });

    act(() => fireEvent.press(screen.getByRole('radio', { name: 'Year' })));

    expect(screen.getByRole('heading', { name: '8–14 March' })).toBeOnTheScreen();
    await findHeading('2027');
    expect(screen.getByRole('button', { name: /^April 2027/ })).toBeOnTheScreen();
  });

  it('shows an adjacent page without waiting for a read', async () => {
    await renderCalendar();
    await screen.findByRole('button', { name: /^Biology,.* 10 March/ });
    await advanceTimers(PRELOAD_DELAY_MS);
    await advanceTimers(1);

    act(() => fireEvent.press(screen.getByRole('button', { name: 'Next week' })));

    expect(screen.getByRole('button', { name: /^Biology,.* 17 March/ })).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    await renderCalendar();
    await pressButton('Next week');

    await pressButton('Back to today');

    expect(await findHeading('8–14 March')).toBeOnTheScreen();
  });

  it('follows today across midnight', async () => {
    const { setNow } = await renderCalendar({ now: '2027-03-14T23:59' });

    await setNow('2027-03-15T00:00');

    expect(await findHeading('15–21 March')).toBeOnTheScreen();
  });

  it('restores the last view after a relaunch', async () => {
    const { relaunchApp } = await renderCalendar();
    await pressControl('radio', 'Month');

    await relaunchApp();
    await pressControl('tab', 'Calendar');

    expect(await findHeading('March')).toBeOnTheScreen();
  });
});

describe('week view', () => {
  it.each([
    [/^Biology,.* Lab 2$/, 'ClassEditor', { classId: 'class', date: '2027-03-10' }],
    [/^Shift, Event/, 'EventEditor', { eventId: 'calendarEvent' }],
    [/^Genetics, Assignment/, 'DeadlineEditor', { deadlineId: 'deadline' }],
    [/^Genetics, Study block/, 'StudyBlockEditor', { studyBlockId: 'studyBlock' }],
    [/^Half-term, Holiday/, 'HolidayEditor', { holidayId: 'holiday' }],
  ])('opens %s in %s', async (label, name, params) => {
    await renderCalendar({
      records: [
        ...term,
        buildTestRecord('calendarEvent'),
        buildTestRecord('deadline', { kind: 'assignment' }),
        buildTestRecord('studyBlock'),
        buildTestRecord('holiday', { startDate: '2027-03-11', endDate: '2027-03-12' }),
      ],
    });

    await pressButton(label);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
  });

  it('opens a cancelled class', async () => {
    await renderCalendar({ records: [...term, buildTestRecord('classException')] });

    await pressButton(/^Biology, Cancelled/);

    expect(navigationRef.getCurrentRoute()?.name).toBe('ClassEditor');
  });

  it('starts a new item at the pressed slot', async () => {
    await renderCalendar();
    const column = await screen.findByRole('button', { name: /^Add on Thursday/ });
    const classBlock = screen.getByRole('button', { name: /^Biology,.* 10:00/ });
    const locationY = StyleSheet.flatten(classBlock.props.style).top + 1;

    fireEvent(column, 'pressIn', { nativeEvent: { locationY } });
    await pressButton(/^Add on Thursday/);
    await pressButton(/^Event,/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'EventEditor',
      params: { date: '2027-03-11', startTime: '10:00' },
    });
  });

  it('starts a new item without a time when a screen reader activates a column', async () => {
    await renderCalendar();

    await pressButton(/^Add on Thursday/);
    await pressButton(/^Deadline,/);

    expect(navigationRef.getCurrentRoute()?.params).toEqual({ date: '2027-03-11' });
  });

  it('shows the now line only in the current week', async () => {
    await renderCalendar();
    await screen.findByTestId('now-line');

    await pressButton('Next week');
    await findHeading('15–21 March');

    expect(screen.queryByTestId('now-line')).toBeNull();
  });

  it('opens a deadline that does not fit above the grid from the list of its day', async () => {
    await renderCalendar({
      records: ['a', 'b', 'c'].map((id) =>
        buildTestRecord('deadline', { id, title: `Test ${id}` }),
      ),
    });

    await pressButton(/^3 things, Saturday/);
    await pressButton('Test c, Exam · 09:00–10:00');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Test c');
  });

  it('starts on the first weekday of the device', async () => {
    await renderCalendar({
      prepare: ({ services }) => services.localization.updateSettings({ firstWeekday: 7 }),
    });

    expect(await findHeading('7–13 March')).toBeOnTheScreen();
  });

  it('labels the hours for a 12-hour clock', async () => {
    await renderCalendar({
      prepare: ({ services }) => services.localization.updateSettings({ uses24HourClock: false }),
    });

    expect(await screen.findByText('12 PM', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('month view', () => {
  it('names the date and the counts in the label of a cell', async () => {
    await renderCalendar({ records: [...term, buildTestRecord('calendarEvent')] });

    await pressControl('radio', 'Month');

    expect(
      await screen.findByLabelText(/10 March 2027, Today, 1 class, 1 event$/),
    ).toBeOnTheScreen();
  });

  it('lists the selected day', async () => {
    await renderCalendar({ records: [...term, buildTestRecord('deadline')] });
    await pressControl('radio', 'Month');

    await pressControl('radio', /13 March 2027, 1 exam$/);

    expect(
      await screen.findByRole('button', { name: /^Genetics, Exam.*3 days left$/ }),
    ).toBeOnTheScreen();
  });
});

it('opens a month from the year view', async () => {
  await renderCalendar();
  await pressControl('radio', 'Year');

  await pressButton('April 2027, 4 classes');

  expect(await findHeading('April')).toBeOnTheScreen();
});

it.each([
  [/^Class,/, 'ClassEditor'],
  [/^Deadline,/, 'DeadlineEditor'],
  [/^Event,/, 'EventEditor'],
  [/^Holiday,/, 'HolidayEditor'],
  [/^Timetable,/, 'Timetable'],
])('opens %s from the add menu', async (label, expectedRoute) => {
  await renderCalendar();
  await pressButton('Add to calendar');

  await pressButton(label);

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
});

it('leads from an empty calendar to the timetable', async () => {
  await renderCalendar({ records: [] });

  await pressButton('Fill in your timetable');

  expect(navigationRef.getCurrentRoute()?.name).toBe('Timetable');
});
