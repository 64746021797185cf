import { randomBytes, randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { createMemoryRepositories } from '../../dev/server/memory/index.js';
import { findOrCreateAccount } from '../src/services/account.service.js';
import { createTestEmail, createTimestamp, START_TIME } from './support/fixtures.js';
import { it as serverTest } from './support/testServer.js';

const LATER_TIME = new Date('2027-03-11T09:00:00.000Z');
const FIELDS = { title: 'Żubr' };
const FIELDS_BYTE_COUNT = 17;

function createAccount(repositories) {
  return findOrCreateAccount(repositories, { email: createTestEmail(), locale: 'en' }, START_TIME);
}

async function createSession(repositories, accountId: string) {
  const id = randomUUID();
  await repositories.sessions.create({ id, accountId, expiresAt: START_TIME });
  return id;
}

/** The first account owns the house, and the others join in order. */
async function createHouse({ houses, scopes }, accountIds: string[]) {
  const id = randomUUID();
  const joinCode = randomBytes(3).toString('hex').toUpperCase();
  await houses.create(id, {
    name: 'Elm Street',
    joinCode,
    ownerId: accountIds[0],
    currency: 'EUR',
  });
  for (const [index, accountId] of accountIds.entries()) {
    await houses.addMember(id, accountId, new Date(START_TIME.getTime() + index));
    await scopes.incrementRevision(id);
  }
  return id;
}

async function createMediaFile(repositories, accountId: string) {
  const file = { id: randomUUID(), accountId, content: Buffer.from([0, 127, 255]) };
  await repositories.media.create(file);
  return file;
}

function createRecord(scopeId: string, revision: number, overrides = {}) {
  return {
    scopeId,
    entityType: 'deadline',
    id: `record-${revision}`,
    revision,
    fields: FIELDS,
    maxTimestamp: createTimestamp(1),
    olderTimestamps: { title: createTimestamp(0) },
    ...overrides,
  };
}

function createLoginState(overrides = {}) {
  return {
    email: createTestEmail(),
    locale: 'en',
    codeHash: null,
    codeExpiresAt: START_TIME,
    codeAttemptCount: 0,
    hourEndsAt: START_TIME,
    hourlySendCount: 1,
    dayEndsAt: START_TIME,
    dailySendCount: 2,
    dailyFailureCount: 3,
    ...overrides,
  };
}

describe.each(['PostgreSQL', 'in-memory'])('%s repositories', (implementation) => {
  const it = serverTest.extend({
    repositories: ({ server }, use) =>
      use(implementation === 'PostgreSQL' ? server.repositories : createMemoryRepositories()),
    account: async ({ repositories }, use) => use(await createAccount(repositories)),
  });

  it('update only the given account fields', async ({ repositories, account }) => {
    await repositories.accounts.update(account.id, { theme: 'blush' });

    expect(await repositories.accounts.findByEmail(account.email)).toEqual({
      ...account,
      theme: 'blush',
    });
  });

  it('delete an account with its sessions and records', async ({ repositories, account }) => {
    const sessionId = await createSession(repositories, account.id);
    await repositories.records.saveAll([createRecord(account.id, 1)]);

    await repositories.accounts.delete(account.id);

    expect(await repositories.accounts.lockById(account.id)).toBeUndefined();
    expect(await repositories.sessions.findAccess(account.id, sessionId)).toBeUndefined();
    expect(await repositories.records.listByEntityType(account.id, 'deadline')).toEqual([]);
  });

  it('find the account and both scopes of a session', async ({ repositories, account }) => {
    const sessionId = await createSession(repositories, account.id);
    const houseId = await createHouse(repositories, [account.id]);

    const access = await repositories.sessions.findAccess(account.id, sessionId);

    expect(access).toEqual({
      account,
      hasSession: true,
      scopes: [
        { id: account.id, revision: 0 },
        { id: houseId, revision: 1 },
      ],
    });
  });

  it('do not match the session of another account', async ({ repositories, account }) => {
    const sessionId = await createSession(repositories, (await createAccount(repositories)).id);

    expect((await repositories.sessions.findAccess(account.id, sessionId)).hasSession).toBe(false);
  });

  it('delete a session', async ({ repositories, account }) => {
    const sessionId = await createSession(repositories, account.id);

    await repositories.sessions.delete(sessionId);

    expect((await repositories.sessions.findAccess(account.id, sessionId)).hasSession).toBe(false);
  });

  it.for([
    { expiresAt: START_TIME, hasSession: false },
    { expiresAt: LATER_TIME, hasSession: true },
  ])(
    'keep a session expiring $expiresAt: $hasSession',
    async ({ expiresAt, hasSession }, { repositories, account }) => {
      const sessionId = await createSession(repositories, account.id);
      await repositories.sessions.updateExpiry(sessionId, expiresAt);

      await repositories.sessions.deleteExpired(START_TIME);

      expect(await repositories.sessions.findAccess(account.id, sessionId)).toMatchObject({
        hasSession,
      });
    },
  );

  it('return the existing login state from lockOrCreate', async ({ repositories }) => {
    const state = await repositories.loginStates.lockOrCreate(createLoginState());
    await repositories.loginStates.update(state.email, { codeAttemptCount: 4 });

    expect(await repositories.loginStates.lockOrCreate(state)).toEqual({
      ...state,
      codeAttemptCount: 4,
    });
  });

  it('delete a login state', async ({ repositories }) => {
    const { email } = await repositories.loginStates.lockOrCreate(createLoginState());

    await repositories.loginStates.delete(email);

    expect(await repositories.loginStates.lockByEmail(email)).toBeUndefined();
  });

  it.for(['codeExpiresAt', 'hourEndsAt', 'dayEndsAt'])(
    'keep a login state until %s',
    async (name, { repositories }) => {
      const { loginStates } = repositories;
      const state = await loginStates.lockOrCreate(createLoginState({ [name]: LATER_TIME }));

      await loginStates.deleteExpired(START_TIME);

      expect(await loginStates.lockByEmail(state.email)).toEqual(state);
    },
  );

  it('delete an expired login state', async ({ repositories }) => {
    const { email } = await repositories.loginStates.lockOrCreate(createLoginState());

    await repositories.loginStates.deleteExpired(START_TIME);

    expect(await repositories.loginStates.lockByEmail(email)).toBeUndefined();
  });

  it('find an updated house with its members in joining order', async ({
    repositories,
    account,
  }) => {
    const member = await createAccount(repositories);
    const id = await createHouse(repositories, [account.id, member.id]);
    await repositories.houses.update(id, { name: 'Oak Lane' });

    const house = await repositories.houses.findByMemberId(member.id);

    expect(house).toMatchObject({
      id,
      name: 'Oak Lane',
      ownerId: account.id,
      members: [{ id: account.id }, { id: member.id }],
    });
  });

  it('find a house by its current join code only', async ({ repositories, account }) => {
    const { houses } = repositories;
    const id = await createHouse(repositories, [account.id]);
    const house = await houses.findByMemberId(account.id);

    await houses.update(id, { joinCode: 'K7M4QX' });

    expect(await houses.findByJoinCode('K7M4QX')).toEqual({ ...house, joinCode: 'K7M4QX' });
    expect(await houses.findByJoinCode(house.joinCode)).toBeUndefined();
  });

  it('replace the join counter of an account', async ({ repositories, account }) => {
    const counter = { accountId: account.id, hourEndsAt: LATER_TIME, attemptCount: 2 };
    await repositories.joinCounters.save({ ...counter, attemptCount: 1 });

    await repositories.joinCounters.save(counter);

    expect(await repositories.joinCounters.findByAccountId(account.id)).toEqual(counter);
  });

  it('store the bytes of a media file', async ({ repositories, account }) => {
    const file = await createMediaFile(repositories, account.id);

    expect(await repositories.media.findById(file.id)).toEqual(file);
  });

  it('delete the media of one account', async ({ repositories, account }) => {
    const file = await createMediaFile(repositories, account.id);
    const otherFile = await createMediaFile(repositories, (await createAccount(repositories)).id);

    await repositories.media.deleteByAccountId(account.id);

    expect(await repositories.media.findById(file.id)).toBeUndefined();
    expect(await repositories.media.findById(otherFile.id)).toEqual(otherFile);
  });

  it('delete an account with its media and join counter', async ({ repositories, account }) => {
    const { accounts, joinCounters, media } = repositories;
    const file = await createMediaFile(repositories, account.id);
    await joinCounters.save({ accountId: account.id, hourEndsAt: LATER_TIME, attemptCount: 1 });

    await accounts.delete(account.id);

    expect(await media.findById(file.id)).toBeUndefined();
    expect(await joinCounters.findByAccountId(account.id)).toBeUndefined();
  });

  it('remove one member', async ({ repositories, account }) => {
    const owner = await createAccount(repositories);
    const houseId = await createHouse(repositories, [owner.id, account.id]);

    await repositories.houses.removeMember(account.id);

    expect(await repositories.houses.hasMember(houseId, account.id)).toBe(false);
    expect(await repositories.houses.hasMember(houseId, owner.id)).toBe(true);
  });

  it('delete a house with its scope and memberships', async ({ repositories, account }) => {
    const houseId = await createHouse(repositories, [account.id]);

    await repositories.houses.delete(houseId);

    expect(await repositories.houses.findByMemberId(account.id)).toBeUndefined();
    expect(await repositories.scopes.lockByIds([houseId])).toEqual([]);
  });

  it.for(['createAll', 'saveAll'])(
    'raise a scope to its greatest revision in %s',
    async (method, { repositories, account }) => {
      await repositories.records[method]([
        createRecord(account.id, 1),
        createRecord(account.id, 2),
      ]);

      expect(await repositories.scopes.lockByIds([account.id])).toEqual([
        { id: account.id, revision: 2 },
      ]);
    },
  );

  it.for(['createAll', 'saveAll'])(
    'write nothing in %s if one expected revision is stale',
    async (method, { repositories, account }) => {
      const houseId = await createHouse(repositories, [account.id]);
      const expectedScopes = [account.id, houseId].map((id) => ({ id, revision: 0 }));
      const records = expectedScopes.map(({ id }) => createRecord(id, 1));

      const isWritten = await repositories.records[method](records, expectedScopes);

      expect(isWritten).toBe(false);
      expect(await repositories.records.findByKeys(records)).toEqual([]);
    },
  );

  it('key records by scope, entity type and id', async ({ repositories, account }) => {
    const houseId = await createHouse(repositories, [account.id]);
    const replacement = createRecord(account.id, 3, { id: 'record-1', fields: { title: 'Final' } });
    const otherRecords = [
      createRecord(houseId, 1),
      createRecord(account.id, 2, { id: 'record-1', entityType: 'mood' }),
    ];
    await repositories.records.saveAll([createRecord(account.id, 1), ...otherRecords]);

    await repositories.records.saveAll([replacement]);

    const expectedRecords = [replacement, ...otherRecords];
    expect(await repositories.records.findByKeys(expectedRecords)).toEqual(expectedRecords);
  });

  it.for([
    { query: {}, expectedRevisions: [2, 9, 10] },
    { query: { afterRevision: 2 }, expectedRevisions: [9, 10] },
    { query: { maxRevision: 9 }, expectedRevisions: [2, 9] },
    { query: { maxCount: 1 }, expectedRevisions: [2] },
    { query: { maxCount: 0 }, expectedRevisions: [] },
    { query: { maxBytes: FIELDS_BYTE_COUNT }, expectedRevisions: [2] },
    { query: { maxBytes: FIELDS_BYTE_COUNT + 1 }, expectedRevisions: [2, 9] },
    { query: { maxBytes: -1 }, expectedRevisions: [] },
  ])('list a page for $query', async ({ query, expectedRevisions }, { repositories, account }) => {
    await repositories.records.saveAll(
      [10, 2, 9].map((revision) => createRecord(account.id, revision)),
    );

    const page = await repositories.records.listPage({
      scopeId: account.id,
      afterRevision: 0,
      maxRevision: 10,
      maxCount: 10,
      maxBytes: 1000,
      ...query,
    });

    expect(page).toMatchObject(
      expectedRevisions.map((revision) => ({ revision, fieldsJson: JSON.stringify(FIELDS) })),
    );
  });

  it('serialize transactions that lock one scope', async ({ repositories, account }) => {
    const appendRecord = () =>
      repositories.runInTransaction(async ({ scopes, records }) => {
        const [scope] = await scopes.lockByIds([account.id]);
        await records.saveAll([createRecord(account.id, scope.revision + 1)]);
      });

    await Promise.all(Array.from({ length: 20 }, appendRecord));

    expect(await repositories.scopes.lockByIds([account.id])).toEqual([
      { id: account.id, revision: 20 },
    ]);
  });
});
