import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useSnackbar } from '../../components/overlay/SnackbarProvider';
import { copyMealsToNextWeek } from '../../domain/meals/mealPlan';
import { putRecord } from '../../domain/records/changes';
import { addDaysToDate, DAYS_PER_WEEK } from '../../domain/time/localDate';
import { useCommitChanges } from '../data/useCommitChanges';
import { useSession } from '../session/sessionContext';
import { readMeals, type MealPlan } from './useMeals';

export function MealWeekActions({ range, meals }: MealPlan): ReactElement {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const { database } = useSession();
  const commitChanges = useCommitChanges();
  const showSnackbar = useSnackbar();

  async function copyPreviousWeek(): Promise<void> {
    const previousMeals = await readMeals(database.orm, {
      start: addDaysToDate(range.start, -DAYS_PER_WEEK),
      end: addDaysToDate(range.end, -DAYS_PER_WEEK),
    });
    const changes = copyMealsToNextWeek(previousMeals, meals).map((meal) =>
      putRecord('meal', meal),
    );
    if (changes.length > 0) {
      await commitChanges(changes, { undoMessage: t('copy.copied', { count: changes.length }) });
    } else {
      showSnackbar({
        message: t(previousMeals.length === 0 ? 'copy.noMeals' : 'copy.noEmptySlots'),
      });
    }
  }

  return (
    <ListCard>
      <ListRow
        title={t('copy.title')}
        subtitle={t('copy.subtitle')}
        leading={<IconTile icon={Copy} tint="blue" />}
        onPress={copyPreviousWeek}
      />
      {meals.length > 0 && (
        <ListRow
          title={t('ingredients.title')}
          subtitle={t('ingredients.subtitle')}
          leading={<IconTile icon={ShoppingBasket} tint="green" />}
          onPress={() => navigation.navigate('MealIngredients', { week: range })}
        />
      )}
    </ListCard>
  );
}
