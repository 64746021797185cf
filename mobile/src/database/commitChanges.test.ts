import { buildEntity, buildTestRecord } from '../../../dev/fixtures/testRecords';
import { createTestDatabase } from '../../test/createTestDatabase';
import { deleteRecord, putRecord, updateRecord } from '../domain/records/changes';
import { commitChanges } from './commitChanges';
import { entityTables } from './tables/entityTables';
import { outbox } from './tables/sync.tables';

const now = new Date('2027-03-10T09:00:00Z');

async function commitToStoredDeadline(changes) {
  const { database, readRecords } = await createTestDatabase([buildTestRecord('deadline')]);
  const inverseChanges = await commitChanges(database, changes, now);
  return {
    database,
    readRecords,
    inverseChanges,
    entries: await database.orm.select().from(outbox),
  };
}

it.each(Object.keys(entityTables))('stores and reads back a %s', async (entityType) => {
  const { database, readRecords } = await createTestDatabase();
  const record = buildEntity(entityType);

  await commitChanges(database, [putRecord(entityType, record)], now);

  expect(await readRecords(entityType)).toEqual([record]);
});

it.each([`'); drop table deadlines; --`, '{"a": 1}', '007', 'null', 'Zażółć 🦊\n"x"\\'])(
  'stores the text %j unchanged',
  async (title) => {
    const { readRecords } = await commitToStoredDeadline([
      updateRecord('deadline', 'deadline', { title }),
    ]);

    expect(await readRecords('deadline')).toMatchObject([{ title }]);
  },
);

it('queues only the fields that changed', async () => {
  const { entries } = await commitToStoredDeadline([
    putRecord('deadline', buildEntity('deadline', { title: 'Cells' })),
  ]);

  expect(entries.map(({ fields }) => fields)).toEqual([{ title: 'Cells' }]);
});

it('queues a whole group when one of its fields changes', async () => {
  const { entries } = await commitToStoredDeadline([
    updateRecord('deadline', 'deadline', { dueAt: '2027-03-14T09:00' }),
  ]);

  expect(entries[0].fields).toEqual({ dueAt: '2027-03-14T09:00', hasDueTime: true });
});

it('queues a record with a houseId in the scope of that house', async () => {
  const { entries } = await commitToStoredDeadline([putRecord('chore', buildEntity('chore'))]);

  expect(entries[0].scopeId).toBe('house');
});

it('assigns ascending timestamps with a frozen clock', async () => {
  const { entries } = await commitToStoredDeadline([
    updateRecord('deadline', 'deadline', { title: 'A' }),
    updateRecord('deadline', 'deadline', { title: 'B' }),
  ]);

  expect(entries[1].timestamp > entries[0].timestamp).toBe(true);
});

it('returns changes that restore the previous rows', async () => {
  const { database, readRecords, inverseChanges } = await commitToStoredDeadline([
    updateRecord('deadline', 'deadline', { title: 'Cells' }),
    deleteRecord('deadline', 'deadline'),
    putRecord('deadline', buildEntity('deadline', { id: 'other' })),
  ]);

  await commitChanges(database, inverseChanges, now);

  expect(await readRecords('deadline')).toEqual([buildEntity('deadline')]);
});

it('stores nothing when one change is rejected', async () => {
  const { database, readRecords } = await createTestDatabase();
  const changes = [
    putRecord('subject', buildEntity('subject')),
    putRecord('deadline', buildEntity('deadline', { title: null })),
  ];

  await expect(commitChanges(database, changes, now)).rejects.toThrow();

  expect(await readRecords('subject')).toEqual([]);
});

it('shows a commit to a read that starts before it has finished', async () => {
  const { database, readRecords } = await createTestDatabase();

  const [, subjects] = await Promise.all([
    commitChanges(database, [putRecord('subject', buildEntity('subject'))], now),
    readRecords('subject'),
  ]);

  expect(subjects).toHaveLength(1);
});
