import { eq } from 'drizzle-orm';
import type { MediaRepository } from '../types.js';
import type { Database } from './database.js';
import { media } from './tables.js';

export function createMediaRepository(database: Database): MediaRepository {
  return {
    async create(file) {
      await database.insert(media).values(file);
    },
    async findById(id) {
      const [file] = await database.select().from(media).where(eq(media.id, id));
      return file;
    },
    async deleteByAccountId(accountId) {
      await database.delete(media).where(eq(media.accountId, accountId));
    },
  };
}
