import { screen, waitFor } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { HIDDEN_REFETCH_DELAY_MS } from '../../features/data/useDatabaseQuery';

const term = [buildTestRecord('semester'), buildTestRecord('subject')];
const essay = buildTestRecord('deadline', { kind: 'assignment', title: 'Essay' });
const yesterday = { id: '2027-03-09', date: '2027-03-09' };

it('greets the student by name', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Good morning, Mia' })).toBeOnTheScreen();
});

it('shows the empty state without classes or deadlines', async () => {
  await renderApp();

  expect(await screen.findByText('A quiet day. Add a class or deadline?')).toBeOnTheScreen();
});

it('shows the empty state beside a passed assignment', async () => {
  await renderApp({ records: [essay], now: '2027-03-15T08:00' });

  expect(await screen.findByText(/^A quiet day/)).toBeOnTheScreen();
});

it('shows no empty state on a day that has only a study block', async () => {
  const exam = buildTestRecord('deadline', { dueAt: '2027-04-20T09:00' });
  await renderApp({
    records: [exam, buildTestRecord('studyBlock')],
  });

  await screen.findByRole('button', { name: /^Study block,/ });

  expect(screen.queryByText(/^A quiet day/)).toBeNull();
});

describe('classes', () => {
  const records = [
    ...term,
    buildTestRecord('class', { id: 'a', startTime: '15:00', endTime: '16:00' }),
    buildTestRecord('class', { id: 'b', startTime: '11:00', endTime: '12:00' }),
    buildTestRecord('class', { id: 'c', startTime: '10:00', endTime: '11:00' }),
  ];

  async function readClassLabels() {
    const rows = await screen.findAllByRole('button', { name: /^Biology, \d/ });
    return rows.map(({ props }) => {
      const [, timeRange, status] = props.accessibilityLabel.split(', ');
      return { timeRange, status };
    });
  }

  it('lists the classes in time order', async () => {
    await renderApp({ records });

    const timeRanges = (await readClassLabels()).map(({ timeRange }) => timeRange);

    expect(timeRanges).toEqual(['10:00–11:00', '11:00–12:00', '15:00–16:00']);
  });

  it('marks only the current and the next class', async () => {
    await renderApp({ records });

    const statuses = (await readClassLabels()).map(({ status }) => status);

    expect(statuses).toEqual(['Now', 'in 40 min', undefined]);
  });
});

describe('deadlines', () => {
  it('lists only those due within 7 days', async () => {
    await renderApp({
      records: [
        buildTestRecord('deadline', { id: 'near', dueAt: '2027-03-17T09:00' }),
        buildTestRecord('deadline', { id: 'far', dueAt: '2027-03-18T09:00' }),
      ],
    });

    expect(await screen.findByText('7 days left')).toBeOnTheScreen();
    expect(screen.queryByText('8 days left')).toBeNull();
  });

  it.each([
    ['2027-03-10T17:00', 'Today'],
    ['2027-03-11T17:00', 'Tomorrow'],
  ])('on 10 March at 08:00, labels a deadline due %s as "%s"', async (dueAt, expectedText) => {
    await renderApp({ records: [buildTestRecord('deadline', { dueAt })], now: '2027-03-10T08:00' });

    const row = await screen.findByRole('button', { name: /^Genetics,/ });

    expect(row).toHaveAccessibleName(new RegExp(`, ${expectedText}$`));
  });

  it('updates the countdown when the app resumes on the next day', async () => {
    const { setNow } = await renderApp({ records: [buildTestRecord('deadline')] });
    await screen.findByText('3 days left');

    await setNow('2027-03-11T08:00');

    expect(await screen.findByText('2 days left')).toBeOnTheScreen();
  });

  it('shows a deadline whose subject is missing under "No subject"', async () => {
    await renderApp({ records: [buildTestRecord('deadline')] });

    expect(await screen.findByText('Exam · No subject')).toBeOnTheScreen();
  });

  it('marks an assignment done', async () => {
    const { readRecords } = await renderApp({ records: [essay] });

    await pressControl('checkbox', 'Done: Essay');

    expect(await readRecords('deadline')).toMatchObject([{ status: 'done' }]);
  });

  it('updates a hidden tab after the visible one', async () => {
    await renderApp({ records: [essay] });
    await pressControl('tab', 'Calendar');
    await screen.findByRole('button', { name: /^Essay,/ });
    await pressControl('tab', 'Today');

    await pressControl('checkbox', 'Done: Essay');
    await advanceTimers(HIDDEN_REFETCH_DELAY_MS);
    await pressControl('tab', 'Calendar');

    expect(screen.getByRole('button', { name: /^Essay,.*Done/ })).toBeOnTheScreen();
  });

  it('reopens the assignment on Undo', async () => {
    const { readRecords } = await renderApp({ records: [essay] });
    await pressControl('checkbox', 'Done: Essay');

    await pressButton('Undo');

    expect(await readRecords('deadline')).toMatchObject([{ status: 'open' }]);
  });

  it('collapses a passed assignment by default', async () => {
    await renderApp({ records: [essay], now: '2027-03-15T08:00' });

    await screen.findByText('1 earlier assignment');

    expect(screen.queryByText('Essay')).toBeNull();
  });

  it('shows a passed assignment once its row is expanded', async () => {
    await renderApp({ records: [essay], now: '2027-03-15T08:00' });

    await pressButton('1 earlier assignment');

    expect(screen.getByRole('button', { name: /^Essay.*Passed$/ })).toBeOnTheScreen();
  });
});

