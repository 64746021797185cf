import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSectionList } from '../../components/CardSectionList';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import { resolveCategory, type BudgetCategory } from '../../domain/budget/categories';
import { getDefaultEntryDate } from '../../domain/budget/monthSummary';
import type { DateRange } from '../../domain/time/localDate';
import { BudgetEntryRow } from '../../features/budget/BudgetEntryRow';
import { CategorySummary } from '../../features/budget/CategorySummary';
import { useBudgetMonth } from '../../features/budget/useBudgetMonth';
import { useToday } from '../../services/useClock';

type BudgetCategoryScreenProps = StaticScreenProps<{
  month: DateRange;
  category: BudgetCategory;
  isIncome: boolean;
}>;

export function BudgetCategoryScreen({ route }: BudgetCategoryScreenProps): ReactElement {
  const { month, category, isIncome } = route.params;
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const today = useToday();
  const budgetMonth = useBudgetMonth(month);
  const entries = budgetMonth?.entries.filter(
    (entry) => entry.isIncome === isIncome && resolveCategory(entry) === category,
  );

  useGoBackWhen(entries?.length === 0);

  function addEntry(): void {
    const date = getDefaultEntryDate(month, today);
    navigation.navigate('BudgetEntryEditor', { date, category, isIncome });
  }

  return (
    <StackScreen
      title={t(`categories.${category}`)}
      isScrollable={false}
      actions={
        <IconButton variant="primary" icon={Plus} label={t('editor.newTitle')} onPress={addEntry} />
      }
    >
      {budgetMonth && entries && entries.length > 0 && (
        <CardSectionList
          header={
            <CategorySummary
              budgetMonth={budgetMonth}
              amountCents={sumBy(entries, 'amountCents')}
              isIncome={isIncome}
            />
          }
          sections={[{ key: 'entries', title: t('latest'), items: entries }]}
          renderItem={(entry) => <BudgetEntryRow entry={entry} />}
        />
      )}
    </StackScreen>
  );
}
