import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Sleep } from '../../domain/records/records';
import { calculateSleepMinutes } from '../../domain/sleep/sleepTimes';
import { listDates, type DateRange } from '../../domain/time/localDate';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useToday } from '../../services/useClock';
import { useCompactDuration } from './useCompactDuration';
import { useSleepTimesFormatter } from './useSleepTimesFormatter';

/** One row for each wake date of `range` up to today, newest first, with or without a record. */
export const SleepList = memo(function SleepList({
  range,
  sleeps,
}: {
  range: DateRange;
  sleeps: Sleep[];
}): ReactElement {
  const { t } = useTranslation('sleep');
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatter();
  const formatCompactDuration = useCompactDuration();
  const formatSleepTimes = useSleepTimesFormatter();
  const today = useToday();
  const dates = listDates(range)
    .filter((date) => date <= today)
    .reverse();

  return (
    <Section title={t('nights')}>
      <ListCard>
        {dates.map((date) => {
          const sleep = sleeps.find((record) => record.date === date);
          return (
            <ListRow
              key={date}
              title={upperFirst(formatRelativeDate(date, today, 'weekday'))}
              subtitle={sleep ? formatSleepTimes(sleep) : t('add')}
              value={sleep && formatCompactDuration(calculateSleepMinutes(sleep))}
              leading={<IconTile icon={sleep ? Moon : Plus} tint={sleep ? 'blue' : 'neutral'} />}
              onPress={() => navigation.navigate('SleepEditor', { date })}
            />
          );
        })}
      </ListCard>
    </Section>
  );
});
