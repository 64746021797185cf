import type {
  HouseRepository,
  JoinCounterRepository,
} from '../../../server/src/repositories/types.js';
import type { House, HouseMember } from '../../../server/src/validations/house.schemas.js';
import { deleteRows, getRow, updateRow, type MemoryStore } from './store.js';

function listMembers(store: MemoryStore, houseId: string): HouseMember[] {
  return [...store.memberships]
    .filter(([, membership]) => membership.houseId === houseId)
    .map(([id, { joinedAt }]) => {
      const { displayName, avatarUrl } = getRow(store.accounts, id);
      return { id, displayName, avatarUrl, joinedAt };
    })
    .sort(
      (first, second) =>
        first.joinedAt.localeCompare(second.joinedAt) || first.id.localeCompare(second.id),
    );
}

function getHouse(store: MemoryStore, id: string): House {
  return { id, ...getRow(store.houses, id), members: listMembers(store, id) };
}

export function createHouseRepository(store: MemoryStore): HouseRepository {
  return {
    async create(id, settings) {
      store.scopes.set(id, { revision: 0, records: new Map() });
      store.houses.set(id, settings);
    },
    async findByMemberId(accountId) {
      const membership = store.memberships.get(accountId);
      return membership && getHouse(store, membership.houseId);
    },
    async findByJoinCode(joinCode) {
      const [id] = [...store.houses].find(([, house]) => house.joinCode === joinCode) ?? [];
      return id ? getHouse(store, id) : undefined;
    },
    update: async (id, patch) => updateRow(store.houses, id, patch),
    hasMember: async (houseId, accountId) => store.memberships.get(accountId)?.houseId === houseId,
    async addMember(houseId, accountId, joinedAt) {
      store.memberships.set(accountId, { houseId, joinedAt: joinedAt.toISOString() });
    },
    async removeMember(accountId) {
      store.memberships.delete(accountId);
    },
    async delete(id) {
      store.houses.delete(id);
      store.scopes.delete(id);
      deleteRows(store.memberships, ({ houseId }) => houseId === id);
    },
  };
}

export function createJoinCounterRepository({ joinCounters }: MemoryStore): JoinCounterRepository {
  return {
    findByAccountId: async (accountId) => joinCounters.get(accountId),
    async save(counter) {
      joinCounters.set(counter.accountId, counter);
    },
  };
}
