import { between, desc, lt } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { sleeps } from '../../database/tables/wellbeing.tables';
import type { Sleep } from '../../domain/records/records';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

export type SleepLog = { range: DateRange; sleeps: Sleep[] };

/** The records whose wake date is in the range. */
export async function readSleeps(orm: Orm, { start, end }: DateRange): Promise<Sleep[]> {
  return orm
    .select()
    .from(sleeps)
    .where(between(sleeps.date, start, end))
    .orderBy(sleeps.date);
}

export function useSleepLog(range: DateRange): SleepLog | undefined {
  return useDatabaseQuery({
    key: ['sleepLog', range],
    dependsOn: ['sleep'],
    keepsPreviousResult: true,
    read: async (orm) => ({ range, sleeps: await readSleeps(orm, range) }),
  });
}

/** The last record before `date`, or the first record if none is before it. */
export function useNearestSleep(date: LocalDate): Sleep | null | undefined {
  return useDatabaseQuery({
    key: ['nearestSleep', date],
    dependsOn: ['sleep'],
    read: async (orm) => {
      const [previousSleep] = await orm
        .select()
        .from(sleeps)
        .where(lt(sleeps.date, date))
        .orderBy(desc(sleeps.date))
        .limit(1);
      if (previousSleep) return previousSleep;
      const [firstSleep] = await orm.select().from(sleeps).orderBy(sleeps.date).limit(1);
      return firstSleep ?? null;
    },
  });
}
