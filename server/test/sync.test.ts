import pg from 'pg';
import { describe, expect, vi } from 'vitest';
import { createEdit, createTimestamp, DEADLINE } from './support/fixtures.js';
import { it, type TestClient } from './support/testServer.js';

function createDeadlines(client: TestClient, count: number, fields = DEADLINE) {
  return Array.from({ length: count }, () => client.createChange('deadline', fields));
}

async function countStatements(operation: () => Promise<unknown>) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await operation();
  const statementCount = querySpy.mock.calls.length;
  querySpy.mockRestore();
  return statementCount;
}

describe('merging', () => {
  it('delivers a record to a second device', async ({ server }) => {
    const client = await server.signIn();
    const change = client.createChange('deadline', DEADLINE);
    await client.postSync([change]);

    const response = await (await server.signIn(client.account.email)).postSync();

    expect(response).toEqual({
      records: [
        { scopeId: change.scopeId, entityType: 'deadline', id: change.id, fields: DEADLINE },
      ],
      cursors: { [client.account.id]: 1 },
      rejectedChanges: [],
      hasMore: false,
      serverTime: '2027-03-10T09:00:00.000Z',
      maxTimestamp: change.timestamp,
      account: client.account,
    });
  });

  it.for([
    {
      title: 'keeps edits to different fields',
      first: [{ title: 'Final' }, 2],
      second: [{ weight: 40 }, 1],
      expected: { title: 'Final', weight: 40 },
    },
    {
      title: 'lets a later edit win',
      first: [{ weight: 30 }, 1],
      second: [{ weight: 40 }, 2],
      expected: { weight: 40 },
    },
    {
      title: 'returns the winning value for an edit that lost',
      first: [{ weight: 30 }, 2],
      second: [{ weight: 40 }, 1],
      expected: { weight: 30 },
    },
    {
      title: 'breaks a tie by device id',
      first: [{ weight: 30 }, 1, 'b'],
      second: [{ weight: 40 }, 1, 'a'],
      expected: { weight: 30 },
    },
    {
      title: 'keeps a deletion after an edit',
      first: [{ isDeleted: true }, 1],
      second: [{ weight: 40 }, 2],
      expected: { isDeleted: true, weight: 40 },
    },
    {
      title: 'restores a deleted record on undo',
      first: [{ isDeleted: true }, 1],
      second: [DEADLINE, 2],
      expected: { isDeleted: false },
    },
    {
      title: 'clears an optional field with null',
      first: [{ room: 'B12' }, 1],
      second: [{ room: null }, 2],
      expected: { room: null },
    },
  ])('$title', async ({ first, second, expected }, { server }) => {
    const client = await server.signIn();
    const change = client.createChange('deadline', DEADLINE);
    const { cursors } = await client.postSync([change, createEdit(change, ...first)]);

    const { records } = await client.postSync([createEdit(change, ...second)], cursors);

    expect(records.map(({ fields }) => fields)).toEqual([{ ...DEADLINE, ...expected }]);
  });

  it('applies a new record and an edit in one push', async ({ server }) => {
    const client = await server.signIn();
    const [first, second] = createDeadlines(client, 2);
    await client.postSync([first]);

    await client.postSync([second, createEdit(first, { weight: 30 })]);

    expect((await client.postSync()).records).toMatchObject([
      { id: first.id, fields: { weight: 30 } },
      { id: second.id, fields: DEADLINE },
    ]);
  });

  it('keeps concurrent edits to different fields of one record', async ({ server }) => {
    const client = await server.signIn();
    const change = client.createChange('deadline', DEADLINE);
    await client.postSync([change]);
    const edits = [{ title: 'Final' }, { weight: 40 }, { note: 'Bring a ruler' }, { room: 'B12' }];

    await Promise.all(edits.map((fields) => client.postSync([createEdit(change, fields)])));

    expect((await client.postSync()).records).toMatchObject([
      { fields: Object.assign({}, ...edits) },
    ]);
  });

  it('returns the timestamp of the winning field as maxTimestamp', async ({ server }) => {
    const client = await server.signIn();
    const change = client.createChange('deadline', DEADLINE);
    await client.postSync([change, createEdit(change, { weight: 30 }, 9)]);

    const response = await client.postSync([createEdit(change, { title: 'Final' }, 5)]);

    expect(response.maxTimestamp).toBe(createTimestamp(9));
  });

  it('changes nothing when a request is replayed', async ({ server }) => {
    const client = await server.signIn();
    const change = client.createChange('classException', {
      classId: 'class-1',
      date: '2027-03-15',
      kind: 'cancelled',
    });
    const changes = [change, createEdit(change, { isDeleted: true })];
    const firstResponse = await client.postSync(changes);

    const secondResponse = await client.postSync(changes);

    expect(secondResponse).toEqual({ ...firstResponse, rejectedChanges: [] });
  });

  it('does not mix the field groups of two creates with one natural key', async ({ server }) => {
    const client = await server.signIn();
    const occurrence = { classId: 'class-1', date: '2027-03-15', kind: 'moved' };
    const change = client.createChange('classException', { ...occurrence, newStart: '14:00' });

    const { records } = await client.postSync([
      change,
      createEdit(change, { ...occurrence, newEndTime: '10:00' }),
    ]);

    expect(records).toMatchObject([{ fields: { newStart: null, newEndTime: '10:00' } }]);
  });
});

