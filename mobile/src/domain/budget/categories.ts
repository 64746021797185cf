import type { BudgetEntry } from '../records/records';

const SPENDING_CATEGORIES = [
  'food',
  'travel',
  'study',
  'home',
  'bills',
  'fun',
  'health',
  'clothes',
  'other',
] as const;
const INCOME_CATEGORIES = ['job', 'allowance', 'grant', 'gift', 'other'] as const;

export type BudgetCategory = (typeof SPENDING_CATEGORIES | typeof INCOME_CATEGORIES)[number];

/** The first is the default of a new entry. */
export function listCategories(
  isIncome: boolean,
): typeof SPENDING_CATEGORIES | typeof INCOME_CATEGORIES {
  return isIncome ? INCOME_CATEGORIES : SPENDING_CATEGORIES;
}

/** Maps an unknown key, such as one synced from a newer version of the app, to `other`. */
export function resolveCategory({
  category,
  isIncome,
}: Pick<BudgetEntry, 'category' | 'isIncome'>): BudgetCategory {
  return listCategories(isIncome).find((key) => key === category) ?? 'other';
}
