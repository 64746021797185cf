import { between, desc, lt } from 'drizzle-orm';
import { sleeps } from '../../database/tables/wellbeing.tables';
import type { Sleep } from '../../domain/records/records';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** The records whose wake date is in the range. */
export function useSleeps({ start, end }: DateRange): Sleep[] | undefined {
  return useDatabaseQuery({
    key: ['sleeps', start, end],
    dependsOn: ['sleep'],
    keepsPreviousResult: true,
    read: (orm) =>
      orm
        .select()
        .from(sleeps)
        .where(between(sleeps.date, start, end))
        .orderBy(sleeps.date),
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
