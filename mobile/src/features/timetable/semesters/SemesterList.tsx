import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../../components/form/Hint';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import type { Semester } from '../../../domain/records/records';
import { isDateInRange } from '../../../domain/time/localDate';
import { useToday } from '../../../services/useClock';
import { useTimetableFormatter } from '../useTimetableFormatter';

export function SemesterList({ semesters }: { semesters: Semester[] }): ReactElement {
  const { t } = useTranslation(['timetable', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const { formatSemesterName, formatRangeWithYear } = useTimetableFormatter();

  return (
    <Section
      title={t('semester.semesters')}
      action={{
        label: t('common:actions.add'),
        spokenLabel: t('semester.newTitle'),
        icon: Plus,
        onPress: () => navigation.navigate('SemesterEditor', {}),
      }}
    >
      {semesters.length === 0 && <Hint icon={CalendarRange} text={t('semester.empty')} />}
      <ListCard>
        {[...semesters].reverse().map((semester) => (
          <ListRow
            key={semester.id}
            title={formatSemesterName(semester)}
            subtitle={formatRangeWithYear(semester)}
            leading={
              <IconTile icon={CalendarRange} tint={semester.end < today ? 'neutral' : 'primary'} />
            }
            badge={
              isDateInRange(today, semester)
                ? { label: t('semester.current'), tint: 'primary' }
                : undefined
            }
            onPress={() => navigation.navigate('SemesterEditor', { semesterId: semester.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
