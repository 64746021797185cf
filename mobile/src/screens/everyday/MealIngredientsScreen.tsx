import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listIngredients } from '../../domain/meals/ingredients';
import type { DateRange } from '../../domain/time/localDate';
import { useStoredHouse } from '../../features/house/useStoredHouse';
import { IngredientPicker } from '../../features/meals/IngredientPicker';
import { useMealPlan } from '../../features/meals/useMeals';
import { useAllShoppingItems } from '../../features/shopping/useShoppingItems';
import { useToday } from '../../services/useClock';

export function MealIngredientsScreen({
  route,
}: StaticScreenProps<{ week: DateRange }>): ReactElement | null {
  const today = useToday();
  const plan = useMealPlan(route.params.week);
  const items = useAllShoppingItems();
  const house = useStoredHouse();
  if (!plan || !items || house === undefined) return null;
  return (
    <IngredientPicker
      ingredients={listIngredients(plan.meals, items, today)}
      houseId={house?.id ?? null}
    />
  );
}
