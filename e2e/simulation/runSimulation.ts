import { millisecondsInDay } from 'date-fns/constants';
import {
  createHouseOverHttp,
  joinHouseOverHttp,
  signInOverHttp,
} from '../../dev/fixtures/httpClient';
import { buildEntity } from '../../dev/fixtures/testRecords';
import { createRandomSource } from '../../mobile/src/domain/random/randomSource';
import { deleteRecord, putRecord, updateRecord } from '../../mobile/src/domain/records/changes';
import { createSimulatedDevice, InjectedFault, type SimulatedDevice } from './simulatedDevice';
import type { SimulatedServer } from './simulatedServer.mjs';

const STEP_COUNT = 60;
const RECORD_IDS = ['a', 'b', 'c'];

/** One personal and one house entity, with the text fields that the simulation writes. */
export const EDITED_FIELDS = { deadline: ['title', 'note'], chore: ['title', 'assigneeId'] };

async function createHousehold(server: SimulatedServer, seed: number) {
  const { apiUrl, readLoginCode, getNow } = server;
  const owner = await signInOverHttp({ apiUrl, readLoginCode, email: `owner${seed}@example.com` });
  const member = await signInOverHttp({
    apiUrl,
    readLoginCode,
    email: `member${seed}@example.com`,
  });
  const house = await createHouseOverHttp({
    apiUrl,
    token: owner.token,
    name: 'Elm Street',
    currency: 'EUR',
  });
  await joinHouseOverHttp({ apiUrl, token: member.token, joinCode: house.joinCode });
  const devices = await Promise.all(
    [owner, owner, member].map(({ token, account }, index) =>
      createSimulatedDevice({
        deviceId: `device${index}`,
        accountId: account.id,
        token,
        apiUrl,
        getTrueTime: getNow,
      }),
    ),
  );
  return { houseId: house.id, devices };
}

/**
 * Runs random edits and faulty syncs on three devices whose clocks are days apart, then syncs them
 * cleanly. Returns the writes in the order in which they were made, and as the server accepted them.
 */
export async function runSimulation(
  server: SimulatedServer,
  seed: number,
  { hasClockJumps }: { hasClockJumps: boolean },
) {
  const random = createRandomSource(seed);
  const { houseId, devices } = await createHousehold(server, seed);
  const localWrites = [];
  const acceptedWrites = [];
  const delayedRequests: Request[] = [];

  async function editRecord(device: SimulatedDevice) {
    server.advanceClock(random.nextInteger(1, 20_000));
    const entityType = random.pickItem(Object.keys(EDITED_FIELDS));
    const id = random.pickItem(RECORD_IDS);
    const value = `write${localWrites.length}`;
    const isStored = (await device.readRecords(entityType)).some((record) => record.id === id);
    const scopeFields = entityType === 'chore' ? { houseId } : {};

    let fields;
    if (!isStored) {
      const values = Object.fromEntries(EDITED_FIELDS[entityType].map((name) => [name, value]));
      await device.commitChange(
        putRecord(entityType, buildEntity(entityType, { id, ...values, ...scopeFields })),
      );
      fields = { ...values, isDeleted: false };
    } else if (random.nextBoolean(0.15)) {
      await device.commitChange(deleteRecord(entityType, id));
      fields = { isDeleted: true };
    } else {
      fields = { [random.pickItem(EDITED_FIELDS[entityType])]: value };
      await device.commitChange(updateRecord(entityType, id, fields));
    }
    localWrites.push({ scopeId: scopeFields.houseId ?? device.accountId, entityType, id, fields });
  }

  async function deliverRequest(request: Request) {
    const { changes } = await request.clone().json();
    const response = await fetch(request);
    const { rejectedChanges } = await response.clone().json();
    acceptedWrites.push(
      ...changes.filter(
        (_, index) => !rejectedChanges.some((rejection) => rejection.index === index),
      ),
    );
    return response;
  }

  async function deliverUnreliably(device: SimulatedDevice, request: Request) {
    const fault = random.pickItem([
      'none',
      'none',
      'dropRequest',
      'dropResponse',
      'duplicate',
      'editInFlight',
    ]);
    if (fault === 'dropRequest') throw new InjectedFault('request dropped');
    if (fault === 'duplicate') delayedRequests.push(request.clone());
    if (fault === 'editInFlight') await editRecord(device);
    const response = await deliverRequest(request);
    if (fault === 'dropResponse') throw new InjectedFault('response dropped');
    return response;
  }

  const skewClock = (device: SimulatedDevice) =>
    device.setClockError(random.nextInteger(-5, 5) * millisecondsInDay);
  const syncUnreliably = (device: SimulatedDevice) =>
    device.runSync((request) => deliverUnreliably(device, request));
  const crashDuringSync = (device: SimulatedDevice) =>
    device.runSync(deliverRequest, random.nextInteger(2, 10));
  const deliverDuplicate = () => Promise.all(delayedRequests.splice(0, 1).map(deliverRequest));
  const actions = [
    editRecord,
    editRecord,
    editRecord,
    syncUnreliably,
    syncUnreliably,
    crashDuringSync,
    deliverDuplicate,
    ...(hasClockJumps ? [skewClock] : []),
  ];

  for (const device of devices) {
    skewClock(device);
    await device.runSync(deliverRequest);
  }
  for (let step = 0; step < STEP_COUNT; step++)
    await random.pickItem(actions)(random.pickItem(devices));
  for (const device of [...devices, ...devices]) await device.runSync(deliverRequest);

  return { houseId, devices, localWrites, acceptedWrites };
}
