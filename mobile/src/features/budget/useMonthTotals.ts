import { desc, sql } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { budgetEntries } from '../../database/tables/everyday.tables';
import type { LocalDate } from '../../domain/time/localDate';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

export type MonthTotal = { monthStart: LocalDate; spentCents: number; incomeCents: number };

async function readMonthTotals(orm: Orm): Promise<MonthTotal[]> {
  const { date, amountCents, isIncome } = budgetEntries;
  const monthStart = sql<LocalDate>`date(${date}, 'start of month')`;
  return orm
    .select({
      monthStart,
      spentCents: sql<number>`sum(iif(${isIncome}, 0, ${amountCents}))`,
      incomeCents: sql<number>`sum(iif(${isIncome}, ${amountCents}, 0))`,
    })
    .from(budgetEntries)
    .groupBy(monthStart)
    .orderBy(desc(monthStart));
}

/** The months that have entries, latest first. */
export function useMonthTotals(): MonthTotal[] | undefined {
  return useDatabaseQuery({
    key: ['budgetMonthTotals'],
    dependsOn: ['budgetEntry'],
    read: readMonthTotals,
  });
}
