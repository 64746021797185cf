import { screen } from '@testing-library/react-native';
import { buildTestRecord } from '../../../../dev/fixtures/testRecords';
import { buildErrorResponse, serveRoutes } from '../../../test/fakeApi';
import {
  enterText,
  EXPIRED_TRIAL,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { buildSyncResponse } from '../../../test/buildSyncResponse';
import { houses } from '../../database/tables/house.tables';
import { syncState } from '../../database/tables/sync.tables';

const HOUSE_CURSORS = { account: 1, house: 1 };
const HOUSE = {
  id: 'house',
  name: 'Elm Street',
  joinCode: 'K7M4QX',
  ownerId: 'account',
  currency: 'EUR',
  members: [
    { id: 'account', displayName: 'Mia' },
    { id: 'housemate', displayName: 'Jo' },
    { id: 'unnamed', displayName: '' },
  ].map((member) => ({ ...member, avatarUrl: null, joinedAt: '2027-03-01T12:00:00.000Z' })),
};
const EXPENSE = buildTestRecord('expense', { splitIds: ['account', 'housemate'] });
const ROTATING_CHORE = buildTestRecord('chore', {
  assigneeId: 'account',
  repeatIntervalDays: 7,
  rotatesAssignee: true,
});

async function renderHouse({ tab = 'Costs', house = HOUSE, ...options } = {}) {
  const app = await renderApp({
    ...options,
    route: ['House'],
    prepare: async ({ database }) => {
      await database.orm.insert(houses).values(house);
      await database.orm.update(syncState).set({ cursors: HOUSE_CURSORS });
    },
  });
  await pressControl('radio', tab);
  return app;
}

async function leaveHouse(services: Parameters<typeof serveRoutes>[0]) {
  let cursors = HOUSE_CURSORS;
  const requests = serveRoutes(services, {
    'POST /sync': () => buildSyncResponse({ cursors }),
    'POST /houses/house/leave': () => {
      cursors = { account: 1 };
      return new Response(null, { status: 204 });
    },
  });
  await pressButton('House settings');
  await pressButton('Leave house');
  await pressButton('Leave');
  return requests;
}

describe('joining', () => {
  it.each([
    ['a wrong code', () => buildErrorResponse(400, 'invalid_code'), /No house has that code/],
    ['a full house', () => buildErrorResponse(409, 'house_full'), /full, with 8 people/],
    ['the rate limit', () => buildErrorResponse(429, 'rate_limited'), /a lot of tries/],
    ['no connection', undefined, /can’t reach Dogear/],
  ])('explains %s', async (_, handleJoin, expectedMessage) => {
    const { services } = await renderApp({ route: ['JoinHouse'] });
    serveRoutes(services, { 'POST /houses/join': handleJoin });
    await enterText('House code', 'k7m 4qx');

    await pressButton('Join');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('shopping', () => {
  it('keeps a draft item across a switch of tabs', async () => {
    await renderHouse({ tab: 'Shopping' });
    await enterText('New item', 'Oat mi');

    await pressControl('radio', 'Chores');
    await pressControl('radio', 'Shopping');

    expect(screen.getByLabelText('New item')).toHaveDisplayValue('Oat mi');
  });

  it('asks before a draft item is discarded from another tab', async () => {
    await renderHouse({ tab: 'Shopping' });
    await enterText('New item', 'Oat mi');
    await pressControl('radio', 'Chores');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('members', () => {
  it('shares an invitation that ends with the code', async () => {
    const { services } = await renderHouse();

    await pressButton(/^Share code,/);

    expect(services.files.sharedTexts).toEqual([expect.stringMatching(/: K7M4QX$/)]);
  });

  it('shows a regenerated code', async () => {
    const { services } = await renderHouse();
    await pressButton('House settings');
    await pressButton('New code');
    let house = HOUSE;
    serveRoutes(services, {
      'POST /sync': () => buildSyncResponse({ cursors: HOUSE_CURSORS, house }),
      'POST /houses/house/join-code': () => {
        house = { ...HOUSE, joinCode: 'P3RT9W' };
        return Response.json(house);
      },
    });

    await pressButton('Make a new code');

    expect(await screen.findByText('P3RT9W')).toBeOnTheScreen();
  });

  it.each([
    ['account', 2],
    ['housemate', 0],
  ])('with the owner %s, offers to remove %i members', async (ownerId, expectedCount) => {
    await renderHouse({ house: { ...HOUSE, ownerId } });

    await pressButton('House settings');

    await screen.findByText('Housemate 3');
    expect(screen.queryAllByRole('button', { name: /^Remove/ })).toHaveLength(expectedCount);
  });

  it('states an unsettled balance before leaving', async () => {
    await renderHouse({ records: [EXPENSE] });
    await pressButton('House settings');

    await pressButton('Leave house');

    expect(screen.getByText(/^You still have €5.00 to even out/)).toBeOnTheScreen();
  });

  it('names the house in the removal notice', async () => {
    const { services, relaunchApp } = await renderHouse();
    serveRoutes(services, { 'POST /sync': () => buildSyncResponse({ cursors: { account: 1 } }) });

    await relaunchApp();
    await pressControl('tab', 'More');
    await pressButton('House, Chores and costs');

    expect(await screen.findByText(/no longer in Elm Street/)).toBeOnTheScreen();
  });

  it('sends the UTC offset of the device when leaving', async () => {
    const { services } = await renderHouse();

    const requests = await leaveHouse(services);

    await screen.findByText('Good morning, Mia');
    expect(requests).toContainEqual({
      route: 'POST /houses/house/leave',
      query: { utcOffsetMinutes: '60' },
    });
  });

  it('sends the UTC offset of the device when removing a member', async () => {
    const { services } = await renderHouse();
    const route = 'DELETE /houses/house/members/housemate';
    const requests = serveRoutes(services, { [route]: () => new Response(null, { status: 204 }) });
    await pressButton('House settings');
    await pressButton('Remove Jo');

    await pressButton('Remove from the house');

    expect(requests).toEqual([{ route, query: { utcOffsetMinutes: '60' } }]);
  });

  it('shows no removal notice after leaving', async () => {
    const { services } = await renderHouse();
    await leaveHouse(services);

    await pressControl('tab', 'More');
    await pressButton('House, Chores and costs');

    expect(await screen.findByRole('button', { name: 'Create a house' })).toBeOnTheScreen();
    expect(screen.queryByText(/no longer in/)).not.toBeOnTheScreen();
  });
});

describe('without Plus', () => {
  it('keeps the split of an expense readable', async () => {
    await renderHouse({ records: [EXPENSE], account: EXPIRED_TRIAL });

    await pressButton(/split 2 ways/);

    expect(await screen.findByRole('checkbox', { name: 'Split between, Jo' })).toBeChecked();
  });

  it('does not delete an expense', async () => {
    const { readRecords } = await renderHouse({ records: [EXPENSE], account: EXPIRED_TRIAL });
    await pressButton(/split 2 ways/);

    await pressButton('Delete');

    expect(await readRecords('expense')).toHaveLength(1);
  });

  it('does not store a repayment', async () => {
    const { readRecords } = await renderHouse({ records: [EXPENSE], account: EXPIRED_TRIAL });

    await pressButton(/^Mark paid,/);

    expect(await readRecords('repayment')).toEqual([]);
  });

  it('deletes the local records of a house that the member leaves', async () => {
    const { services, readRecords } = await renderHouse({
      records: [EXPENSE],
      account: EXPIRED_TRIAL,
    });

    await leaveHouse(services);

    await screen.findByText('Good morning, Mia');
    expect(await readRecords('expense')).toEqual([]);
  });
});

describe('chores', () => {
  it('saves a weekly chore for a housemate', async () => {
    await renderHouse({ tab: 'Chores' });
    await pressButton('Add a chore');
    await enterText('What needs doing?', 'Bins');
    await pressControl('radio', 'Whose turn, Jo');
    await pressControl('radio', 'Weekly');

    await pressButton('Save');

    expect(await screen.findByText('Jo · Today · Weekly')).toBeOnTheScreen();
  });

  it('saves a chore with a custom interval', async () => {
    await renderHouse({ tab: 'Chores' });
    await pressButton('Add a chore');
    await enterText('What needs doing?', 'Water the plants');
    await pressControl('radio', 'Other');
    await pressButton('Increase: How often');

    await pressButton('Save');

    expect(await screen.findByText('You · Today · Every 4 days')).toBeOnTheScreen();
  });

  it('assigns the next chore of a rotation to the next member', async () => {
    await renderHouse({ tab: 'Chores', records: [ROTATING_CHORE] });

    await pressControl('checkbox', 'Done: Recycling');

    expect(await screen.findByText(/^Jo · Wed,? 17 Mar · Weekly$/)).toBeOnTheScreen();
  });

  it('deletes the next chore when a repeating chore is reopened', async () => {
    const records = [
      buildTestRecord('chore', { ...ROTATING_CHORE.fields, done: true }),
      buildTestRecord('chore', { id: 'chore.1', title: 'Recycling and glass' }),
    ];
    const { readRecords } = await renderHouse({ tab: 'Chores', records });

    await pressControl('checkbox', 'Done: Recycling');

    expect(await readRecords('chore')).toMatchObject([{ id: 'chore', done: false }]);
  });

  it('shows the account’s next chore on the tile', async () => {
    await renderHouse({ records: [ROTATING_CHORE] });
    await pressButton('Back');

    await pressControl('tab', 'More');

    expect(await screen.findByText('Your turn: Recycling')).toBeOnTheScreen();
  });
});

describe('costs', () => {
  async function enterExpense(excludedNames: string[]) {
    await pressButton('Add a cost');
    await enterText('Amount (EUR)', '10,01');
    await enterText('What was it for?', 'Pizza');
    for (const name of excludedNames) await pressControl('checkbox', `Split between, ${name}`);
  }

  it('splits a new expense between the selected members', async () => {
    await renderHouse();
    await enterExpense(['Jo']);

    await pressButton('Save');

    expect(await screen.findByText('You get back €5.00')).toBeOnTheScreen();
  });

  it('does not save an expense with an empty split', async () => {
    const { readRecords } = await renderHouse();
    await enterExpense(['You', 'Jo', 'Housemate 3']);

    await pressButton('Save');

    expect(screen.getByText('Choose at least one person.')).toBeOnTheScreen();
    expect(await readRecords('expense')).toEqual([]);
  });

  it('restores a deleted expense with Undo', async () => {
    await renderHouse({ records: [EXPENSE] });
    await pressButton(/^Big shop,/);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await screen.findByText('You get back €5.00')).toBeOnTheScreen();
  });

  it('settles the balance with Mark paid', async () => {
    await renderHouse({ records: [EXPENSE] });

    await pressButton('Mark paid, Jo to you, €5.00');

    expect(await screen.findByText('You’re all even')).toBeOnTheScreen();
  });

  it('records a partial repayment', async () => {
    await renderHouse({ records: [EXPENSE] });
    await pressButton('Jo to you, €5.00');
    await enterText('Amount (EUR)', '2');

    await pressButton('Save');

    expect(await screen.findByText('You get back €3.00')).toBeOnTheScreen();
  });

  it('lists the expense of a member who left under Former housemate', async () => {
    await renderHouse({ records: [buildTestRecord('expense', { payerId: 'former' })] });

    expect(await screen.findByText(/Former housemate paid/)).toBeOnTheScreen();
  });
});
