import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listIngredients } from '../../domain/meals/ingredients';
import type { DateRange } from '../../domain/time/localDate';
import { IngredientPicker } from '../../features/meals/IngredientPicker';
import { useMealPlan } from '../../features/meals/useMeals';
import { useShoppingItems } from '../../features/shopping/useShoppingItems';
import { useToday } from '../../services/useClock';

export function MealIngredientsScreen({
  route,
}: StaticScreenProps<{ week: DateRange }>): ReactElement | null {
  const today = useToday();
  const plan = useMealPlan(route.params.week);
  const items = useShoppingItems(null);
  if (!plan || !items) return null;
  return <IngredientPicker ingredients={listIngredients(plan.meals, items, today)} />;
}
