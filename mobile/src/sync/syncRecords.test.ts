import times from 'lodash/times';
import { buildEntity, buildTestRecord } from '../../../dev/fixtures/testRecords';
import { createFakeClock } from '../../../dev/mobile/fakes/clock';
import { createFakeNetwork } from '../../../dev/mobile/fakes/network';
import { buildSyncResponse, SERVER_TIME } from '../../test/buildSyncResponse';
import { createTestDatabase } from '../../test/createTestDatabase';
import { serveRoutes } from '../../test/fakeApi';
import { createApiClient } from '../api/client';
import { commitChanges } from '../database/commitChanges';
import { putRecord, updateRecord } from '../domain/records/changes';
import { countPendingChanges, requeueRejectedChanges } from './outboxQueue';
import { syncRecords } from './syncRecords';

const renameDeadline = updateRecord('deadline', 'deadline', { title: 'Local title' });

function buildPulledDeadline(fields) {
  return { scopeId: 'account', ...buildTestRecord('deadline', fields) };
}

async function createDevice(records = [buildTestRecord('deadline')]) {
  const { database, readRecords } = await createTestDatabase(records);
  const network = createFakeNetwork();
  const clock = createFakeClock(new Date(SERVER_TIME));
  const apiClient = createApiClient(network, async () => 'token');

  /** Answers successive requests with `responses`, and returns the request bodies. */
  async function runSync(...responses) {
    const requests = serveRoutes(
      { network },
      {
        'POST /sync': async () => {
          const response = responses.shift();
          return buildSyncResponse(typeof response === 'function' ? await response() : response);
        },
      },
    );
    await syncRecords({ database, apiClient, clock, onDataChanged: () => {} });
    return requests.map(({ body }) => body);
  }

  return {
    database,
    clock,
    readRecords,
    runSync,
    commitLocally: (changes) => commitChanges(database, changes, clock.getNow()),
  };
}

it('empties the outbox once the server has acknowledged it', async () => {
  const device = await createDevice();
  await device.commitLocally([renameDeadline]);

  await device.runSync();

  expect(await countPendingChanges(device.database.orm)).toBe(0);
});

it('keeps the outbox when the request is lost', async () => {
  const device = await createDevice();
  await device.commitLocally([renameDeadline]);

  await expect(device.runSync(() => Promise.reject(new TypeError('offline')))).rejects.toThrow(
    'offline',
  );

  expect(await countPendingChanges(device.database.orm)).toBe(1);
});

it('pulls the next page from the returned cursor', async () => {
  const device = await createDevice();

  const requests = await device.runSync({ hasMore: true, cursors: { account: 1000 } });

  expect(requests.map(({ cursors }) => cursors)).toEqual([{}, { account: 1000 }]);
});

it('does not overwrite a field that was edited during the request', async () => {
  const device = await createDevice();

  await device.runSync(async () => {
    await device.commitLocally([renameDeadline]);
    return { records: [buildPulledDeadline({ title: 'Remote title', note: 'Remote note' })] };
  });

  expect(await device.readRecords('deadline')).toMatchObject([
    { title: 'Local title', note: 'Remote note' },
  ]);
});

it('removes a record that was deleted elsewhere', async () => {
  const device = await createDevice();

  await device.runSync({ records: [buildPulledDeadline({ isDeleted: true })] });

  expect(await device.readRecords('deadline')).toEqual([]);
});

it('pushes at most 500 changes a request', async () => {
  const device = await createDevice();
  await device.commitLocally(
    times(501, (index) => putRecord('card', buildEntity('card', { id: `${index}` }))),
  );

  const requests = await device.runSync();

  expect(requests.map(({ changes }) => changes.length)).toEqual([500, 1]);
});

it('pushes at most 2 MB a request', async () => {
  const device = await createDevice();
  const front = '語'.repeat(5000);
  await device.commitLocally(
    times(200, (index) => putRecord('card', buildEntity('card', { id: `${index}`, front }))),
  );

  const requests = await device.runSync();

  expect(Math.max(...requests.map((body) => Buffer.byteLength(JSON.stringify(body))))).toBeLessThan(
    2_000_000,
  );
});

it('stamps a change again at server time after clock_skew', async () => {
  const device = await createDevice();
  device.clock.setNow(new Date('2027-03-18T09:20:00Z'));
  await device.commitLocally([renameDeadline]);

  const requests = await device.runSync({ rejectedChanges: [{ index: 0, code: 'clock_skew' }] });

  expect(requests[1].changes[0].timestamp).toContain(SERVER_TIME);
});

it('stamps an edit after every timestamp that it has pulled', async () => {
  const device = await createDevice();
  const maxTimestamp = '2027-03-10T09:20:45.000Z_0000_other';
  await device.runSync({ maxTimestamp });
  await device.commitLocally([renameDeadline]);

  const [{ changes }] = await device.runSync();

  expect(changes[0].timestamp > maxTimestamp).toBe(true);
});

describe('an invalid change', () => {
  async function createDeviceWithRejectedChange() {
    const device = await createDevice();
    await device.commitLocally([renameDeadline]);
    await device.runSync({ rejectedChanges: [{ index: 0, code: 'invalid_change' }] });
    return device;
  }

  it('does not block later changes', async () => {
    const device = await createDeviceWithRejectedChange();
    await device.commitLocally([updateRecord('deadline', 'deadline', { note: 'Later' })]);

    const [{ changes }] = await device.runSync();

    expect(changes.map(({ fields }) => fields)).toEqual([{ note: 'Later' }]);
  });

  it('is sent again after it is requeued', async () => {
    const device = await createDeviceWithRejectedChange();
    await requeueRejectedChanges(device.database);

    const [{ changes }] = await device.runSync();

    expect(changes.map(({ fields }) => fields)).toEqual([renameDeadline.fields]);
  });
});

it('drops only the content of a house that the server no longer lists', async () => {
  const device = await createDevice([
    buildTestRecord('shoppingItem', { id: 'personal' }),
    buildTestRecord('shoppingItem', { id: 'shared', houseId: 'house' }),
  ]);
  await device.runSync({ cursors: { account: 1, house: 1 } });

  await device.runSync({ cursors: { account: 1 } });

  expect(await device.readRecords('shoppingItem')).toMatchObject([{ id: 'personal' }]);
});