describe('daily focus', () => {
  it('stores one record for the date, however often it is edited', async () => {
    const { readRecords } = await renderApp();

    await enterText('What matters today?', 'Read');
    await enterText('What matters today?', 'Read chapter 8 ');

    expect(await readRecords('dailyFocus')).toEqual([
      { id: '2027-03-10', date: '2027-03-10', text: 'Read chapter 8', done: false },
    ]);
  });

  it("does not carry yesterday's unfinished focus over by default", async () => {
    await renderApp({ records: [buildTestRecord('dailyFocus', yesterday)] });

    expect(await screen.findByLabelText('What matters today?')).toHaveDisplayValue('');
  });

  it("carries yesterday's unfinished focus over on request", async () => {
    await renderApp({ records: [buildTestRecord('dailyFocus', yesterday)] });

    await pressButton(/^Keep yesterday's\?/);

    await waitFor(() =>
      expect(screen.getByLabelText('What matters today?')).toHaveDisplayValue('Read chapter 7'),
    );
  });

  it('does not offer a focus that was finished yesterday', async () => {
    await renderApp({ records: [buildTestRecord('dailyFocus', { ...yesterday, done: true })] });
    await screen.findByLabelText('What matters today?');

    expect(screen.queryByText("Keep yesterday's?")).toBeNull();
  });

  it('names the limit when the text is too long', async () => {
    await renderApp();

    await enterText('What matters today?', 'a'.repeat(121));

    expect(screen.getByText(/room for 120 characters/)).toBeOnTheScreen();
  });
});

describe('the notice of an expired trial', () => {
  const account = { trialEndsAt: '2027-03-09T12:00:00.000Z' };
  const noticeText = /^Your week of Plus has ended/;

  it('can be dismissed', async () => {
    await renderApp({ account });
    await screen.findByText(noticeText);

    await pressButton('Got it');

    expect(screen.queryByText(noticeText)).toBeNull();
  });

  it('is hidden after 7 days', async () => {
    const { setNow } = await renderApp({ account });
    await screen.findByText(noticeText);

    await setNow('2027-03-18T08:00');

    expect(screen.queryByText(noticeText)).toBeNull();
  });
});

describe('a day without classes', () => {
  it('names the start of a coming semester', async () => {
    await renderApp({ records: term, now: '2027-01-25T10:00' });

    expect(await screen.findByText('Your semester starts on 1 February.')).toBeOnTheScreen();
  });

  it('names the end of a holiday', async () => {
    await renderApp({ records: [...term, buildTestRecord('holiday', { endDate: '2027-03-12' })] });

    expect(await screen.findByText('You’re off until 12 March.')).toBeOnTheScreen();
  });
});

describe('the offer of a next semester', () => {
  const offerLabel = /^Set up your next semester/;

  it('is absent on the last day of the semester', async () => {
    await renderApp({ records: term, now: '2027-06-25T10:00' });

    await screen.findByText(/^A quiet day/);

    expect(screen.queryByText(offerLabel)).toBeNull();
  });

  it('leads through the semester editor to the grid', async () => {
    await renderApp({ records: term, now: '2027-06-26T10:00' });

    await pressButton(offerLabel);
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /^Semester, 1 Sept? 2027/ }),
    ).toBeOnTheScreen();
  });

  it('can be hidden', async () => {
    await renderApp({ records: term, now: '2027-06-26T10:00' });

    await pressButton('Hide');

    expect(screen.queryByText(offerLabel)).toBeNull();
  });
});
