import { screen } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import {
  enterText,
  EXPIRED_TRIAL,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const subject = buildTestRecord('subject', { targetGrade: 80 });
const grade = buildTestRecord('grade');
const exam = buildTestRecord('deadline', { weight: 2 });
const route = ['SubjectGrades', { subjectId: subject.id }];

const outOfReachRecords = [
  buildTestRecord('subject', { targetGrade: 65 }),
  buildTestRecord('grade', { score: 40, weight: 20 }),
  buildTestRecord('deadline', { weight: 10 }),
  buildTestRecord('deadline', { id: 'final', weight: 70, dueAt: '2027-06-01T09:00' }),
];

describe('the needed score card', () => {
  it('calculates the score once a missing target is set', async () => {
    await renderApp({ route, records: [buildTestRecord('subject'), grade, exam] });

    await pressButton('Set a target');
    await enterText('Target average', '80');
    await pressButton('Save');

    expect(await screen.findByText('Need 85 on next test')).toBeOnTheScreen();
  });

  it('uses an entered weight when no exam is open', async () => {
    await renderApp({ route, records: [subject, grade] });

    await enterText('Weight of the next test', '2');

    expect(screen.getByText('Need 85 on next test')).toBeOnTheScreen();
  });

  it('recalculates for a changed weight', async () => {
    await renderApp({ route, records: [subject, grade, exam] });

    await pressButton('Change weight');
    await enterText('Weight of the next test', '1');

    expect(screen.getByText('Need 90 on next test')).toBeOnTheScreen();
  });

  it('shows "Already there" when any score reaches the target', async () => {
    const lowTargetSubject = buildTestRecord('subject', { targetGrade: 20 });
    await renderApp({ route, records: [lowTargetSubject, grade, exam] });

    expect(await screen.findByText('Already there')).toBeOnTheScreen();
  });

  it('opens on the next test even when it is out of reach', async () => {
    await renderApp({ route, records: outOfReachRecords });

    expect(
      await screen.findByText('Out of reach this term — every point still counts'),
    ).toBeOnTheScreen();
  });

  it('points to all remaining when only that is within reach', async () => {
    await renderApp({ route, records: outOfReachRecords });

    expect(await screen.findByText(/your target is within reach/)).toBeOnTheScreen();
  });

  it('switches to all remaining deadlines', async () => {
    await renderApp({ route, records: outOfReachRecords });

    await pressControl('radio', 'All remaining');

    expect(screen.getByText('Need 72 on average')).toBeOnTheScreen();
  });
});

describe('the grade editor', () => {
  it('stores points as a score out of 100', async () => {
    const { readRecords } = await renderApp({ route, records: [subject] });

    await pressButton('New grade');
    await enterText('Score', '43/60');
    await pressButton('Save');

    expect(await readRecords('grade')).toMatchObject([{ subjectId: subject.id, score: 71.67 }]);
  });

  it('defaults to the last weight of the chosen subject', async () => {
    const { readRecords } = await renderApp({
      route: ['GradeEditor', {}],
      records: [subject, grade],
    });

    await enterText('Score', '80');
    await pressControl('radio', 'Biology');
    await pressButton('Save');

    expect(await readRecords('grade')).toMatchObject([{ weight: 1 }, { weight: 1 }]);
  });

  it('requires a subject', async () => {
    await renderApp({ route: ['GradeEditor', {}], records: [subject] });

    await enterText('Score', '80');
    await pressButton('Save');

    expect(await screen.findByText('Choose a subject.')).toBeOnTheScreen();
  });

  it('explains an invalid score', async () => {
    await renderApp({ route: ['GradeEditor', { subjectId: subject.id }], records: [subject] });

    await enterText('Score', '61/60');
    await pressButton('Save');

    expect(await screen.findByText(/^Use a number from 0 to 100, or/)).toBeOnTheScreen();
  });

  it('deletes a grade', async () => {
    await renderApp({ route, records: [subject, grade] });

    await pressButton(/^Cells,/);
    await pressButton('Delete');

    expect(await screen.findByText('No grades yet')).toBeOnTheScreen();
  });
});

describe('the overview', () => {
  it('lists the needed score of the next test', async () => {
    await renderApp({ route: ['Grades'], records: [subject, grade, exam] });

    expect(await screen.findByText('Need 85 on next test')).toBeOnTheScreen();
  });

  it('lists the needed average when only that is within reach', async () => {
    await renderApp({ route: ['Grades'], records: outOfReachRecords });

    expect(await screen.findByText('Need 72 on average')).toBeOnTheScreen();
  });

  it('shows no average for a subject whose only grade has weight 0', async () => {
    await renderApp({
      route: ['Grades'],
      records: [subject, buildTestRecord('grade', { weight: 0 })],
    });

    await pressButton('Biology, 1 grade · target 80');

    expect(await screen.findByText(/^An average appears once/)).toBeOnTheScreen();
  });

  it('lists a grade whose subject is deleted under "No subject"', async () => {
    await renderApp({ route: ['Grades'], records: [grade] });

    await pressButton(/^No subject,/);

    expect(await screen.findByText('Cells')).toBeOnTheScreen();
  });
});

describe('the prompt after an exam', () => {
  const promptTitle = 'Genetics: how did it go?';
  const passedExam = buildTestRecord('deadline', { dueAt: '2027-03-08T09:00', weight: 30 });

  async function openStudyTab() {
    await pressControl('tab', 'Study');
    await screen.findByRole('button', { name: /^Grades,/ });
  }

  it('records a grade that is prefilled from the exam and linked to it', async () => {
    const { readRecords } = await renderApp({ records: [subject, passedExam] });
    await openStudyTab();

    await pressButton('Record the grade');
    await enterText('Score', '82');
    await pressButton('Save');

    expect(await readRecords('grade')).toMatchObject([
      {
        subjectId: subject.id,
        deadlineId: passedExam.id,
        title: 'Genetics',
        weight: 30,
        date: '2027-03-08',
      },
    ]);
  });

  it('stays when the subject has only earlier grades', async () => {
    await renderApp({
      records: [subject, passedExam, buildTestRecord('grade', { date: '2027-03-07' })],
    });

    await openStudyTab();

    expect(await screen.findByText(promptTitle)).toBeOnTheScreen();
  });

  it('stays dismissed after a relaunch', async () => {
    const { relaunchApp } = await renderApp({ records: [subject, passedExam] });
    await openStudyTab();

    await pressButton('Hide this suggestion');
    await relaunchApp();
    await openStudyTab();

    expect(screen.queryByText(promptTitle)).toBeNull();
  });

  it.each([
    ['during the exam', { now: '2027-03-08T09:20' }],
    ['after 21 days', { now: '2027-03-30T09:00' }],
    ['without Plus', { account: EXPIRED_TRIAL }],
    [
      'once its subject has a later grade',
      { records: [subject, passedExam, buildTestRecord('grade', { date: '2027-03-09' })] },
    ],
    [
      'once graded',
      { records: [passedExam, buildTestRecord('grade', { deadlineId: passedExam.id })] },
    ],
  ])('is absent %s', async (_description, options) => {
    await renderApp({ records: [subject, passedExam], ...options });

    await openStudyTab();

    expect(screen.queryByText(promptTitle)).toBeNull();
  });
});
