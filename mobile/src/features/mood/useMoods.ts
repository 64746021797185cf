import { between, desc } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { moods } from '../../database/tables/wellbeing.tables';
import type { Mood } from '../../domain/records/records';
import type { DateRange } from '../../domain/time/localDate';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

type MoodLog = { range: DateRange; moods: Mood[] };

/** Newest first. */
export async function readMoods(orm: Orm, { start, end }: DateRange): Promise<Mood[]> {
  return orm
    .select()
    .from(moods)
    .where(between(moods.date, start, end))
    .orderBy(desc(moods.date));
}

export function useMoodLog(range: DateRange): MoodLog | undefined {
  return useDatabaseQuery({
    key: ['moodLog', range],
    dependsOn: ['mood'],
    keepsPreviousResult: true,
    read: async (orm) => ({ range, moods: await readMoods(orm, range) }),
  });
}
