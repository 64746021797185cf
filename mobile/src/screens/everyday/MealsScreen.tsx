import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { PagerCard } from '../../components/PagerCard';
import { usePeriodPager } from '../../components/usePeriodPager';
import { useHasRecords } from '../../features/data/useHasRecords';
import { MealWeekActions } from '../../features/meals/MealWeekActions';
import { MealWeekGrid } from '../../features/meals/MealWeekGrid';
import { useMealPlan } from '../../features/meals/useMeals';
import { useToday } from '../../services/useClock';

export function MealsScreen(): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const today = useToday();
  const { range: week, pagerProps } = usePeriodPager('week', { allowsFuture: true });
  const plan = useMealPlan(week);
  const hasMeals = useHasRecords(['meal']);
  const [hasStartedPlanning, setHasStartedPlanning] = useState(false);

  function planFirstMeal(): void {
    setHasStartedPlanning(true);
    navigation.navigate('MealEditor', { date: today, slot: 'dinner' });
  }

  if (!plan || hasMeals === undefined) return <StackScreen title={t('title')} />;
  return (
    <StackScreen title={t('title')}>
      {hasMeals || hasStartedPlanning ? (
        <PagerCard {...pagerProps}>
          <MealWeekGrid {...plan} />
        </PagerCard>
      ) : (
        <EmptyState
          icon={Utensils}
          tint="orange"
          title={t('empty.title')}
          message={t('empty.message')}
          actions={[{ label: t('empty.action'), icon: Plus, onPress: planFirstMeal }]}
        />
      )}
      {hasMeals && <MealWeekActions {...plan} />}
    </StackScreen>
  );
}
