import type { StaticScreenProps } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSectionList } from '../../components/CardSectionList';
import { StackScreen } from '../../components/layout/StackScreen';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import { resolveCategory, type BudgetCategory } from '../../domain/budget/categories';
import type { DateRange } from '../../domain/time/localDate';
import { BudgetEntryRow } from '../../features/budget/BudgetEntryRow';
import { useAmountFormatter } from '../../features/budget/useAmountFormatter';
import { useBudgetMonth } from '../../features/budget/useBudgetMonth';
import { useFormatter } from '../../i18n/LocaleProvider';

type BudgetCategoryScreenProps = StaticScreenProps<{
  month: DateRange;
  category: BudgetCategory;
  isIncome: boolean;
}>;

export function BudgetCategoryScreen({ route }: BudgetCategoryScreenProps): ReactElement {
  const { month, category, isIncome } = route.params;
  const { t } = useTranslation('budget');
  const { formatDate } = useFormatter();
  const formatAmount = useAmountFormatter();
  const entries = useBudgetMonth(month)?.entries.filter(
    (entry) => entry.isIncome === isIncome && resolveCategory(entry) === category,
  );

  useGoBackWhen(entries?.length === 0);

  return (
    <StackScreen title={t(`categories.${category}`)} isScrollable={false}>
      {entries && (
        <CardSectionList
          sections={[
            {
              key: 'entries',
              title: formatDate(month.start, 'monthYear'),
              detail: formatAmount(sumBy(entries, 'amountCents')),
              items: entries,
            },
          ]}
          renderItem={(entry) => <BudgetEntryRow entry={entry} />}
        />
      )}
    </StackScreen>
  );
}
