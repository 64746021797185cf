import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { PagerCard } from '../../components/PagerCard';
import { Column } from '../../components/Stack';
import { usePeriodPager } from '../../components/usePeriodPager';
import { getDefaultEntryDate } from '../../domain/budget/monthSummary';
import { parseLocalDate, type LocalDate } from '../../domain/time/localDate';
import { BudgetHistorySheet } from '../../features/budget/BudgetHistorySheet';
import { BudgetMonthList } from '../../features/budget/BudgetMonthList';
import { MonthSummary } from '../../features/budget/MonthSummary';
import { useBudgetMonth } from '../../features/budget/useBudgetMonth';
import { useToday } from '../../services/useClock';

export function BudgetScreen(): ReactElement {
  const { t } = useTranslation('budget');
  const navigation = useNavigation();
  const today = useToday();
  const { range: month, pagerProps, setOffset } = usePeriodPager('month', { allowsFuture: true });
  const budgetMonth = useBudgetMonth(month);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const isEmpty = budgetMonth?.entries.length === 0;

  function addEntry(): void {
    setIsHistoryOpen(false);
    navigation.navigate('BudgetEntryEditor', { date: getDefaultEntryDate(month, today) });
  }

  function showMonth(monthStart: LocalDate): void {
    setOffset(differenceInCalendarMonths(parseLocalDate(monthStart), parseLocalDate(today)));
    setIsHistoryOpen(false);
  }

  return (
    <StackScreen
      title={t('title')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon={ChartColumn}
            label={t('history.title')}
            onPress={() => setIsHistoryOpen(true)}
          />
          <IconButton
            variant="primary"
            icon={Plus}
            label={t('editor.newTitle')}
            onPress={addEntry}
          />
        </>
      }
    >
      {budgetMonth && (
        <BudgetMonthList
          budgetMonth={budgetMonth}
          header={
            <Column gap={isEmpty ? 'xxl' : 'md'}>
              <PagerCard {...pagerProps}>
                <MonthSummary {...budgetMonth} />
              </PagerCard>
              {isEmpty && (
                <EmptyState
                  icon={Wallet}
                  tint="blue"
                  title={t('empty.title')}
                  message={t('empty.message')}
                  actions={[{ label: t('empty.action'), icon: Plus, onPress: addEntry }]}
                />
              )}
            </Column>
          }
        />
      )}
      {isHistoryOpen && (
        <BudgetHistorySheet
          onSelect={showMonth}
          onAddEntry={addEntry}
          onClose={() => setIsHistoryOpen(false)}
        />
      )}
    </StackScreen>
  );
}
