import { describe, expect } from 'vitest';
import { CHORE, createEdit } from './support/fixtures.js';
import { formatPath, operations } from './support/openApi.js';
import { setUpHouse, type TestHouse } from './support/testHouse.js';
import { it, type TestServer } from './support/testServer.js';

const houseOperations = operations.filter(({ parameterNames }) =>
  parameterNames.includes('houseId'),
);

describe.for([
  ['a member of another house', async (server: TestServer) => (await setUpHouse(server, 1)).owner],
  [
    'a member who left',
    async (_: TestServer, { houseId, member }: TestHouse) => {
      await member.http.post(`/houses/${houseId}/leave`).expect(204);
      return member;
    },
  ],
  [
    'a removed member',
    async (_: TestServer, { houseId, owner, member }: TestHouse) => {
      await owner.http.delete(`/houses/${houseId}/members/${member.account.id}`).expect(204);
      return member;
    },
  ],
] as const)('%s', ([, createNonMember]) => {
  it('cannot read the house', async ({ server }) => {
    const house = await setUpHouse(server);
    await house.owner.postSync([house.createChange('chore', CHORE)]);
    const client = await createNonMember(server, house);

    const response = await client.postSync([], { [house.houseId]: 0 });

    expect(JSON.stringify(response)).not.toContain(house.houseId);
  });

  it('cannot write to the house', async ({ server }) => {
    const house = await setUpHouse(server);
    const change = house.createChange('chore', CHORE);
    await house.owner.postSync([change]);
    const client = await createNonMember(server, house);

    const response = await client.postSync([createEdit(change, { isDeleted: true })]);

    expect(response).toMatchObject({ records: [], rejectedChanges: [{ code: 'forbidden_scope' }] });
    expect((await house.owner.postSync()).records).toMatchObject([{ fields: CHORE }]);
  });

  it.for(houseOperations)(
    'receives 404 from $method $path, which changes nothing',
    async ({ method, path }, { server }) => {
      const house = await setUpHouse(server);
      const { http } = await createNonMember(server, house);
      const parameters = { houseId: house.houseId, memberId: house.owner.account.id };
      const { house: expectedHouse } = await house.owner.postSync();

      await http[method](formatPath(path, (name) => parameters[name]))
        .send({ name: 'Oak Lane' })
        .expect(404);

      expect((await house.owner.postSync()).house).toEqual(expectedHouse);
    },
  );
});
