import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogCalendar, type DayMarker } from '../../components/LogCalendar';
import type { PagedPeriod } from '../../components/usePeriodPager';
import { toMoodLevel } from '../../domain/mood/moodLevels';
import type { Mood } from '../../domain/records/records';
import type { LocalDate } from '../../domain/time/localDate';
import { MOOD_APPEARANCE } from './moodAppearance';

export function MoodCalendar({
  month,
  moods,
}: {
  month: PagedPeriod;
  moods: Mood[];
}): ReactElement {
  const { t } = useTranslation('mood');
  const navigation = useNavigation();
  const openEditor = useCallback(
    (date: LocalDate) => navigation.navigate('MoodEditor', { date }),
    [navigation],
  );

  function getMarker(date: LocalDate): DayMarker | undefined {
    const mood = moods.find((record) => record.date === date);
    if (!mood) return undefined;
    const level = toMoodLevel(mood.score);
    return { ...MOOD_APPEARANCE[level], spokenLabel: t(`levels.${level}`) };
  }

  return (
    <LogCalendar month={month} dayRole="button" getMarker={getMarker} onDayPress={openEditor} />
  );
}
