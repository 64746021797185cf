import { fireEvent, screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const semester = buildTestRecord('semester');
const subject = buildTestRecord('subject');
const records = [semester, subject, buildTestRecord('class', { room: 'Lab 2' })];
const cancellation = buildTestRecord('classException', { id: 'class_2027-03-10' });
const occurrenceRoute = ['ClassEditor', { classId: 'class', date: '2027-03-10' }];
const thursdayRoute = ['ClassEditor', { subjectId: 'subject', date: '2027-03-11' }];

describe('a new class', () => {
  it('creates the suggested semester when there is none', async () => {
    const { readRecords } = await renderApp({ records: [subject], route: thursdayRoute });

    await pressButton('Save');

    const [{ semesterId }] = await readRecords('class');
    expect(await readRecords('semester')).toMatchObject([
      { id: semesterId, start: '2027-02-01', end: '2027-07-31' },
    ]);
  });

  it.each([
    ['subject', 'Choose the subject of this class.'],
    ['weekday', 'Choose at least one day.'],
  ])('requires a %s', async (_field, expectedMessage) => {
    await renderApp({ records, route: ['ClassEditor', {}] });

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('takes the last room of its subject', async () => {
    await renderApp({ records, route: ['ClassEditor', {}] });

    await pressButton('Choose a subject');
    await pressControl('radio', 'Biology');

    expect(screen.getByLabelText('Room')).toHaveDisplayValue('Lab 2');
  });

  it('shows the count of its remaining occurrences', async () => {
    await renderApp({ records, route: thursdayRoute });

    expect(await screen.findByText('16 classes until 24 June. Next: tomorrow.')).toBeOnTheScreen();
  });

  it('mentions an overlap', async () => {
    await renderApp({ records, route: thursdayRoute });

    await pressControl('checkbox', 'Wednesday');

    expect(screen.getByText('At the same time: Biology.')).toBeOnTheScreen();
  });

  it('continues in the next period after "Save and add another"', async () => {
    const { readRecords } = await renderApp({ records: [subject], route: thursdayRoute });

    await pressButton('Save and add another');
    await pressButton('Choose a subject');
    await pressControl('radio', 'Biology');
    await pressButton('Save');

    const [{ id: semesterId }] = await readRecords('semester');
    expect(await readRecords('class')).toMatchObject([
      { semesterId, weekdays: [4], startTime: '09:00' },
      { semesterId, weekdays: [4], startTime: '10:00' },
    ]);
  });
});

describe('an occurrence of a class', () => {
  it('is cancelled in two taps from Today', async () => {
    const { readRecords } = await renderApp({ records });

    await pressButton(/^Biology,/);
    await pressButton('Cancel this one');

    expect(await readRecords('classException')).toMatchObject([cancellation.fields]);
  });

  it('is restored', async () => {
    const { readRecords } = await renderApp({
      records: [...records, cancellation],
      route: occurrenceRoute,
    });

    await pressButton('Restore');

    expect(await readRecords('classException')).toEqual([]);
  });

  it('moves to another date', async () => {
    const { readRecords } = await renderApp({ records, route: occurrenceRoute });

    await pressButton('Move');
    await pressButton(/^Date,/);
    await pressControl('radio', / 12 March/);
    await pressButton('Save');

    expect(await readRecords('classException')).toMatchObject([
      { kind: 'moved', newDate: '2027-03-12' },
    ]);
  });

  it('changes its room with the scope "This one"', async () => {
    const { readRecords } = await renderApp({ records, route: occurrenceRoute });

    await enterText('Room', 'C12');
    await pressButton('Save');
    await pressButton(/^This one,/);

    expect(await readRecords('classException')).toMatchObject([{ newRoom: 'C12' }]);
    expect(await readRecords('class')).toMatchObject([{ room: 'Lab 2' }]);
  });

  it('is the due time of homework that is added ahead of it', async () => {
    const { readRecords } = await renderApp({
      records,
      route: ['ClassEditor', { classId: 'class', date: '2027-03-24' }],
    });

    await pressButton('Add homework');
    await enterText('Title', 'Worksheet');
    await pressButton('Save');

    expect(await readRecords('deadline')).toMatchObject([
      { subjectId: 'subject', dueAt: '2027-03-24T10:00' },
    ]);
  });

  it('closes when homework is added', async () => {
    await renderApp({ records, route: occurrenceRoute });

    await pressButton('Add homework');
    await enterText('Title', 'Worksheet');
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'Done: Worksheet' })).toBeOnTheScreen();
  });

  it('keeps an unsaved edit while homework is added', async () => {
    await renderApp({ records, route: occurrenceRoute });
    await enterText('Room', 'C12');

    await pressButton('Add homework');
    await pressButton('Close');

    expect(screen.getByLabelText('Room')).toHaveDisplayValue('C12');
  });

  it.each([
    ['This one', 1],
    ['All', 0],
  ])('is deleted with "%s", which leaves %i classes', async (scopeLabel, expectedCount) => {
    const { readRecords } = await renderApp({ records, route: occurrenceRoute });

    await pressButton('Delete');
    await pressButton(new RegExp(`^${scopeLabel},`));

    expect(await readRecords('class')).toHaveLength(expectedCount);
    expect(await readRecords('classException')).toHaveLength(expectedCount);
  });
});

