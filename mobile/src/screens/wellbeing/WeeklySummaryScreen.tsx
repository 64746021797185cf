import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../../components/DeferredContent';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { PeriodPager } from '../../components/PeriodPager';
import { usePeriodPager } from '../../components/usePeriodPager';
import { DayTable } from '../../features/weeklySummary/DayTable';
import { LoggedHabitList } from '../../features/weeklySummary/LoggedHabitList';
import { useWeeklySummary } from '../../features/weeklySummary/useWeeklySummary';
import { WeekDescription } from '../../features/weeklySummary/WeekDescription';
import { WeekTotals } from '../../features/weeklySummary/WeekTotals';
import { useToday } from '../../services/useClock';

export function WeeklySummaryScreen(): ReactElement {
  const { t } = useTranslation('wellbeing');
  const navigation = useNavigation();
  const today = useToday();
  const { range, pagerProps } = usePeriodPager('week');
  const summary = useWeeklySummary(range);

  function addMood(): void {
    navigation.navigate('MoodEditor', { date: today < range.end ? today : range.end });
  }

  return (
    <StackScreen title={t('summary.title')}>
      <PeriodPager {...pagerProps} />
      {summary?.isEmpty && (
        <EmptyState
          title={t('summary.empty.title')}
          message={t('summary.empty.message')}
          actions={[{ label: t('summary.empty.action'), icon: Plus, onPress: addMood }]}
        />
      )}
      {summary && !summary.isEmpty && (
        <>
          <WeekDescription summary={summary} />
          <WeekTotals summary={summary} />
          <DayTable days={summary.days} />
          <DeferredContent>
            <LoggedHabitList loggedHabits={summary.loggedHabits} />
          </DeferredContent>
        </>
      )}
    </StackScreen>
  );
}
