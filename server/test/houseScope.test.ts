import { describe, expect } from 'vitest';
import { lockHouse, removeHouseMember } from '../src/services/houseMembership.service.js';
import { CHORE, DEADLINE, SHOPPING_ITEM, START_TIME } from './support/fixtures.js';
import { postJoin, setUpHouse } from './support/testHouse.js';
import { uploadAvatar } from './support/testImage.js';
import { it } from './support/testServer.js';

describe('sync', () => {
  it('shares house records and no personal record', async ({ server }) => {
    const { owner, member, createChange } = await setUpHouse(server);
    await owner.postSync([
      createChange('shoppingItem', SHOPPING_ITEM),
      owner.createChange('deadline', DEADLINE),
    ]);

    const { records } = await member.postSync();

    expect(records).toMatchObject([{ entityType: 'shoppingItem', fields: SHOPPING_ITEM }]);
  });

  it('lists the members in joining order, without emails', async ({ server }) => {
    const { clients, member } = await setUpHouse(server);

    const { house } = await member.postSync();

    expect(house.members).toEqual(
      clients.map(({ account }, index) => ({
        id: account.id,
        displayName: '',
        avatarUrl: null,
        joinedAt: `2027-03-10T09:00:00.00${index}Z`,
      })),
    );
  });

  it.for([
    { update: { displayName: 'Maya' }, expectedName: 'Maya' },
    { update: { theme: 'mist' }, expectedName: undefined },
  ])(
    'resends the house only if $update changes it',
    async ({ update, expectedName }, { server }) => {
      const { owner, member } = await setUpHouse(server);
      const { cursors } = await member.postSync();
      await owner.http.patch('/account').send(update).expect(200);

      const { house } = await member.postSync([], cursors);

      expect(house?.members[0].displayName).toBe(expectedName);
    },
  );

  it.for([
    ['a personal entity', 'deadline', { ...DEADLINE, houseId: undefined }, 'invalid_change'],
    ['another houseId', 'chore', { ...CHORE, houseId: 'house-2' }, 'invalid_change'],
    ['a null houseId', 'shoppingItem', { ...SHOPPING_ITEM, houseId: null }, 'invalid_change'],
    ['no houseId', 'shoppingItem', { ...SHOPPING_ITEM, houseId: undefined }, 'missing_fields'],
  ] as const)('rejects a first write with %s', async ([, entityType, fields, code], { server }) => {
    const { member, createChange } = await setUpHouse(server);

    const response = await member.postSync([createChange(entityType, fields)]);

    expect(response).toMatchObject({ records: [], rejectedChanges: [{ code }] });
  });

  it('rejects a push whose member is removed while it waits for the lock', async ({ server }) => {
    const { houseId, member, createChange } = await setUpHouse(server);
    const accountId = member.account.id;

    const { pendingResponse } = await server.repositories.runInTransaction(async (transaction) => {
      const lockedHouse = await lockHouse(transaction, { houseId, accountId });
      const pendingResponse = member.postSync([createChange('chore', CHORE)]);
      await server.waitForBlockedStatement();
      await removeHouseMember(transaction, lockedHouse, {
        accountId,
        now: START_TIME,
        utcOffsetMinutes: 0,
      });
      return { pendingResponse };
    });

    expect((await pendingResponse).rejectedChanges).toMatchObject([{ code: 'forbidden_scope' }]);
  });

  it('continues into the house scope after a full page of the account scope', async ({
    server,
  }) => {
    const { owner, createChange } = await setUpHouse(server);
    await owner.postSync([createChange('chore', CHORE)]);
    for (const length of [500, 500]) {
      await owner.postSync(Array.from({ length }, () => owner.createChange('deadline', DEADLINE)));
    }

    const { cursors, hasMore } = await owner.postSync();
    const secondPage = await owner.postSync([], cursors);

    expect(hasMore).toBe(true);
    expect(secondPage).toMatchObject({ records: [{ entityType: 'chore' }], hasMore: false });
  });
});

describe('account deletion', () => {
  it('leaves no row of the account except its id in house content', async ({ server }) => {
    const { member, createChange } = await setUpHouse(server);
    const { id, email } = member.account;
    const expense = { title: 'Internet', payerId: id, amountCents: 3290, splitIds: [id] };
    await uploadAvatar(member);
    await member.postSync([
      member.createChange('deadline', DEADLINE),
      createChange('expense', { ...expense, date: '2027-03-01' }),
    ]);

    await member.http.delete('/account').expect(204);

    expect(await server.findRowsContaining(id)).toEqual([expect.stringContaining('Internet')]);
    expect(await server.findRowsContaining(email)).toEqual([]);
  });

  it('passes ownership to the longest-standing member', async ({ server }) => {
    const { owner, member } = await setUpHouse(server);
    const { cursors } = await member.postSync();

    await owner.http.delete('/account').expect(204);

    const { house } = await member.postSync([], cursors);
    expect(house.ownerId).toBe(member.account.id);
    expect(house.members).toHaveLength(2);
  });

  it('deletes the house when all members delete their accounts concurrently', async ({
    server,
  }) => {
    const { houseId, clients } = await setUpHouse(server);

    await Promise.all(clients.map(({ http }) => http.delete('/account').expect(204)));

    expect(await server.repositories.scopes.lockByIds([houseId])).toEqual([]);
  });

  it('does not deadlock with concurrent requests of every member', async ({ server }) => {
    const { houseId, joinCode, clients, createChange } = await setUpHouse(server, 8);

    const responses = await Promise.all(
      clients.flatMap((client) => [
        client.http.post('/sync').send({
          cursors: {},
          changes: [createChange('chore', CHORE), client.createChange('deadline', DEADLINE)],
        }),
        client.http.patch('/account').send({ displayName: 'Maya' }),
        client.http.delete('/account'),
        client.http.post(`/houses/${houseId}/leave`),
        postJoin(client, joinCode),
      ]),
    );

    expect(responses.map(({ status }) => status).filter((status) => status >= 500)).toEqual([]);
  });
});
