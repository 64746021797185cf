import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMonthRange } from '../../domain/time/localDate';
import { useToday } from '../../services/useClock';
import { PlusTile } from '../plus/PlusTile';
import { useAmountFormatter } from './useAmountFormatter';
import { useBudgetMonth, type BudgetMonth } from './useBudgetMonth';

export function BudgetTile(): ReactElement {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const formatAmount = useAmountFormatter();
  const budgetMonth = useBudgetMonth(getMonthRange(useToday()));

  function getSubtitle({ budget, spending: { totalCents } }: BudgetMonth): string {
    if (!budget) {
      return totalCents === 0
        ? t('tile.empty')
        : t('tile.spent', { amount: formatAmount(totalCents) });
    }
    const amount = formatAmount(Math.abs(budget.limitCents - totalCents));
    return t(totalCents > budget.limitCents ? 'tile.over' : 'tile.remaining', { amount });
  }

  return (
    <PlusTile
      direction="vertical"
      icon={Wallet}
      tint="blue"
      title={t('title')}
      subtitle={budgetMonth && getSubtitle(budgetMonth)}
      onPress={() => navigation.navigate('Budget')}
    />
  );
}
