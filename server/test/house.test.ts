import { describe, expect } from 'vitest';
import { HOUSE_SETTINGS, postJoin, setUpHouse } from './support/testHouse.js';
import { it } from './support/testServer.js';

describe('POST /houses', () => {
  it('makes the caller its owner and only member', async ({ server }) => {
    const { http, account } = await server.signIn();

    const response = await http.post('/houses').send(HOUSE_SETTINGS).expect(200);

    expect(response.body).toMatchObject({
      ...HOUSE_SETTINGS,
      ownerId: account.id,
      members: [{ id: account.id }],
    });
  });

  it('creates one house for two concurrent requests', async ({ server }) => {
    const { http } = await server.signIn();
    const postHouse = () => http.post('/houses').send(HOUSE_SETTINGS);

    const responses = await Promise.all([postHouse(), postHouse()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.for([{ name: ' ' }, { name: 'x'.repeat(61) }, { currency: 'euro' }, { joinCode: 'K7M4QX' }])(
    'rejects %j',
    async (fields, { server }) => {
      const { http } = await server.signIn();

      await http
        .post('/houses')
        .send({ ...HOUSE_SETTINGS, ...fields })
        .expect(400);
    },
  );
});

describe('PATCH /houses/{houseId}', () => {
  it.for([{}, { name: 'Oak Lane' }, { currency: 'GBP' }])(
    'sends %j to a housemate with the next poll',
    async (update, { server }) => {
      const { houseId, owner, member } = await setUpHouse(server);
      const { cursors, house } = await owner.postSync();

      await member.http.patch(`/houses/${houseId}`).send(update).expect(200);

      expect((await owner.postSync([], cursors)).house).toEqual({ ...house, ...update });
    },
  );

  it('rejects ownerId', async ({ server }) => {
    const { houseId, member } = await setUpHouse(server);

    await member.http.patch(`/houses/${houseId}`).send({ ownerId: member.account.id }).expect(400);
  });

  it('replaces NUL in name', async ({ server }) => {
    const { houseId, member } = await setUpHouse(server);

    const response = await member.http.patch(`/houses/${houseId}`).send({ name: 'A\0' });

    expect(response.body.name).toBe('A\uFFFD');
  });
});

describe('POST /houses/{houseId}/join-code', () => {
  it('replaces the previous code', async ({ server }) => {
    const { houseId, joinCode, member } = await setUpHouse(server);
    const client = await server.signIn();

    const response = await member.http.post(`/houses/${houseId}/join-code`).expect(200);

    await postJoin(client, joinCode).expect(400);
    await postJoin(client, response.body.joinCode).expect(200);
  });
});

describe('POST /houses/{houseId}/leave', () => {
  it('passes ownership to the longest-standing member', async ({ server }) => {
    const { houseId, owner, member } = await setUpHouse(server);
    const { cursors } = await member.postSync();

    await owner.http.post(`/houses/${houseId}/leave`).expect(204);

    expect((await member.postSync([], cursors)).house.ownerId).toBe(member.account.id);
  });

  it('deletes the house with its last member', async ({ server }) => {
    const { houseId, owner } = await setUpHouse(server, 1);

    await owner.http.post(`/houses/${houseId}/leave`).expect(204);

    expect(await server.repositories.scopes.lockByIds([houseId])).toEqual([]);
  });
});

describe('DELETE /houses/{houseId}/members/{memberId}', () => {
  it('removes the member', async ({ server }) => {
    const { houseId, owner, member } = await setUpHouse(server, 2);
    const { cursors } = await owner.postSync();

    await owner.http.delete(`/houses/${houseId}/members/${member.account.id}`).expect(204);

    const { house } = await owner.postSync([], cursors);
    expect(house.members).toMatchObject([{ id: owner.account.id }]);
  });

  it('invalidates the code that the removed member knows', async ({ server }) => {
    const { houseId, joinCode, owner, member } = await setUpHouse(server);

    await owner.http.delete(`/houses/${houseId}/members/${member.account.id}`).expect(204);

    await postJoin(member, joinCode).expect(400);
  });

  it('returns 403 to a member who is not the owner', async ({ server }) => {
    const { houseId, owner, member } = await setUpHouse(server);

    await member.http.delete(`/houses/${houseId}/members/${owner.account.id}`).expect(403);
  });

  it('returns 404 for a member of another house', async ({ server }) => {
    const { houseId, owner } = await setUpHouse(server);
    const { member } = await setUpHouse(server);

    await owner.http.delete(`/houses/${houseId}/members/${member.account.id}`).expect(404);
  });
});