describe('pulling', () => {
  it('returns no record to an idle poll', async ({ server }) => {
    const client = await server.signIn();
    const { cursors } = await client.postSync(createDeadlines(client, 3));

    const response = await client.postSync([], cursors);

    expect(response).toMatchObject({ records: [], cursors, hasMore: false, maxTimestamp: null });
  });

  it('ignores a cursor for the scope of another account', async ({ server }) => {
    const [owner, client] = [await server.signIn(), await server.signIn()];
    await owner.postSync(createDeadlines(owner, 1));

    const response = await client.postSync([], { [owner.account.id]: 0 });

    expect(response.records).toEqual([]);
    expect(response.cursors).toEqual({ [client.account.id]: 0 });
  });

  it('reads a scope from the start when the cursor is ahead of it', async ({ server }) => {
    const client = await server.signIn();
    await client.postSync(createDeadlines(client, 2));

    const response = await client.postSync([], { [client.account.id]: 99 });

    expect(response.records).toHaveLength(2);
  });

  it('returns a record once when it is both pulled and pushed without effect', async ({
    server,
  }) => {
    const client = await server.signIn();
    const changes = createDeadlines(client, 2);
    await client.postSync(changes);

    const { records } = await client.postSync([changes[0]]);

    expect(records.map(({ id }) => id)).toEqual(changes.map(({ id }) => id));
  });

  it('pages by 1,000 records, pushed ones included', async ({ server }) => {
    const client = await server.signIn();
    for (const count of [500, 500, 100]) await client.postSync(createDeadlines(client, count));

    const firstPage = await client.postSync(createDeadlines(client, 5));
    const secondPage = await client.postSync([], firstPage.cursors);

    expect([firstPage.records.length, firstPage.hasMore, secondPage.hasMore]).toEqual([
      1000,
      true,
      false,
    ]);
    expect(new Set([...firstPage.records, ...secondPage.records].map(({ id }) => id)).size).toBe(
      1105,
    );
  });

  it('ends a page at 2 MB of fields', async ({ server }) => {
    const client = await server.signIn();
    const fields = { ...DEADLINE, note: '€'.repeat(2000) };
    for (const count of [250, 250]) await client.postSync(createDeadlines(client, count, fields));
    const expectedCount = Math.ceil(2 ** 21 / Buffer.byteLength(JSON.stringify(fields)));

    const firstPage = await client.postSync();
    const secondPage = await client.postSync([], firstPage.cursors);

    expect([firstPage.records.length, firstPage.hasMore]).toEqual([expectedCount, true]);
    expect(secondPage.records).toHaveLength(500 - expectedCount);
  });

  it('skips no record while 8 clients write concurrently', async ({ server }) => {
    const client = await server.signIn();
    let isWriting = true;
    const writers = Array.from({ length: 8 }, async () => {
      for (let pushCount = 0; pushCount < 20; pushCount += 1)
        await client.postSync(createDeadlines(client, 2));
    });
    const completion = Promise.all(writers).finally(() => (isWriting = false));

    const responses = [await client.postSync()];
    while (isWriting) responses.push(await client.postSync([], responses.at(-1).cursors));
    await completion;
    responses.push(await client.postSync([], responses.at(-1).cursors));

    expect(new Set(responses.flatMap(({ records }) => records.map(({ id }) => id))).size).toBe(320);
    expect(responses.at(-1).cursors).toEqual({ [client.account.id]: 320 });
  });
});

describe('statement count', () => {
  it('is 1 for an idle poll, authentication included', async ({ server }) => {
    const client = await server.signIn();
    const { cursors } = await client.postSync(createDeadlines(client, 1));

    expect(await countStatements(() => client.postSync([], cursors))).toBe(1);
  });

  it.for([1, 500])('is 3 for a push of %i changes', async (changeCount, { server }) => {
    const client = await server.signIn();

    expect(await countStatements(() => client.postSync(createDeadlines(client, changeCount)))).toBe(
      3,
    );
  });
});
