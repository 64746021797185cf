import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSectionList, type CardSection } from '../../components/CardSectionList';
import type { BudgetEntry } from '../../domain/records/records';
import { BudgetEntryRow } from './BudgetEntryRow';
import { CategoryRow, type CategoryRowProps } from './CategoryRow';
import { useAmountFormatter } from './useAmountFormatter';
import type { BudgetMonth } from './useBudgetMonth';

type ListItem = BudgetEntry | { id: string; categoryProps: CategoryRowProps };

type BudgetMonthListProps = { budgetMonth: BudgetMonth; header: ReactElement };

function renderItem(item: ListItem): ReactElement {
  return 'categoryProps' in item ? (
    <CategoryRow {...item.categoryProps} />
  ) : (
    <BudgetEntryRow entry={item} />
  );
}

/** A month's spending and income by category, then its entries. */
export function BudgetMonthList({ budgetMonth, header }: BudgetMonthListProps): ReactElement {
  const { month, entries } = budgetMonth;
  const { t } = useTranslation('budget');
  const formatAmount = useAmountFormatter();

  function buildCategorySection(kind: 'spending' | 'income'): CardSection<ListItem> {
    const { categories, totalCents } = budgetMonth[kind];
    return {
      key: kind,
      title: t(`${kind}ByCategory`),
      detail: formatAmount(totalCents),
      items: categories.map((total) => ({
        id: `${kind}:${total.category}`,
        categoryProps: { ...total, totalCents, month, isIncome: kind === 'income' },
      })),
    };
  }

  return (
    <CardSectionList
      header={header}
      sections={[
        buildCategorySection('spending'),
        buildCategorySection('income'),
        { key: 'entries', title: t('latest'), items: entries },
      ]}
      renderItem={renderItem}
    />
  );
}