describe('the grid', () => {
  it('enters the selected subject with its last room', async () => {
    await renderApp({ records, route: ['Timetable'] });

    await pressControl('radio', 'Biology');
    await pressButton('Friday, 10:00–11:00, Free');

    expect(await screen.findByLabelText('Friday, 10:00–11:00, Biology, Lab 2')).toBeOnTheScreen();
  });

  it('shows a tapped cell before its write finishes', async () => {
    await renderApp({ records, route: ['Timetable'] });
    await pressControl('radio', 'Biology');

    fireEvent.press(screen.getByLabelText('Friday, 10:00–11:00, Free'));

    expect(screen.getByLabelText(/^Friday, 10:00–11:00, Biology/)).toBeOnTheScreen();
    await advanceTimers(10);
  });

  it('keeps a tap whose write is pending when the next tap arrives', async () => {
    const { readRecords } = await renderApp({
      records: [semester, subject, buildTestRecord('class', { weekdays: [1, 2, 3] })],
      route: ['Timetable'],
    });
    await pressControl('radio', 'Biology');
    const cells = screen.getAllByLabelText(/^(Monday|Tuesday), 10:00/);

    for (const cell of cells) fireEvent.press(cell);
    await advanceTimers(10);

    expect(await readRecords('class')).toMatchObject([{ weekdays: [3] }]);
  });

  it('opens a new class in an empty cell while no subject is selected', async () => {
    await renderApp({ records, route: ['Timetable'] });

    await pressButton('Friday, 10:00–11:00, Free');

    expect(await screen.findByRole('checkbox', { name: 'Friday' })).toBeChecked();
  });

  it('shows a week B class today after "This week is B"', async () => {
    await renderApp({
      records: [semester, subject, buildTestRecord('class', { rotation: 'B' })],
      route: ['Timetable'],
    });

    await pressControl('radio', 'B');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Biology, 10:00/ })).toBeOnTheScreen();
  });
});

describe('the grid of a new timetable', () => {
  it('removes a class from the past weeks too', async () => {
    const { readRecords } = await renderApp({ records, route: ['Timetable'] });

    await pressControl('radio', 'Biology');
    await pressButton(/^Wednesday, 10:00/);

    expect(await readRecords('class')).toEqual([]);
  });

  it('saves an opened class without asking for a scope', async () => {
    const { readRecords } = await renderApp({ records, route: ['Timetable'] });

    await pressButton(/^Wednesday, 10:00/);
    await enterText('Room', 'C12');
    await pressButton('Save');

    expect(await readRecords('class')).toMatchObject([{ room: 'C12' }]);
  });
});

