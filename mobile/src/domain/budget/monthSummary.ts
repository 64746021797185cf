import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import type { BudgetEntry } from '../records/records';
import { countDaysBetween, isDateInRange, type DateRange, type LocalDate } from '../time/localDate';
import { resolveCategory, type BudgetCategory } from './categories';

export type CategoryTotal = { category: BudgetCategory; amountCents: number };

/** `categories` is sorted by descending amount. */
export type Breakdown = { totalCents: number; categories: CategoryTotal[] };

export type LimitStatus = {
  /** Negative when spending exceeds the limit. */
  remainingCents: number;
  /** Rounded down, so that it reads 100 only when nothing remains. */
  usedPercent: number;
  /** Per remaining day, today included. `null` for a past month or under one cent a day. */
  dailyCents: number | null;
};

/** The id and `month` of a Budget record: `2027-03`. */
export function getMonthKey(month: DateRange): string {
  return month.start.slice(0, 7);
}

function buildBreakdown(entries: BudgetEntry[]): Breakdown {
  const categories = Object.entries(groupBy(entries, resolveCategory)).map(
    ([category, categoryEntries]) => ({
      category: category as BudgetCategory,
      amountCents: sumBy(categoryEntries, 'amountCents'),
    }),
  );
  return {
    totalCents: sumBy(entries, 'amountCents'),
    categories: orderBy(categories, 'amountCents', 'desc'),
  };
}

export function summarizeEntries(entries: BudgetEntry[]): {
  spending: Breakdown;
  income: Breakdown;
} {
  const [incomeEntries, spendingEntries] = partition(entries, 'isIncome');
  return { spending: buildBreakdown(spendingEntries), income: buildBreakdown(incomeEntries) };
}

type LimitInput = { limitCents: number; spentCents: number; month: DateRange; today: LocalDate };

export function calculateLimitStatus({
  limitCents,
  spentCents,
  month,
  today,
}: LimitInput): LimitStatus {
  const remainingCents = limitCents - spentCents;
  const remainingDayCount =
    countDaysBetween(today > month.start ? today : month.start, month.end) + 1;
  const dailyCents = remainingDayCount > 0 ? Math.floor(remainingCents / remainingDayCount) : 0;
  return {
    remainingCents,
    usedPercent: Math.floor((spentCents * 100) / limitCents),
    dailyCents: dailyCents > 0 ? dailyCents : null,
  };
}

/** The day of `month` that is nearest to `today`, so that a new entry lands in the visible month. */
export function getDefaultEntryDate(month: DateRange, today: LocalDate): LocalDate {
  if (isDateInRange(today, month)) return today;
  return today < month.start ? month.start : month.end;
}
