import { describe, expect } from 'vitest';
import { HOUR_MS } from '../src/domain/durations.js';
import { CHORE, createTimestamp } from './support/fixtures.js';
import { setUpHouse, type TestHouse } from './support/testHouse.js';
import { it, type TestServer } from './support/testServer.js';

const HONOLULU_OFFSET_MINUTES = -600;
const AUCKLAND_OFFSET_MINUTES = 780;

/** Stamps the chore ahead of the server's clock, which the unassignment must still overwrite. */
async function setUpChore(server: TestServer, fields: object) {
  const house = await setUpHouse(server, 2);
  const change = house.createChange('chore', {
    ...CHORE,
    ...fields,
    assigneeId: house.member.account.id,
  });
  const { cursors } = await house.owner.postSync([
    { ...change, timestamp: createTimestamp(30_000) },
  ]);
  const pullChangedRecords = async () => (await house.owner.postSync([], cursors)).records;
  return { house, pullChangedRecords };
}

function leaveHouse({ houseId, member }: TestHouse) {
  return member.http.post(`/houses/${houseId}/leave`);
}

function removeMember({ houseId, owner, member }: TestHouse) {
  return owner.http.delete(`/houses/${houseId}/members/${member.account.id}`);
}

function deleteAccount({ member }: TestHouse) {
  return member.http.delete('/account');
}

describe.for([
  ['leaving', leaveHouse],
  ['removal', removeMember],
  ['account deletion', deleteAccount],
] as const)('%s', ([, endMembership]) => {
  it('unassigns a chore due on the UTC date when no offset is sent', async ({ server }) => {
    const { house, pullChangedRecords } = await setUpChore(server, { dueOn: '2027-03-10' });

    await endMembership(house).expect(204);

    expect(await pullChangedRecords()).toMatchObject([{ fields: { assigneeId: null } }]);
  });

  it('unassigns a chore due today in Honolulu and yesterday in UTC', async ({ server }) => {
    const { house, pullChangedRecords } = await setUpChore(server, { dueOn: '2027-03-09' });

    await endMembership(house).query({ utcOffsetMinutes: HONOLULU_OFFSET_MINUTES }).expect(204);

    expect(await pullChangedRecords()).toMatchObject([{ fields: { assigneeId: null } }]);
  });
});

it('keeps the assignee of a chore due yesterday in Auckland and today in UTC', async ({
  server,
}) => {
  const { house, pullChangedRecords } = await setUpChore(server, { dueOn: '2027-03-10' });
  server.advanceClock(2 * HOUR_MS);

  await leaveHouse(house).query({ utcOffsetMinutes: AUCKLAND_OFFSET_MINUTES }).expect(204);

  expect(await pullChangedRecords()).toEqual([]);
});

it.for([{ dueOn: '2027-03-09' }, { done: true }])(
  'keeps the assignee of a chore with %j',
  async (fields, { server }) => {
    const { house, pullChangedRecords } = await setUpChore(server, fields);

    await leaveHouse(house).expect(204);

    expect(await pullChangedRecords()).toEqual([]);
  },
);

it.for([-721, 841, 1.5, 'Europe/Berlin'])(
  'rejects utcOffsetMinutes=%s',
  async (utcOffsetMinutes, { server }) => {
    const house = await setUpHouse(server, 2);

    const response = await leaveHouse(house).query({ utcOffsetMinutes }).expect(400);

    expect(response.body.error.details).toMatchObject([{ path: 'utcOffsetMinutes' }]);
  },
);
