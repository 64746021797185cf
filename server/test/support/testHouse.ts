import type { TestClient, TestServer } from './testServer.js';

export const HOUSE_SETTINGS = { name: 'Elm Street', currency: 'EUR' };

export function postJoin({ http }: TestClient, joinCode: string) {
  return http.post('/houses/join').send({ joinCode });
}

/** Creates a house through HTTP. Its members join one millisecond apart, the owner first. */
export async function setUpHouse(server: TestServer, memberCount = 3) {
  const clients = await Promise.all(Array.from({ length: memberCount }, () => server.signIn()));
  const [owner, member] = clients;
  const response = await owner.http.post('/houses').send(HOUSE_SETTINGS).expect(200);
  const { id: houseId, joinCode } = response.body;
  for (const client of clients.slice(1)) {
    server.advanceClock(1);
    await postJoin(client, joinCode).expect(200);
  }
  const createChange = (entityType: string, fields: object) =>
    owner.createChange(entityType, { houseId, ...fields }, { scopeId: houseId });
  return { houseId, joinCode, clients, owner, member, createChange };
}

export type TestHouse = Awaited<ReturnType<typeof setUpHouse>>;
