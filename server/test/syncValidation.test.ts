import { expect } from 'vitest';
import { CHORE, createEdit, createTimestamp, DEADLINE, SHOPPING_ITEM } from './support/fixtures.js';
import { it } from './support/testServer.js';

const FREE_SLOT = { weekday: 1, start: '10:00', end: '11:00' };

it.for([
  ['an unknown entityType', { entityType: 'constructor' }],
  ['a malformed timestamp', { timestamp: '2027-03-10T09:00:00Z' }],
  ['a timestamp in month 13', { timestamp: '2026-13-10T09:00:00.000Z_0000_a' }],
  ['an id with NUL', { id: 'a\0' }],
  ['an id with a quotation mark', { id: 'a"' }],
  ['an id with a backslash', { id: 'a\\' }],
  ['null fields', { fields: null }],
  ['an unknown field', { fields: { ...DEADLINE, priority: 1 } }],
  ['a title over its maximum length', { fields: { ...DEADLINE, title: 'x'.repeat(201) } }],
  ['null in a required field', { fields: { ...DEADLINE, title: null } }],
  ['a wall-clock time with a zone', { fields: { ...DEADLINE, dueAt: '2027-03-13T09:00Z' } }],
  [
    'an instant with 10 fractional digits',
    { entityType: 'gameResult', fields: { playedAt: '2027-03-10T07:00:00.0123456789Z' } },
  ],
  ['71 free slots', { entityType: 'room', fields: { freeSlots: Array(71).fill(FREE_SLOT) } }],
  ['part of a field group', { fields: { dueAt: '2027-03-14T09:00' } }],
  ['part of an optional field group', { entityType: 'class', fields: { endDate: '2027-03-14' } }],
  [
    'an end date before its start',
    { entityType: 'semester', fields: { start: '2027-02-01', end: '2027-01-31' } },
  ],
  [
    'an end time before its start',
    { entityType: 'class', fields: { startTime: '10:00', endTime: '09:00' } },
  ],
  [
    'an end instant before its start',
    {
      entityType: 'sleep',
      fields: { bedAt: '2027-03-10T07:00:00.500Z', wakeAt: '2027-03-10T07:00:00Z' },
    },
  ],
  [
    'a reversed free slot',
    { entityType: 'room', fields: { freeSlots: [{ ...FREE_SLOT, end: '09:00' }] } },
  ],
  ['a chore in an account scope', { entityType: 'chore', fields: CHORE }],
  [
    'a houseId in an account scope',
    { entityType: 'shoppingItem', fields: { ...SHOPPING_ITEM, houseId: 'house-1' } },
  ],
])('rejects only the change with %s', async ([, overrides], { server }) => {
  const client = await server.signIn();
  const validChange = client.createChange('deadline', DEADLINE);

  const response = await client.postSync([
    client.createChange('deadline', DEADLINE, overrides),
    validChange,
  ]);

  expect(response.rejectedChanges).toMatchObject([{ index: 0, code: 'invalid_change' }]);
  expect(response.records).toMatchObject([{ id: validChange.id }]);
});

it('describes only the first invalid free slot', async ({ server }) => {
  const client = await server.signIn();
  const freeSlots = [FREE_SLOT, null, null];

  const { rejectedChanges } = await client.postSync([client.createChange('room', { freeSlots })]);

  expect(rejectedChanges[0].message.match(/freeSlots\.\d+/g)).toEqual(['freeSlots.1']);
});

it('lists rejections in request order', async ({ server }) => {
  const client = await server.signIn();

  const { rejectedChanges } = await client.postSync([
    client.createChange('deadline', DEADLINE, { scopeId: 'unknown' }),
    client.createChange('deadline', { title: 'Essay' }),
    null,
  ]);

  expect(rejectedChanges).toMatchObject([
    { index: 0, code: 'forbidden_scope' },
    { index: 1, code: 'missing_fields' },
    { index: 2, code: 'invalid_change' },
  ]);
});

it('does not write to the scope of another account', async ({ server }) => {
  const [owner, client] = [await server.signIn(), await server.signIn()];
  const change = owner.createChange('deadline', DEADLINE);
  await owner.postSync([change]);

  const response = await client.postSync([createEdit(change, { isDeleted: true })]);

  expect(response).toMatchObject({ records: [], rejectedChanges: [{ code: 'forbidden_scope' }] });
  expect((await owner.postSync()).records).toMatchObject([{ fields: DEADLINE }]);
});

it('does not edit the record of another account that has the same id', async ({ server }) => {
  const [owner, client] = [await server.signIn(), await server.signIn()];
  const change = owner.createChange('deadline', DEADLINE);
  await owner.postSync([change]);
  const edit = createEdit(
    { ...change, scopeId: client.account.id },
    { ...DEADLINE, title: 'Essay' },
  );

  await client.postSync([edit]);

  expect((await owner.postSync()).records).toMatchObject([{ fields: DEADLINE }]);
});

it.for([
  { offsetMs: 60_000, expectedCodes: [] },
  { offsetMs: 60_001, expectedCodes: ['clock_skew'] },
])(
  'returns $expectedCodes for a timestamp $offsetMs ms ahead',
  async ({ offsetMs, expectedCodes }, { server }) => {
    const client = await server.signIn();

    const response = await client.postSync([
      client.createChange('deadline', DEADLINE, { timestamp: createTimestamp(offsetMs) }),
    ]);

    expect(response.rejectedChanges.map(({ code }) => code)).toEqual(expectedCodes);
  },
);

it.for([{}, { houseId: null }])(
  'accepts a personal shopping item with %j',
  async (fields, { server }) => {
    const client = await server.signIn();

    const response = await client.postSync([
      client.createChange('shoppingItem', { ...SHOPPING_ITEM, ...fields }),
    ]);

    expect(response.records).toMatchObject([{ fields: SHOPPING_ITEM }]);
  },
);

it('replaces NUL and lone surrogates, and keeps other text', async ({ server }) => {
  const client = await server.signIn();
  await client.postSync([
    client.createChange('deadline', { ...DEADLINE, title: 'a\0b\ud83d 📚 ż \\u0000 "' }),
  ]);

  const { records } = await client.postSync();

  expect(records[0].fields.title).toBe('a\uFFFDb\uFFFD 📚 ż \\u0000 "');
});
