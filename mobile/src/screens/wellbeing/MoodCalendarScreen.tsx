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

export function MoodCalendarScreen(): ReactElement {
  const { t } = useTranslation('mood');
  const month = usePeriodPager('month');
  const log = useMoodLog(month.range);

  return (
    <StackScreen title={t('calendar.title')}>
      {log && (
        <>
          <MoodCalendar month={{ ...month, range: log.range }} moods={log.moods} />
          {log.moods.length === 0 ? (
            <EmptyState {...MOOD_APPEARANCE.okay} title={t('calendar.empty')} />
          ) : (
            <MoodDistribution moods={log.moods} />
          )}
          <MoodNotes moods={log.moods} />
        </>
      )}
    </StackScreen>
  );
}
