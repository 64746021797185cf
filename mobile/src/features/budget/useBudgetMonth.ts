import { between, desc, lte } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { budgetEntries, budgets } from '../../database/tables/everyday.tables';
import { getMonthKey, summarizeEntries, type Breakdown } from '../../domain/budget/monthSummary';
import type { Budget, BudgetEntry } from '../../domain/records/records';
import type { DateRange } from '../../domain/time/localDate';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

export type BudgetMonth = {
  month: DateRange;
  /** The month's own limit, or else the latest earlier one. */
  budget: Budget | null;
  /** Newest first. */
  entries: BudgetEntry[];
  spending: Breakdown;
  income: Breakdown;
};

async function readBudgetMonth(orm: Orm, month: DateRange): Promise<BudgetMonth> {
  const [[budget = null], entries] = await Promise.all([
    orm
      .select()
      .from(budgets)
      .where(lte(budgets.month, getMonthKey(month)))
      .orderBy(desc(budgets.month))
      .limit(1),
    orm
      .select()
      .from(budgetEntries)
      .where(between(budgetEntries.date, month.start, month.end))
      .orderBy(desc(budgetEntries.date), desc(budgetEntries.id)),
  ]);
  return { month, budget, entries, ...summarizeEntries(entries) };
}

export function useBudgetMonth(month: DateRange): BudgetMonth | undefined {
  return useDatabaseQuery({
    key: ['budgetMonth', month],
    dependsOn: ['budget', 'budgetEntry'],
    keepsPreviousResult: true,
    read: (orm) => readBudgetMonth(orm, month),
  });
}
