import orderBy from 'lodash/orderBy';
import type { Meal } from '../records/records';
import { foldText } from '../text/foldText';
import type { MealSlot } from './mealPlan';

const MAX_SUGGESTION_COUNT = 6;

export type MealUsage = Pick<Meal, 'text' | 'slot' | 'ingredients'> & { usageCount: number };

export type MealSuggestion = Pick<Meal, 'text' | 'ingredients'> & {
  searchKey: string;
  slotUsageCount: number;
};

/**
 * Returns one suggestion per dish, with its latest ingredients, ranked by its use in `slot` and then
 * by recency. `usages` must be sorted newest first.
 */
export function rankSuggestions(usages: MealUsage[], slot: MealSlot): MealSuggestion[] {
  const suggestionsByKey = new Map<string, MealSuggestion>();
  for (const usage of usages) {
    const searchKey = foldText(usage.text);
    const suggestion = suggestionsByKey.get(searchKey) ?? {
      searchKey,
      text: usage.text,
      ingredients: null,
      slotUsageCount: 0,
    };
    suggestion.ingredients ??= usage.ingredients;
    if (usage.slot === slot) suggestion.slotUsageCount += usage.usageCount;
    suggestionsByKey.set(searchKey, suggestion);
  }
  return orderBy([...suggestionsByKey.values()], 'slotUsageCount', 'desc');
}

/** The suggestions that contain the draft's text and would complete its text or ingredients. */
export function filterSuggestions(
  suggestions: MealSuggestion[],
  draft: { text: string; ingredients: string },
): MealSuggestion[] {
  const query = foldText(draft.text);
  return suggestions
    .filter(({ searchKey, ingredients }) =>
      searchKey === query
        ? ingredients !== null && draft.ingredients === ''
        : searchKey.includes(query),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