describe('the grid of an established timetable', () => {
  const options = { records, route: ['Timetable'], now: '2027-04-12T08:00' };

  it('ends a removed class yesterday', async () => {
    const { readRecords } = await renderApp(options);

    await pressControl('radio', 'Biology');
    await pressButton(/^Wednesday, 10:00/);

    expect(await readRecords('class')).toMatchObject([{ endDate: '2027-04-11' }]);
  });

  it('restores a removed class as one record on Undo', async () => {
    const { readRecords } = await renderApp(options);
    const expectedClasses = await readRecords('class');
    await pressControl('radio', 'Biology');
    await pressButton(/^Wednesday, 10:00/);

    await pressButton('Undo');

    expect(await readRecords('class')).toEqual(expectedClasses);
  });

  it('deletes a removed class once "Keep past weeks" is off', async () => {
    const { readRecords } = await renderApp(options);

    await pressControl('switch', /^Keep past weeks/);
    await pressControl('radio', 'Biology');
    await pressButton(/^Wednesday, 10:00/);

    expect(await readRecords('class')).toEqual([]);
  });

  it('saves an opened class from today with "This and following"', async () => {
    const { readRecords } = await renderApp(options);

    await pressButton(/^Wednesday, 10:00/);
    await enterText('Room', 'C12');
    await pressButton('Save');
    await pressButton(/^This and following,/);

    expect(sortBy(await readRecords('class'), 'room')).toMatchObject([
      { room: 'C12', startDate: '2027-04-12' },
      { room: 'Lab 2', endDate: '2027-04-11' },
    ]);
  });

  it('deletes an opened class from today with "This and following"', async () => {
    const { readRecords } = await renderApp(options);

    await pressButton(/^Wednesday, 10:00/);
    await pressButton('Delete');
    await pressButton(/^This and following,/);

    expect(await readRecords('class')).toMatchObject([{ endDate: '2027-04-11' }]);
  });
});

describe('the grid of a following semester', () => {
  const options = {
    records: [
      ...records,
      buildTestRecord('semester', { id: 'autumn', start: '2027-09-01', end: '2028-01-31' }),
    ],
    route: ['Timetable'],
    now: '2027-08-25T10:00',
  };

  it('starts with the previous periods', async () => {
    await renderApp(options);

    expect(await screen.findByLabelText('Wednesday, 10:00–11:00, Free')).toBeOnTheScreen();
  });

  it('copies the previous classes', async () => {
    await renderApp(options);

    await pressButton('Copy the timetable');

    expect(
      await screen.findByLabelText('Wednesday, 10:00–11:00, Biology, Lab 2'),
    ).toBeOnTheScreen();
  });
});

describe('a semester', () => {
  const editorRoute = ['SemesterEditor', { semesterId: 'semester' }];

  async function changeSemesterEnd(dateLabel) {
    await pressButton(/^Semester,/);
    await pressButton(/^Ends,/);
    await pressControl('radio', dateLabel);
    await pressButton('Save');
  }

  it('keeps its exceptions when it is shortened and extended again', async () => {
    await renderApp({
      records: [
        buildTestRecord('semester', { end: '2027-03-31' }),
        subject,
        buildTestRecord('class'),
        buildTestRecord('classException', { kind: 'moved', newRoom: 'C12' }),
      ],
      route: ['Semesters'],
    });

    await changeSemesterEnd(/ 5 March/);
    await changeSemesterEnd(/ 31 March/);
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Biology,.*C12/ })).toBeOnTheScreen();
  });

  it('states the classes that its deletion removes', async () => {
    await renderApp({ records, route: editorRoute });

    await pressButton('Delete');

    expect(await screen.findByText(/^Its 1 class goes with it/)).toBeOnTheScreen();
  });

  it('is restored with its classes and exceptions on Undo', async () => {
    const { readRecords } = await renderApp({
      records: [...records, cancellation],
      route: editorRoute,
    });
    const readTimetable = () =>
      Promise.all(['semester', 'class', 'classException'].map((type) => readRecords(type)));
    const expectedRecords = await readTimetable();
    await pressButton('Delete');
    await pressButton('Delete semester');
    expect(await readTimetable()).toEqual([[], [], []]);

    await pressButton('Undo');

    expect(await readTimetable()).toEqual(expectedRecords);
  });
});

