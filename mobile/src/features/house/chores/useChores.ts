import { desc, eq } from 'drizzle-orm';
import type { Orm } from '../../../database/openDatabase';
import { chores } from '../../../database/tables/house.tables';
import { filterLatestOfSeries } from '../../../domain/house/chores';
import type { Chore } from '../../../domain/records/records';
import { useDatabaseQuery } from '../../data/useDatabaseQuery';

const MAX_DONE_COUNT = 20;

type ChoreLists = { openChores: Chore[]; doneChores: Chore[] };

async function readChores(orm: Orm): Promise<ChoreLists> {
  const [openRows, doneRows] = await Promise.all([
    orm.select().from(chores).where(eq(chores.done, false)).orderBy(chores.dueOn, chores.id),
    orm
      .select()
      .from(chores)
      .where(eq(chores.done, true))
      .orderBy(desc(chores.dueOn))
      .limit(MAX_DONE_COUNT),
  ]);
  // A device that was offline can reopen a chore of a series that has since continued.
  return { openChores: filterLatestOfSeries(openRows), doneChores: filterLatestOfSeries(doneRows) };
}

/** The open chores, earliest first, and the recently done ones, latest first. */
export function useChores(): ChoreLists | undefined {
  return useDatabaseQuery({ key: ['chores'], dependsOn: ['chore'], read: readChores });
}
