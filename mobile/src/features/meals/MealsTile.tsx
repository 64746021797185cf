import { useNavigation } from '@react-navigation/native';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile } from '../../components/Tile';
import { findNextMeal } from '../../domain/meals/mealPlan';
import { addDaysToDate } from '../../domain/time/localDate';
import { useNow, useToday } from '../../services/useClock';
import { useMealPlan, type MealPlan } from './useMeals';

export function MealsTile(): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const today = useToday();
  const now = useNow();
  const plan = useMealPlan({ start: today, end: addDaysToDate(today, 1) });

  function getSubtitle({ meals }: MealPlan): string {
    const meal = findNextMeal(meals, now);
    if (!meal) return t('tile.empty');
    return t(meal.date === today ? `tile.${meal.slot}` : 'tile.tomorrow', { text: meal.text });
  }

  return (
    <Tile
      direction="vertical"
      icon={Utensils}
      tint="orange"
      title={t('title')}
      subtitle={plan && getSubtitle(plan)}
      onPress={() => navigation.navigate('Meals')}
    />
  );
}
