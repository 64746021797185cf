import { expect, test } from '@playwright/test';
import { groupBy, partition, pick, range, sortBy } from 'lodash';
import { createTestDatabase } from '../../server/test/support/database';
import { EDITED_FIELDS, runSimulation } from './runSimulation';
import type { SimulatedServer } from './simulatedServer.mjs';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 50);
const [steadyClockSeeds, jumpingClockSeeds] = partition(
  range(1, SEED_COUNT + 1),
  (seed) => seed % 2 === 0,
);

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let server: SimulatedServer;

test.describe.configure({ timeout: 60_000 + SEED_COUNT * 2000 });
test.beforeAll(async () => {
  // The server is an ES module, which this CommonJS file can only import dynamically.
  const { startSimulatedServer } = await import('./simulatedServer.mjs');
  database = await createTestDatabase();
  server = await startSimulatedServer(database.url);
});
test.afterAll(async () => {
  await server.stop();
  await database.drop();
});

/** The reference model: applies `writes` in order, field by field, and drops deleted records. */
function replayWrites(writes, entityType, scopeIds) {
  const visibleWrites = writes.filter(
    (write) => write.entityType === entityType && scopeIds.includes(write.scopeId),
  );
  const records = Object.entries(groupBy(visibleWrites, 'id')).map(([id, recordWrites]) =>
    Object.assign({ id }, ...recordWrites.map(({ fields }) => fields)),
  );
  return sortBy(records, 'id')
    .filter(({ isDeleted }) => !isDeleted)
    .map((record) => pick(record, ['id', ...EDITED_FIELDS[entityType]]));
}

async function expectReplicasToMatch({ devices, houseId }, orderedWrites, seed) {
  for (const device of devices) {
    expect(await device.countPendingChanges(), `outbox, seed ${seed}`).toBe(0);
    for (const entityType of Object.keys(EDITED_FIELDS)) {
      const expectedRecords = replayWrites(orderedWrites, entityType, [device.accountId, houseId]);
      expect(await device.readRecords(entityType), `${entityType}, seed ${seed}`).toMatchObject(
        expectedRecords,
      );
    }
    await device.deleteStorage();
  }
}

function listWrittenValues(writes) {
  return writes.flatMap(({ fields }) => Object.values(fields));
}

test('with clocks days apart, every replica holds the latest write in true time', async () => {
  for (const seed of steadyClockSeeds) {
    const result = await runSimulation(server, seed, { hasClockJumps: false });

    await expectReplicasToMatch(result, result.localWrites, seed);
  }
});

// A clock that is changed offline hides the real order, so the timestamps decide.
test('with clocks that jump, every write arrives and every replica holds the greatest timestamp', async () => {
  for (const seed of jumpingClockSeeds) {
    const result = await runSimulation(server, seed, { hasClockJumps: true });

    expect(listWrittenValues(result.acceptedWrites), `seed ${seed}`).toEqual(
      expect.arrayContaining(listWrittenValues(result.localWrites)),
    );
    await expectReplicasToMatch(result, sortBy(result.acceptedWrites, 'timestamp'), seed);
  }
});
