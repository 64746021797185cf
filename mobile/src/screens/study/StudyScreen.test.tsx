import { screen } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import { enterText, pressButton, renderApp } from '../../../test/renderApp';

const route = ['Tabs', { screen: 'Study' }];
const records = [
  buildTestRecord('subject'),
  buildTestRecord('deadline'),
  buildTestRecord('class'),
  buildTestRecord('grade'),
];

async function startDeletingBiology() {
  await pressButton(/^Biology,/);
  await pressButton('Edit subject');
  await pressButton('Delete');
}

it('lists a subject with its deadlines and countdown', async () => {
  await renderApp({ route, records });

  expect(
    await screen.findByRole('button', { name: 'Biology, 1 deadline, 3 days left' }),
  ).toBeOnTheScreen();
});

it('reaches deadlines without a subject through "No subject"', async () => {
  await renderApp({ route, records: [buildTestRecord('deadline')] });

  await pressButton(/^No subject,/);

  expect(await screen.findByRole('button', { name: /^Genetics,/ })).toBeOnTheScreen();
});

it.each([
  ['an unused color', { color: 'blue' }],
  ['an icon that fits the name', { icon: 'flask' }],
])('preselects %s for a new subject', async (_, expectedFields) => {
  const { readRecords } = await renderApp({ route: ['SubjectEditor', {}], records });

  await enterText('Name', 'Chemistry');
  await pressButton('Save');

  expect(await readRecords('subject')).toContainEqual(
    expect.objectContaining({ name: 'Chemistry', ...expectedFields }),
  );
});

it('rejects a second subject of the same name', async () => {
  await renderApp({ route: ['SubjectEditor', {}], records });

  await enterText('Name', ' biology');
  await pressButton('Save');

  expect(screen.getByText('You already have a subject with this name.')).toBeOnTheScreen();
});

describe('deleting a subject', () => {
  it('counts the dependent records', async () => {
    await renderApp({ route, records });

    await startDeletingBiology();

    expect(screen.getByText('These go with it: 1 class, 1 deadline, 1 grade.')).toBeOnTheScreen();
  });

  it('returns to the hub', async () => {
    await renderApp({ route, records });
    await startDeletingBiology();

    await pressButton('Delete subject');

    expect(await screen.findByRole('button', { name: 'New subject' })).toBeOnTheScreen();
  });

  it('is undone together with its deadlines', async () => {
    await renderApp({ route, records });
    await startDeletingBiology();
    await pressButton('Delete subject');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^Biology, 1 deadline/ })).toBeOnTheScreen();
  });
});
