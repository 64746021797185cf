import { inArray } from 'drizzle-orm';
import { dailyFocuses } from '../../database/tables/planner.tables';
import type { DailyFocus } from '../../domain/records/records';
import { addDaysToDate, type LocalDate } from '../../domain/time/localDate';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

export type DailyFocusState = {
  /** Has empty text until something is entered. */
  focus: DailyFocus;
  /** The previous day's text if it was left unfinished, and otherwise empty. */
  unfinishedText: string;
};

export function useDailyFocus(date: LocalDate): DailyFocusState | undefined {
  return useDatabaseQuery({
    key: ['dailyFocus', date],
    dependsOn: ['dailyFocus'],
    read: async (orm) => {
      const rows = await orm
        .select()
        .from(dailyFocuses)
        .where(inArray(dailyFocuses.id, [date, addDaysToDate(date, -1)]));
      return {
        focus: rows.find(({ id }) => id === date) ?? { id: date, date, text: '', done: false },
        unfinishedText: rows.find(({ id, done }) => id !== date && !done)?.text ?? '',
      };
    },
  });
}