it('a holiday removes the classes of its date from Today', async () => {
  await renderApp({ records, route: ['HolidayEditor', { date: '2027-03-10' }] });

  await pressButton('Save');

  expect(await screen.findByText(/^A quiet day/)).toBeOnTheScreen();
});

it('a subject lists its classes', async () => {
  await renderApp({ records, route: ['Subject', { subjectId: 'subject' }] });

  expect(await screen.findByLabelText('Wednesday, 10:00–11:00, Lab 2')).toBeOnTheScreen();
});

describe('with an imported class', () => {
  const importedRecords = [
    buildTestRecord('semester'),
    buildTestRecord('subject'),
    buildTestRecord('calendarEvent', { title: 'Lecture', subjectId: 'subject' }),
  ];

  it('its subject lists it', async () => {
    await renderApp({ records: importedRecords, route: ['Subject', { subjectId: 'subject' }] });

    expect(await screen.findByLabelText('Today, 16:00–18:00, Lecture')).toBeOnTheScreen();
  });

  it('the empty grid states that it is in the calendar', async () => {
    await renderApp({ records: importedRecords, route: ['Timetable'] });

    expect(await screen.findByText(/already in your calendar/)).toBeOnTheScreen();
  });
});

it('a new holiday pauses the rotation when an earlier one does', async () => {
  await renderApp({
    records: [buildTestRecord('holiday', { pausesRotation: true })],
    route: ['HolidayEditor', {}],
  });

  expect(await screen.findByRole('switch', { name: /^Pause weeks/ })).toBeChecked();
});

describe('an event', () => {
  it.each([
    ['Every week', 'radio', { recurrenceEndDate: '2027-06-25' }],
    ['All day', 'switch', { startAt: '2027-03-13T00:00', endAt: '2027-03-14T00:00' }],
  ])('is stored with the option "%s"', async (label, role, expectedFields) => {
    const { readRecords } = await renderApp({
      records,
      route: ['EventEditor', { date: '2027-03-13' }],
    });

    await enterText('Title', 'Shift');
    await pressControl(role, label);
    await pressButton('Save');

    expect(await readRecords('calendarEvent')).toMatchObject([expectedFields]);
  });

  it('deletes every part of its series with "All"', async () => {
    const { readRecords } = await renderApp({
      records: [
        buildTestRecord('calendarEvent', { id: 'first', recurrenceEndDate: '2027-03-16' }),
        buildTestRecord('calendarEvent', { seriesId: 'first', recurrenceEndDate: '2027-06-25' }),
      ],
      route: ['EventEditor', { eventId: 'calendarEvent' }],
    });

    await pressButton('Delete');
    await pressButton(/^All,/);

    expect(await readRecords('calendarEvent')).toEqual([]);
  });

  it('deletes only the week that was opened', async () => {
    const weeklyEvent = buildTestRecord('calendarEvent', { recurrenceEndDate: '2027-06-25' });
    const { readRecords } = await renderApp({ records: [weeklyEvent], now: '2027-03-17T10:20' });

    await pressButton(/^Shift,/);
    await pressButton('Delete');
    await pressButton(/^This one,/);

    const events = await readRecords('calendarEvent');
    expect(
      events.map(({ startAt, recurrenceEndDate }) => [startAt, recurrenceEndDate]).sort(),
    ).toEqual([
      ['2027-03-10T16:00', '2027-03-16'],
      ['2027-03-24T16:00', '2027-06-25'],
    ]);
  });
});
