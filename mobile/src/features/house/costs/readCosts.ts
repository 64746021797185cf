import { desc, sql } from 'drizzle-orm';
import min from 'lodash/min';
import orderBy from 'lodash/orderBy';
import type { Orm } from '../../../database/openDatabase';
import { expenses, repayments } from '../../../database/tables/house.tables';
import { calculateBalances, type Balances } from '../../../domain/house/balances';
import type { Expense, Repayment } from '../../../domain/records/records';
import type { LocalDate } from '../../../domain/time/localDate';

export type CostEntry = Expense | Repayment;

export type CostSummary = {
  balances: Balances;
  repaymentIds: string[];
  /** The date of the earliest entry, or `null` without any. */
  startDate: LocalDate | null;
};

export async function readCostSummary(orm: Orm): Promise<CostSummary> {
  const { payerId, splitIds, amountCents, date } = expenses;
  const [expenseTotals, repaymentRows] = await Promise.all([
    orm
      .select({
        payerId,
        splitIds,
        // Each remainder stays with its payer, so remainders must not add up to further shares.
        amountCents: sql<number>`sum(${amountCents} - ${amountCents} % json_array_length(${splitIds}))`,
        date: sql<LocalDate>`min(${date})`,
      })
      .from(expenses)
      .groupBy(payerId, splitIds),
    orm.select().from(repayments),
  ]);
  return {
    balances: calculateBalances(expenseTotals, repaymentRows),
    repaymentIds: repaymentRows.map(({ id }) => id),
    startDate: min([...expenseTotals, ...repaymentRows].map((row) => row.date)) ?? null,
  };
}

/** The latest `maxCount` entries, latest first. */
export async function readCostEntries(orm: Orm, maxCount: number): Promise<CostEntry[]> {
  const [repaymentRows, expenseRows] = await Promise.all([
    orm
      .select()
      .from(repayments)
      .orderBy(desc(repayments.date), desc(repayments.id))
      .limit(maxCount),
    orm.select().from(expenses).orderBy(desc(expenses.date), desc(expenses.id)).limit(maxCount),
  ]);
  return orderBy([...repaymentRows, ...expenseRows], 'date', 'desc').slice(0, maxCount);
}
