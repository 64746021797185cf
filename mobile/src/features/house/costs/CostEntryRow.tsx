import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { joinDetails, joinSpoken } from '../../../components/joinText';
import { useIsNarrowLayout } from '../../../components/layout/useIsNarrowLayout';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { toExpenseCategory } from '../../../domain/house/expenseCategories';
import type { Expense, Repayment } from '../../../domain/records/records';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useHouse } from '../HouseProvider';
import { CATEGORY_STYLES } from './categoryStyles';
import type { CostEntry } from './readCosts';
import { useCostFormatter } from './useCostFormatter';

export const CostEntryRow = memo(function CostEntryRow({
  entry,
}: {
  entry: CostEntry;
}): ReactElement {
  const { t } = useTranslation('house');
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { formatAmount, formatTransfer } = useCostFormatter();
  const { accountId, getMemberLabel } = useHouse();
  const isNarrow = useIsNarrowLayout();

  function getExpenseProps({ id, title, payerId, splitIds, category }: Expense): ListRowProps {
    return {
      title,
      subtitle: joinDetails(
        payerId === accountId
          ? t('costs.paidByYou')
          : t('costs.paidBy', { name: getMemberLabel(payerId) }),
        t('costs.splitCount', { count: splitIds.length }),
      ),
      leading: <IconTile {...CATEGORY_STYLES[toExpenseCategory(category)]} />,
      onPress: () => navigation.navigate('ExpenseEditor', { expenseId: id }),
    };
  }

  function getRepaymentProps(repayment: Repayment): ListRowProps {
    return {
      title: formatTransfer(repayment),
      subtitle: joinDetails(t('repayment.label'), formatDate(repayment.date, 'shortDayMonth')),
      leading: <IconTile icon={HandCoins} tint="neutral" />,
      onPress: () => navigation.navigate('RepaymentEditor', { repaymentId: repayment.id }),
    };
  }

  const rowProps = 'splitIds' in entry ? getExpenseProps(entry) : getRepaymentProps(entry);
  const amount = formatAmount(entry.amountCents);
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails(isNarrow && amount, rowProps.subtitle)}
      spokenLabel={joinSpoken(rowProps.title, rowProps.subtitle, amount)}
      trailing={!isNarrow && <AppText variant="bodyStrong">{amount}</AppText>}
    />
  );
});
