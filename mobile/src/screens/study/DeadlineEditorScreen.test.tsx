import { fireEvent, screen } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import {
  enterText,
  performAction,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { commitChanges } from '../../database/commitChanges';
import { updateRecord } from '../../domain/records/changes';

const subject = buildTestRecord('subject');
const exam = buildTestRecord('deadline');

describe('a new deadline', () => {
  it('defaults to homework for the class in progress, due at its next class', async () => {
    const { readRecords } = await renderApp({
      records: [
        buildTestRecord('semester'),
        subject,
        buildTestRecord('class', { weekdays: [1, 3] }),
      ],
    });

    await pressButton('New deadline');
    await enterText('Title', 'Worksheet');
    await pressButton('Save');

    expect(await readRecords('deadline')).toMatchObject([
      { title: 'Worksheet', kind: 'assignment', subjectId: subject.id, dueAt: '2027-03-15T10:00' },
    ]);
  });

  it.each([
    ['Assignment', 10],
    ['Exam', 20],
  ])('of type %s starts with weight %i', async (kindLabel, expectedWeight) => {
    const { readRecords } = await renderApp({ route: ['DeadlineEditor', {}] });

    await pressControl('radio', kindLabel);
    await enterText('Title', 'Cells');
    await pressButton('Save');

    expect(await readRecords('deadline')).toMatchObject([{ weight: expectedWeight }]);
  });

  it('selects a subject that is created inside the editor', async () => {
    await renderApp({ route: ['DeadlineEditor', {}] });

    await pressButton('New subject');
    await enterText('Name', 'Chemistry');
    await pressButton('Save');

    expect(await screen.findByRole('radio', { name: 'Chemistry' })).toBeChecked();
  });

  it('requires a title', async () => {
    await renderApp({ route: ['DeadlineEditor', {}] });

    await pressButton('Save');

    expect(screen.getByText('Add a short title.')).toBeOnTheScreen();
  });

  it('is saved once on a double tap', async () => {
    const { readRecords } = await renderApp({ route: ['DeadlineEditor', {}] });
    await enterText('Title', 'Essay');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await performAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readRecords('deadline')).toHaveLength(1);
  });

  it('keeps the draft on screen when the write is rejected', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { services } = await renderApp({ route: ['DeadlineEditor', {}] });
    await enterText('Title', 'Essay');
    services.sqlite.setReadOnly(true);

    await pressButton('Save');

    expect(screen.getByText(/That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
  });

  it('asks before typed text is discarded', async () => {
    await renderApp({ route: ['DeadlineEditor', {}] });
    await enterText('Title', 'Essay');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
  });
});

describe('an existing deadline', () => {
  const route = ['DeadlineEditor', { deadlineId: exam.id }];

  it('keeps a field that changed elsewhere while the editor was open', async () => {
    const { database, readRecords } = await renderApp({ route, records: [exam] });
    await enterText('Title', 'Inheritance');
    await commitChanges(
      database,
      [updateRecord('deadline', exam.id, { note: 'Hall B' })],
      new Date(),
    );

    await pressButton('Save');

    expect(await readRecords('deadline')).toMatchObject([{ title: 'Inheritance', note: 'Hall B' }]);
  });

  it('is deleted with its study blocks', async () => {
    const { readRecords } = await renderApp({
      route,
      records: [exam, buildTestRecord('studyBlock')],
    });

    await pressButton('Delete');

    expect([...(await readRecords('deadline')), ...(await readRecords('studyBlock'))]).toEqual([]);
  });
});
