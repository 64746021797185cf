import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import type { Meal, ShoppingItem } from '../records/records';
import { getItemKey, indexItemsByKey, parseItemLines } from '../shopping/shoppingItems';
import type { LocalDate } from '../time/localDate';
import { sortMeals } from './mealPlan';

export type Ingredient = {
  text: string;
  mealTexts: string[];
  /** Whether a meal of today or later uses it. */
  isUpcoming: boolean;
  /** The shopping item with the same text, if there is one. */
  item: ShoppingItem | undefined;
};

/** One ingredient a line. A text of one line is split at each comma that a space follows. */
export function parseIngredients(text: string): string[] {
  const lines = parseItemLines(text);
  return lines.length === 1 ? parseItemLines(text.replaceAll(', ', '\n')) : lines;
}

/** Each distinct ingredient of `meals`, with the needed ones first. */
export function listIngredients(
  meals: Meal[],
  items: ShoppingItem[],
  today: LocalDate,
): Ingredient[] {
  const itemsByKey = indexItemsByKey(items);
  const ingredientsByKey = new Map<string, Ingredient>();
  for (const meal of sortMeals(meals)) {
    for (const text of parseItemLines(meal.ingredients ?? '')) {
      const key = getItemKey(text);
      ingredientsByKey.set(key, {
        text,
        mealTexts: union(ingredientsByKey.get(key)?.mealTexts, [meal.text]),
        isUpcoming: meal.date >= today,
        item: itemsByKey.get(key),
      });
    }
  }
  return sortBy([...ingredientsByKey.values()], (ingredient) => !isIngredientNeeded(ingredient));
}

export function isIngredientNeeded({ isUpcoming, item }: Ingredient): boolean {
  return isUpcoming && !item;
}
