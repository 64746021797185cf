import { between, count, desc, max } from 'drizzle-orm';
import type { Orm } from '../../database/openDatabase';
import { meals } from '../../database/tables/everyday.tables';
import type { MealSlot } from '../../domain/meals/mealPlan';
import { rankSuggestions, type MealSuggestion } from '../../domain/meals/suggestions';
import type { Meal } from '../../domain/records/records';
import type { DateRange } from '../../domain/time/localDate';
import { useDatabaseQuery } from '../data/useDatabaseQuery';

const MAX_USAGE_ROW_COUNT = 300;

export type MealPlan = { range: DateRange; meals: Meal[] };

export async function readMeals(orm: Orm, { start, end }: DateRange): Promise<Meal[]> {
  return orm
    .select()
    .from(meals)
    .where(between(meals.date, start, end));
}

export function useMealPlan(range: DateRange): MealPlan | undefined {
  return useDatabaseQuery({
    key: ['mealPlan', range],
    dependsOn: ['meal'],
    keepsPreviousResult: true,
    read: async (orm) => ({ range, meals: await readMeals(orm, range) }),
  });
}

export function useMealSuggestions(slot: MealSlot): MealSuggestion[] | undefined {
  return useDatabaseQuery({
    key: ['mealSuggestions', slot],
    dependsOn: ['meal'],
    read: async (orm) => {
      const usages = await orm
        .select({
          text: meals.text,
          slot: meals.slot,
          ingredients: meals.ingredients,
          usageCount: count(),
        })
        .from(meals)
        .groupBy(meals.text, meals.slot, meals.ingredients)
        .orderBy(desc(max(meals.date)))
        .limit(MAX_USAGE_ROW_COUNT);
      return rankSuggestions(usages, slot);
    },
  });
}
