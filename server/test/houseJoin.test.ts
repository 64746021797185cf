import { describe, expect } from 'vitest';
import { HOUR_MS } from '../src/domain/durations.js';
import { generateJoinCode } from '../src/domain/joinCode.js';
import { SHOPPING_ITEM } from './support/fixtures.js';
import { postJoin, setUpHouse } from './support/testHouse.js';
import { it, type TestClient } from './support/testServer.js';

const UNKNOWN_CODE = '000000';

function listOutcomes(responses) {
  return responses.map(({ body }) => body.error?.code ?? 'joined').sort();
}

function postUnknownCodes(client: TestClient, length: number) {
  return Promise.all(Array.from({ length }, () => postJoin(client, UNKNOWN_CODE)));
}

it('generates codes without look-alike characters', () => {
  const codes = Array.from({ length: 1000 }, generateJoinCode);

  expect(codes.join('')).not.toMatch(/[01BGILOSVZ]/);
});

describe('POST /houses/join', () => {
  it('accepts the code in lower case, with spaces', async ({ server }) => {
    const { houseId, joinCode } = await setUpHouse(server);
    const typedCode = ` ${joinCode.slice(0, 3)} ${joinCode.slice(3)} `.toLowerCase();

    const response = await postJoin(await server.signIn(), typedCode).expect(200);

    expect(response.body.id).toBe(houseId);
  });

  it('gives a new member the earlier content', async ({ server }) => {
    const { joinCode, owner, createChange } = await setUpHouse(server);
    await owner.postSync([createChange('shoppingItem', SHOPPING_ITEM)]);
    const client = await server.signIn();

    await postJoin(client, joinCode).expect(200);

    expect((await client.postSync()).records).toMatchObject([{ fields: SHOPPING_ITEM }]);
  });

  it('sends the new member to a housemate with the next poll', async ({ server }) => {
    const { joinCode, owner } = await setUpHouse(server, 1);
    const { cursors } = await owner.postSync();

    await postJoin(await server.signIn(), joinCode).expect(200);

    expect((await owner.postSync([], cursors)).house.members).toHaveLength(2);
  });

  it('returns no email address', async ({ server }) => {
    const { joinCode } = await setUpHouse(server);

    const response = await postJoin(await server.signIn(), joinCode).expect(200);

    expect(response.text).not.toContain('@');
  });

  it.for([UNKNOWN_CODE, '', 'K7M\0QX'])('returns invalid_code for %j', async (code, { server }) => {
    const response = await postJoin(await server.signIn(), code).expect(400);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('admits one of several concurrent requests to be the eighth member', async ({ server }) => {
    const { joinCode, owner } = await setUpHouse(server, 7);
    const clients = await Promise.all(Array.from({ length: 3 }, () => server.signIn()));

    const responses = await Promise.all(clients.map((client) => postJoin(client, joinCode)));

    expect(listOutcomes(responses)).toEqual(['house_full', 'house_full', 'joined']);
    expect((await owner.postSync()).house.members).toHaveLength(8);
  });

  it('admits an account to one of two houses that it joins concurrently', async ({ server }) => {
    const houses = [await setUpHouse(server, 1), await setUpHouse(server, 1)];
    const client = await server.signIn();

    const responses = await Promise.all(houses.map(({ joinCode }) => postJoin(client, joinCode)));

    expect(listOutcomes(responses)).toEqual(['already_in_house', 'joined']);
  });

  it('is idempotent for a member of a full house', async ({ server }) => {
    const { joinCode, member } = await setUpHouse(server, 8);

    const response = await postJoin(member, joinCode).expect(200);

    expect(response.body.members).toHaveLength(8);
  });
});

describe('join rate limit', () => {
  it('allows 10 of 12 concurrent attempts', async ({ server }) => {
    const responses = await postUnknownCodes(await server.signIn(), 12);

    expect(listOutcomes(responses)).toEqual([
      ...Array(10).fill('invalid_code'),
      ...Array(2).fill('rate_limited'),
    ]);
  });

  it('rejects a valid code from another session and process', async ({ server, startServer }) => {
    const { joinCode } = await setUpHouse(server, 1);
    const client = await server.signIn();
    await postUnknownCodes(client, 10);

    const secondClient = await (await startServer()).signIn(client.account.email);

    await postJoin(secondClient, joinCode).expect(429);
  });

  it('does not limit another account on the same IP address', async ({ server }) => {
    const { joinCode } = await setUpHouse(server, 1);

    await postUnknownCodes(await server.signIn(), 10);

    await postJoin(await server.signIn(), joinCode).expect(200);
  });

  it('resets after an hour', async ({ server }) => {
    const { joinCode } = await setUpHouse(server, 1);
    const client = await server.signIn();
    await postUnknownCodes(client, 10);

    server.advanceClock(HOUR_MS);

    await postJoin(client, joinCode).expect(200);
  });
});
