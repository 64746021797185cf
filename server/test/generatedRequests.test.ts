import fc from 'fast-check';
import { expect } from 'vitest';
import { HOUR_MS } from '../src/domain/durations.js';
import { createValueArbitrary } from './support/arbitraries.js';
import { formatPath, operations, schemas } from './support/openApi.js';
import { setUpHouse } from './support/testHouse.js';
import { it, type TestServer } from './support/testServer.js';

const SEED = 1;

function formatMultipartBody([name, content, terminator]: string[]) {
  return `--a\r\nContent-Disposition: form-data; name="${name}"; filename="a"\r\n\r\n${content}${terminator}`;
}

function createBodyArbitrary(schema?: object) {
  const jsonArbitrary = createValueArbitrary(schema).map((value) => JSON.stringify(value));
  const jsonBodyArbitrary = fc.record({
    type: fc.constant('application/json'),
    text: jsonArbitrary,
  });
  return fc.oneof(
    { arbitrary: jsonBodyArbitrary, weight: 4 },
    fc.record({
      type: fc.constantFrom('application/json', 'application/json; charset=utf-16', 'text/plain'),
      text: jsonArbitrary.map((text) => text.slice(0, -1)),
    }),
    fc.record({
      type: fc.constant('multipart/form-data; boundary=a'),
      text: fc
        .tuple(
          fc.constantFrom('file', 'file[0]', ''),
          fc.string(),
          fc.constantFrom('\r\n--a--', ''),
        )
        .map(formatMultipartBody),
    }),
  );
}

/** An undefined parameter stands for the id of an existing resource. */
const parameterArbitrary = fc.option(
  fc.oneof(
    fc.mixedCase(fc.uuid()),
    fc.string({ unit: 'grapheme', minLength: 3 }).map(encodeURIComponent),
    fc.constantFrom('%00', '%E0%A4%A', '%ED%A0%BD', 'x'.repeat(4000)),
  ),
  { nil: undefined, freq: 2 },
);

/** The caller is in a house only for the routes that need one. */
async function setUpCaller(server: TestServer, parameterNames: string[]) {
  if (!parameterNames.includes('houseId')) {
    const { http, account } = await server.signIn();
    return { http, existingIds: { id: account.id } };
  }
  const { owner, member, houseId } = await setUpHouse(server, 2);
  return { http: owner.http, existingIds: { houseId, memberId: member.account.id } };
}

it.for(operations)(
  'answers generated input to $method $path with a documented status below 500',
  async ({ method, path, parameterNames, bodySchema, statuses }, { server }) => {
    const expectedStatuses = statuses.filter((status) => status < 500);
    const parametersArbitrary = fc.record(
      Object.fromEntries(parameterNames.map((name) => [name, parameterArbitrary])),
    );
    const { http, existingIds } = await setUpCaller(server, parameterNames);

    await fc.assert(
      fc.asyncProperty(
        parametersArbitrary,
        createBodyArbitrary(bodySchema),
        async (parameters, body) => {
          // Keeps the hourly rate limits from answering in place of the route.
          server.advanceClock(HOUR_MS);
          const url = formatPath(path, (name) => parameters[name] ?? existingIds[name]);

          const response = await http[method](url).type(body.type).send(body.text);

          expect(expectedStatuses).toContain(response.status);
        },
      ),
      { seed: SEED, numRuns: 50 },
    );
  },
);

it.for(Object.entries(schemas.Entities.properties))(
  'stores or rejects each generated change to a %s',
  async ([entityType, schema], { server }) => {
    const { owner, houseId, createChange } = await setUpHouse(server, 1);
    const changes = fc
      .sample(createValueArbitrary(schema), { seed: SEED, numRuns: 100 })
      .map((fields) =>
        fields?.houseId
          ? createChange(entityType, { ...fields, houseId })
          : owner.createChange(entityType, fields),
      );

    const { records, rejectedChanges } = await owner.postSync(changes);

    expect(records.length).toBeGreaterThan(0);
    expect(rejectedChanges.length).toBeGreaterThan(0);
    expect(records.length + rejectedChanges.length).toBe(changes.length);
  },
);
