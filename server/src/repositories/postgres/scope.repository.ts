import { eq, sql } from 'drizzle-orm';
import type { Scope, ScopeRepository } from '../types.js';
import type { Database } from './database.js';
import { scopes } from './tables.js';

const LOCK_SCOPES = {
  name: 'lock_scopes',
  text: 'select id, revision::float8 from scopes where id = any($1) order by id for no key update',
};

export function createScopeRepository(database: Database): ScopeRepository {
  return {
    async lockByIds(ids) {
      const result = await database.$client.query<Scope>({ ...LOCK_SCOPES, values: [ids] });
      return result.rows;
    },
    async incrementRevision(id) {
      await database
        .update(scopes)
        .set({ revision: sql`${scopes.revision} + 1` })
        .where(eq(scopes.id, id));
    },
  };
}
