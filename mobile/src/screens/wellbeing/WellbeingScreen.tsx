import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../../components/DeferredContent';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/layout/TabScreen';
import { addDaysToDate, DAYS_PER_WEEK } from '../../domain/time/localDate';
import { HabitSection } from '../../features/habits/HabitSection';
import { useWeeklyProgress } from '../../features/habits/useHabits';
import { MoodCard } from '../../features/mood/MoodCard';
import { RelaxationCards } from '../../features/relaxation/RelaxationCards';
import { SleepCard } from '../../features/sleep/SleepCard';
import { useSleepLog } from '../../features/sleep/useSleeps';
import { HistoryLinks } from '../../features/weeklySummary/HistoryLinks';
import { useToday } from '../../services/useClock';

export function WellbeingScreen(): ReactElement {
  const { t } = useTranslation(['common', 'wellbeing']);
  const navigation = useNavigation();
  const today = useToday();
  const sleepLog = useSleepLog({ start: addDaysToDate(today, 1 - DAYS_PER_WEEK), end: today });
  const weeklyProgress = useWeeklyProgress();

  return (
    <TabScreen
      caption={t('time.thisWeek')}
      title={t('tabs.Wellbeing')}
      actions={
        <IconButton
          icon={ChartNoAxesColumn}
          label={t('wellbeing:summary.title')}
          onPress={() => navigation.navigate('WeeklySummary')}
        />
      }
    >
      {sleepLog && weeklyProgress && (
        <>
          <MoodCard />
          <RelaxationCards />
          <SleepCard {...sleepLog} />
          <HabitSection weeklyProgress={weeklyProgress} />
          <DeferredContent>
            <HistoryLinks />
          </DeferredContent>
        </>
      )}
    </TabScreen>
  );
}
