import { between, desc, eq, gte } from 'drizzle-orm';
import { useState } from 'react';
import type { Orm } from '../../database/openDatabase';
import { movements } from '../../database/tables/everyday.tables';
import {
  DEFAULT_MOVEMENT_MINUTES,
  groupMovementsByWeek,
  type MovementKind,
  type MovementWeek,
} from '../../domain/movement/movements';
import { getWeekRange, type DateRange, type Weekday } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

const HISTORY_PAGE_SIZE = 40;

export function useMovementWeek(week: DateRange): MovementWeek | undefined {
  return useDatabaseQuery({
    key: ['movementWeek', week],
    dependsOn: ['movement'],
    keepsPreviousResult: true,
    read: async (orm) => ({
      week,
      movements: await orm
        .select()
        .from(movements)
        .where(between(movements.date, week.start, week.end)),
    }),
  });
}

/** Reads whole weeks, so that the total of the oldest week is complete. */
async function readHistory(
  orm: Orm,
  minRowCount: number,
  firstWeekday: Weekday,
): Promise<{ weeks: MovementWeek[]; hasMore: boolean }> {
  const [boundaryRow] = await orm
    .select({ date: movements.date })
    .from(movements)
    .orderBy(desc(movements.date))
    .limit(1)
    .offset(minRowCount);
  const rows = await orm
    .select()
    .from(movements)
    .where(boundaryRow && gte(movements.date, getWeekRange(boundaryRow.date, firstWeekday).start))
    .orderBy(desc(movements.date), desc(movements.id));
  return { weeks: groupMovementsByWeek(rows, firstWeekday), hasMore: boundaryRow !== undefined };
}

/** Newest first. */
export function useMovementHistory(): {
  weeks: MovementWeek[] | undefined;
  loadNextPage: () => void;
} {
  const { firstWeekday } = useFormatter();
  const [minRowCount, setMinRowCount] = useState(HISTORY_PAGE_SIZE);
  const history = useDatabaseQuery({
    key: ['movementHistory', minRowCount, firstWeekday],
    dependsOn: ['movement'],
    keepsPreviousResult: true,
    read: (orm) => readHistory(orm, minRowCount, firstWeekday),
  });

  function loadNextPage(): void {
    if (history?.hasMore) setMinRowCount(minRowCount + HISTORY_PAGE_SIZE);
  }

  return { weeks: history?.weeks, loadNextPage };
}

/** The minutes of the latest entry of `kind`, which a new entry starts from. */
export function useDefaultMinutes(kind: MovementKind): number | undefined {
  return useDatabaseQuery({
    key: ['defaultMovementMinutes', kind],
    dependsOn: ['movement'],
    read: async (orm) => {
      const [latestRow] = await orm
        .select({ minutes: movements.minutes })
        .from(movements)
        .where(eq(movements.kind, kind))
        .orderBy(desc(movements.date), desc(movements.id))
        .limit(1);
      return latestRow?.minutes ?? DEFAULT_MOVEMENT_MINUTES;
    },
  });
}
