import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { MealSlot } from '../../domain/meals/mealPlan';
import { buildMealId } from '../../domain/records/naturalIds';
import type { LocalDate } from '../../domain/time/localDate';
import { useInitialRecord } from '../../features/data/useInitialRecord';
import { MealEditor } from '../../features/meals/MealEditor';
import { useMealSuggestions } from '../../features/meals/useMeals';

export function MealEditorScreen({
  route,
}: StaticScreenProps<{ date: LocalDate; slot: MealSlot }>): ReactElement | null {
  const { date, slot } = route.params;
  const meal = useInitialRecord('meal', buildMealId(date, slot));
  const suggestions = useMealSuggestions(slot);
  if (meal === undefined || !suggestions) return null;
  return <MealEditor date={date} slot={slot} meal={meal} suggestions={suggestions} />;
}
