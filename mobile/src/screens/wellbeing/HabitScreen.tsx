import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/layout/StackScreen';
import { useGoBackWhen } from '../../components/layout/useGoBackWhen';
import { HabitCalendar } from '../../features/habits/HabitCalendar';
import { HabitProgressCard } from '../../features/habits/HabitProgressCard';
import { RecentWeeksChart } from '../../features/habits/RecentWeeksChart';
import { useWeeklyProgress } from '../../features/habits/useHabits';

export function HabitScreen({ route }: StaticScreenProps<{ habitId: string }>): ReactElement {
  const { habitId } = route.params;
  const { t } = useTranslation('habits');
  const navigation = useNavigation();
  const weeklyProgress = useWeeklyProgress();
  const progress = weeklyProgress?.find(({ habit }) => habit.id === habitId);

  useGoBackWhen(weeklyProgress !== undefined && !progress);

  if (!progress) return <StackScreen />;
  return (
    <StackScreen
      title={progress.habit.name}
      actions={
        <IconButton
          icon={Pencil}
          label={t('editor.editTitle')}
          onPress={() => navigation.navigate('HabitEditor', { habitId })}
        />
      }
    >
      <HabitProgressCard progress={progress} />
      <HabitCalendar habitId={habitId} />
      <RecentWeeksChart habit={progress.habit} />
    </StackScreen>
  );
}
