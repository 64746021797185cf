import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { usePeriodPager } from '../../components/usePeriodPager';
import { MOOD_APPEARANCE } from '../../features/mood/moodAppearance';
import { MoodCalendar } from '../../features/mood/MoodCalendar';
import { MoodDistribution } from '../../features/mood/MoodDistribution';
import { MoodNotes } from '../../features/mood/MoodNotes';
import { useMoodLog } from '../../features/mood/useMoods';
import { useToday } from '../../services/useClock';

export function MoodCalendarScreen(): ReactElement {
  const { t } = useTranslation(['mood', 'wellbeing']);
  const navigation = useNavigation();
  const today = useToday();
  const month = usePeriodPager('month');
  const log = useMoodLog(month.range);

  function addMood(): void {
    navigation.navigate('MoodEditor', { date: today < month.range.end ? today : month.range.end });
  }

  return (
    <StackScreen title={t('calendar.title')}>
      {log && (
        <>
          <MoodCalendar month={{ ...month, range: log.range }} moods={log.moods} />
          {log.moods.length === 0 ? (
            <EmptyState
              {...MOOD_APPEARANCE.okay}
              title={t('calendar.empty')}
              actions={[
                { label: t('wellbeing:summary.empty.action'), icon: Plus, onPress: addMood },
              ]}
            />
          ) : (
            <MoodDistribution moods={log.moods} />
          )}
          <MoodNotes moods={log.moods} />
        </>
      )}
    </StackScreen>
  );
}
