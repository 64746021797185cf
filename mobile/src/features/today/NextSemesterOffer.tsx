import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Semester } from '../../domain/records/records';
import { useFormatter } from '../../i18n/LocaleProvider';
import { usePreference, type Preference } from '../preferences/usePreference';

const DISMISSED_SEMESTER_PREFERENCE: Preference<string | null> = {
  key: 'today.dismissedSemesterId',
  defaultValue: null,
};

export function NextSemesterOffer({
  endedSemester,
}: {
  endedSemester: Semester;
}): ReactElement | null {
  const { t } = useTranslation(['today', 'timetable']);
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const [dismissedId, setDismissedId] = usePreference(DISMISSED_SEMESTER_PREFERENCE);

  /** Saving the semester reveals its grid. */
  function openSemesterEditor(): void {
    navigation.navigate('Timetable');
    navigation.navigate('SemesterEditor', {});
  }

  if (dismissedId === endedSemester.id) return null;
  return (
    <Section
      title={t('timetable:semester.semester')}
      action={{ label: t('checklist.hide'), onPress: () => setDismissedId(endedSemester.id) }}
    >
      <ListCard>
        <ListRow
          title={t('nextSemester.title')}
          subtitle={t('nextSemester.ended', { date: formatDate(endedSemester.end, 'dayMonth') })}
          leading={<IconTile icon={CalendarRange} />}
          onPress={openSemesterEditor}
        />
      </ListCard>
    </Section>
  );
}
