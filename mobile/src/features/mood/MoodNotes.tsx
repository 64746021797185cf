import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { toMoodLevel } from '../../domain/mood/moodLevels';
import type { Mood } from '../../domain/records/records';
import { useFormatter } from '../../i18n/LocaleProvider';
import { MOOD_APPEARANCE } from './moodAppearance';

export const MoodNotes = memo(function MoodNotes({
  moods,
}: {
  moods: Mood[];
}): ReactElement | null {
  const { t } = useTranslation('mood');
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const moodsWithNotes = moods.filter(({ note }) => note);

  if (moodsWithNotes.length === 0) return null;
  return (
    <Section title={t('calendar.notes')}>
      <ListCard>
        {moodsWithNotes.map(({ date, score, note }) => (
          <ListRow
            key={date}
            title={upperFirst(formatDate(date))}
            subtitle={note ?? undefined}
            leading={<IconTile {...MOOD_APPEARANCE[toMoodLevel(score)]} />}
            onPress={() => navigation.navigate('MoodEditor', { date })}
          />
        ))}
      </ListCard>
    </Section>
  );
});
