import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import { buildMealId } from '../records/naturalIds';
import type { Meal } from '../records/records';
import { addDaysToDate, DAYS_PER_WEEK } from '../time/localDate';
import { combineDateTime, type LocalDateTime, type LocalTime } from '../time/localTime';

export type MealSlot = Meal['slot'];

export const MEAL_SLOTS: MealSlot[] = ['breakfast', 'lunch', 'dinner'];

const SLOT_END_TIMES: Record<MealSlot, LocalTime> = {
  breakfast: '10:00',
  lunch: '15:00',
  dinner: '22:00',
};

function getMealEnd({ date, slot }: Meal): LocalDateTime {
  return combineDateTime(date, SLOT_END_TIMES[slot]);
}

export function sortMeals(meals: Meal[]): Meal[] {
  return sortBy(meals, getMealEnd);
}

export function findNextMeal(meals: Meal[], now: LocalDateTime): Meal | undefined {
  return sortMeals(meals).find((meal) => getMealEnd(meal) > now);
}

/** Returns `previousMeals` moved one week later, except where `plannedMeals` fills the slot. */
export function copyMealsToNextWeek(previousMeals: Meal[], plannedMeals: Meal[]): Meal[] {
  const copies = previousMeals.map((meal) => {
    const date = addDaysToDate(meal.date, DAYS_PER_WEEK);
    return { ...meal, id: buildMealId(date, meal.slot), date };
  });
  return differenceBy(copies, plannedMeals, 'id');
}
