import { fireEvent, screen } from '@testing-library/react-native';
import sumBy from 'lodash/sumBy';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import {
  advanceTimers,
  EXPIRED_TRIAL,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { REVISION_SETTINGS_ID } from '../../domain/records/naturalIds';
import { navigationRef } from '../../navigation/navigationRef';

const subject = buildTestRecord('subject');
const exam = buildTestRecord('deadline', { weight: 10 });
const block = buildTestRecord('studyBlock', { id: 'first' });
const planRecords = [
  subject,
  exam,
  buildTestRecord('revisionSettings', { id: REVISION_SETTINGS_ID }),
  block,
  buildTestRecord('studyBlock', { id: 'second', start: '2027-03-12T11:00' }),
];

async function renderPlan(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: ['RevisionPlan'], records: planRecords, ...options });
  const readBlock = async () =>
    (await app.readRecords('studyBlock')).find(({ id }) => id === block.id);
  return { ...app, readBlock };
}

async function dragBlock(translationY: number, finalState: State = State.END) {
  await screen.findByText('Everything fits');
  await performAction(() =>
    fireGestureHandler(getByGestureTestId(`drag-${block.id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationY: 0 },
      { translationY },
      { state: finalState, translationY },
    ]),
  );
}

it('includes the progress in the label of the next exam', async () => {
  await renderPlan({ route: ['Subject', { subjectId: subject.id }] });

  expect(
    await screen.findByRole('button', { name: /^Next exam,.*, 1 h to revise$/ }),
  ).toBeOnTheScreen();
});

describe('the plan screen', () => {
  it('builds the first plan', async () => {
    const { readRecords } = await renderPlan({ records: [subject, exam] });

    await pressButton('Build my plan');

    expect(sumBy(await readRecords('studyBlock'), 'minutes')).toBe(60);
  });

  it('reports the unplaced time', async () => {
    await renderPlan({ records: [subject, buildTestRecord('deadline', { weight: 100 })] });

    await pressButton('Build my plan');

    expect(
      await screen.findByText("Some time didn't fit — try fewer minutes elsewhere"),
    ).toBeOnTheScreen();
    expect(screen.getByText('Genetics: 4 h left over')).toBeOnTheScreen();
  });

  it.each([
    ['Adjust my time', '2027-03-11T10:00'],
    ['Add a study block', '2027-03-12T22:30'],
  ])('offers "%s" for unplaced time at %s', async (name, now) => {
    await renderPlan({ now, records: [subject, buildTestRecord('deadline', { weight: 100 })] });

    await pressButton('Build my plan');

    await screen.findByText(/^Some time didn't fit/);
    expect(
      screen.getAllByRole('button', { name: /^(Adjust my time|Add a study block)$/ })[0],
    ).toHaveAccessibleName(name);
  });

  it('spreads a missed block again with one tap', async () => {
    const { readRecords } = await renderPlan({ now: '2027-03-11T08:00' });

    await pressButton('Update my plan');

    expect(await readRecords('studyBlock')).toMatchObject([
      { start: '2027-03-11T09:00' },
      { start: '2027-03-12T09:00' },
    ]);
  });

  it('rebuilds the plan when the settings are saved', async () => {
    const { readRecords } = await renderPlan();

    await pressButton('Plan settings');
    await pressControl('checkbox', 'Friday');
    await pressButton('Save and update the plan');

    expect(await readRecords('studyBlock')).toMatchObject([
      { start: '2027-03-10T10:20' },
      { start: '2027-03-11T09:00' },
    ]);
  });

  it('shows the blocks of the date that is chosen in the chart', async () => {
    await renderPlan();

    await pressControl('radio', /^Friday,? 12 March/);

    expect(screen.getByRole('button', { name: /^Study block, Genetics, 11:00/ })).toBeOnTheScreen();
  });

  it('mentions that a block overlaps an event', async () => {
    await renderPlan({ records: [...planRecords, buildTestRecord('calendarEvent')] });

    expect(await screen.findByText('Overlaps other plans')).toBeOnTheScreen();
  });

  it('opens the timer with the next block', async () => {
    await renderPlan();

    await pressButton('Start the next block');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Focus',
      params: { studyBlockId: block.id },
    });
  });

  it('opens the paywall in place of a move without Plus', async () => {
    await renderPlan({ account: EXPIRED_TRIAL });

    await dragBlock(48);

    expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall');
  });
});

describe('the update prompt on Study', () => {
  const route = ['Tabs', { screen: 'Study' }];

  it('spreads the block of a missed day again', async () => {
    const { readRecords } = await renderPlan({ route, now: '2027-03-11T08:00' });

    await pressButton('Update my plan');

    expect(await readRecords('studyBlock')).toMatchObject([
      { start: '2027-03-11T09:00' },
      { start: '2027-03-12T09:00' },
    ]);
  });

  it.each([
    ['before a day is missed', { now: '2027-03-10T20:00' }],
    ['without Plus', { now: '2027-03-11T08:00', account: EXPIRED_TRIAL }],
    ['without a built plan', { now: '2027-03-11T08:00', records: [subject, exam, block] }],
  ])('is absent %s', async (_description, options) => {
    await renderPlan({ route, ...options });

    await screen.findByRole('button', { name: /^Revision,/ });
    await advanceTimers(100);

    expect(screen.queryByText('Update my plan')).toBeNull();
  });
});

describe('adding a block to the selected day', () => {
  it('suggests that day and the next exam after it', async () => {
    const laterExam = buildTestRecord('deadline', { id: 'later', dueAt: '2027-03-16T09:00' });
    const { readRecords } = await renderPlan({ records: [...planRecords, laterExam] });
    await pressControl('radio', /^Sunday/);

    await pressButton('Add a study block, Sunday 14 March');
    await pressButton('Save');

    expect(await readRecords('studyBlock')).toContainEqual(
      expect.objectContaining({ deadlineId: 'later', start: '2027-03-14T09:00' }),
    );
  });

  it('is not offered after the last exam', async () => {
    await renderPlan();

    await pressControl('radio', /^Sunday/);

    expect(screen.queryByRole('button', { name: /^Add a study block/ })).toBeNull();
  });
});

describe('moving a block', () => {
  it('offers the nearest free time for a conflict in the editor', async () => {
    const nextBlock = buildTestRecord('studyBlock', { id: 'next', start: '2027-03-10T16:30' });
    const { readBlock } = await renderPlan({
      route: ['StudyBlockEditor', { studyBlockId: block.id }],
      records: [...planRecords, nextBlock],
    });
    await pressButton('Increase: Length');

    await pressButton('Move to 15:55');
    await pressButton('Save');

    expect(await readBlock()).toMatchObject({ start: '2027-03-10T15:55', minutes: 35 });
  });

  it('plays haptics on lift, snap and drop', async () => {
    const { services } = await renderPlan();

    await dragBlock(48);

    expect(services.haptics.playedEffects).toEqual(['impact', 'selection', 'success']);
  });

  it('explains a drop at night', async () => {
    await renderPlan();

    await dragBlock(200);

    expect(screen.getByText(/^Nights are for rest/)).toBeOnTheScreen();
  });

  it('changes nothing when the system cancels the drag', async () => {
    const { readBlock } = await renderPlan();

    await dragBlock(48, State.CANCELLED);

    expect(await readBlock()).toMatchObject(block.fields);
  });

  it.each([
    ['earlier', '2027-03-10T15:45'],
    ['later', '2027-03-10T16:15'],
    ['nextDay', '2027-03-11T16:00'],
  ])('with the accessibility action %s pins it at %s', async (actionName, expectedStart) => {
    const { readBlock } = await renderPlan();
    await screen.findByText('Everything fits');
    const card = screen.getByRole('button', { name: /^Study block,/ });

    await performAction(() =>
      fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } }),
    );

    expect(await readBlock()).toMatchObject({ start: expectedStart, isPinned: true });
  });
});

describe('without Plus', () => {
  it('adds a pinned block from a deadline', async () => {
    const { readRecords } = await renderApp({
      route: ['DeadlineEditor', { deadlineId: exam.id }],
      records: [subject, exam],
      account: EXPIRED_TRIAL,
    });

    await pressButton('Add a study block');
    await screen.findByText('New study block');
    await pressButton('Save');

    expect(await readRecords('studyBlock')).toMatchObject([
      { deadlineId: exam.id, start: '2027-03-10T10:20', isPinned: true },
    ]);
  });

  it('marks a block done on Today', async () => {
    const { readBlock } = await renderPlan({ route: undefined, account: EXPIRED_TRIAL });

    await pressControl('checkbox', 'Revised: Genetics, 16:00');

    expect(await readBlock()).toMatchObject({ done: true });
  });
});

describe('the block editor', () => {
  const route: [string, object] = ['StudyBlockEditor', { studyBlockId: block.id }];

  it('rejects a length that overlaps an event', async () => {
    const event = buildTestRecord('calendarEvent', { startAt: '2027-03-10T16:30' });
    const { readBlock } = await renderPlan({ route, records: [...planRecords, event] });

    await pressButton('Increase: Length');
    await pressButton('Save');

    expect(screen.getByText(/^You have something on then/)).toBeOnTheScreen();
    expect(await readBlock()).toMatchObject({ minutes: 30 });
  });

  it('deletes a block', async () => {
    const { readBlock } = await renderPlan({ route });

    await pressButton('Delete');

    expect(await readBlock()).toBeUndefined();
  });

  it('asks for a deadline when there is none', async () => {
    await renderApp({ route: ['StudyBlockEditor', {}] });

    expect(await screen.findByText('Add a deadline to study for first.')).toBeOnTheScreen();
  });
});

describe('the test week', () => {
  async function chooseSubject(rowNumber: number) {
    await pressButton(`Row ${rowNumber}, Subject`);
    await pressButton('Biology');
  }

  it('saves the rows that have a subject', async () => {
    const { readRecords } = await renderApp({ route: ['TestWeek'], records: [subject] });

    await chooseSubject(1);
    await chooseSubject(3);
    await pressButton('Save 2 exams');

    expect(await readRecords('deadline')).toMatchObject([
      { kind: 'exam', title: 'Biology exam', dueAt: '2027-03-15T09:00', weight: 20 },
      { dueAt: '2027-03-17T09:00' },
    ]);
  });

  it('lists the saved exams', async () => {
    await renderApp({ route: ['TestWeek'], records: [subject] });
    await chooseSubject(1);
    await chooseSubject(3);

    await pressButton('Save 2 exams');

    expect(await screen.findAllByText('Biology exam')).toHaveLength(2);
  });

  it('requires a subject when every row is blank', async () => {
    await renderApp({ route: ['TestWeek'], records: [subject] });

    await pressButton('Save');

    expect(screen.getByText('Choose a subject in at least one row.')).toBeOnTheScreen();
  });

  it('mentions a clash with a stored exam', async () => {
    await renderApp({
      route: ['TestWeek'],
      records: [subject, buildTestRecord('deadline', { dueAt: '2027-03-15T09:30' })],
    });

    await chooseSubject(1);

    expect(screen.getByText(/^Overlaps with Genetics/)).toBeOnTheScreen();
  });

  it('leads to the revision plan after saving', async () => {
    await renderApp({ route: ['TestWeek'], records: [subject] });

    await chooseSubject(1);
    await pressButton('Save 1 exam');
    await pressButton('Plan my revision');

    expect(await screen.findByRole('button', { name: 'Build my plan' })).toBeOnTheScreen();
  });
});
