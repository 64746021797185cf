import { between, desc } from 'drizzle-orm';
import { moods } from '../../database/tables/wellbeing.tables';
import type { Mood } from '../../domain/records/records';
import type { DateRange } from '../../domain/time/localDate';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

/** Newest first. */
export function useMoods({ start, end }: DateRange): Mood[] | undefined {
  return useDatabaseQuery({
    key: ['moods', start, end],
    dependsOn: ['mood'],
    keepsPreviousResult: true,
    read: (orm) =>
      orm
        .select()
        .from(moods)
        .where(between(moods.date, start, end))
        .orderBy(desc(moods.date)),
  });
}
