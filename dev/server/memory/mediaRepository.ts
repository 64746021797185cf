import type { MediaRepository } from '../../../server/src/repositories/types.js';
import { deleteRows, type MemoryStore } from './store.js';

export function createMediaRepository({ media }: MemoryStore): MediaRepository {
  return {
    async create(file) {
      media.set(file.id, file);
    },
    findById: async (id) => media.get(id),
    deleteByAccountId: async (accountId) =>
      deleteRows(media, (file) => file.accountId === accountId),
  };
}
