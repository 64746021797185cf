import { useNavigation } from '@react-navigation/native';
import truncate from 'lodash/truncate';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findNextMeal } from '../../domain/meals/mealPlan';
import { addDaysToDate } from '../../domain/time/localDate';
import { useNow, useToday } from '../../services/useClock';
import { PlusTile } from '../plus/PlusTile';
import { useMealPlan, type MealPlan } from './useMeals';

/** What fits the tile's two lines after the slot name. */
const MAX_TEXT_LENGTH = 22;

export function MealsTile(): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const today = useToday();
  const now = useNow();
  const plan = useMealPlan({ start: today, end: addDaysToDate(today, 1) });

  function getSubtitle({ meals }: MealPlan): string {
    const meal = findNextMeal(meals, now);
    if (!meal) return t('tile.empty');
    const text = truncate(meal.text, { length: MAX_TEXT_LENGTH, separator: ' ', omission: '…' });
    return t(meal.date === today ? `tile.${meal.slot}` : 'tile.tomorrow', { text });
  }

  return (
    <PlusTile
      direction="vertical"
      icon={Utensils}
      tint="orange"
      title={t('title')}
      subtitle={plan && getSubtitle(plan)}
      onPress={() => navigation.navigate('Meals')}
    />
  );
}
