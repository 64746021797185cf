import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { HighlightCard } from '../../components/HighlightCard';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useAmountFormatter } from './useAmountFormatter';
import type { BudgetMonth } from './useBudgetMonth';

type CategorySummaryProps = { budgetMonth: BudgetMonth; amountCents: number; isIncome: boolean };

export function CategorySummary({
  budgetMonth,
  amountCents,
  isIncome,
}: CategorySummaryProps): ReactElement {
  const { t } = useTranslation('budget');
  const { formatDate } = useFormatter();
  const formatAmount = useAmountFormatter();
  const direction = isIncome ? 'income' : 'spending';
  const percent = Math.round((amountCents * 100) / budgetMonth[direction].totalCents);

  return (
    <HighlightCard overline={formatDate(budgetMonth.month.start, 'monthYear')}>
      <AppText variant="headline">{formatAmount(amountCents)}</AppText>
      <AppText variant="caption">{t(`share.${direction}`, { percent })}</AppText>
    </HighlightCard>
  );
}
