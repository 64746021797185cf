import type { Orm } from './openDatabase';
import { syncState, type SyncState } from './tables/sync.tables';

export async function readSyncState(orm: Orm): Promise<SyncState> {
  const state = await orm.select().from(syncState).get();
  if (!state) throw new Error('syncState must have one row, found none');
  return state;
}
