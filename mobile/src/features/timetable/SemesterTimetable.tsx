import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { updateRecord } from '../../domain/records/changes';
import type { Semester } from '../../domain/records/records';
import { hasRotation } from '../../domain/timetable/timetable';
import { useToday } from '../../services/useClock';
import { useCommitChanges } from '../data/useCommitChanges';
import { GridEditor } from './grid/GridEditor';
import { RotationWeekField } from './semesters/RotationWeekField';
import { useSemesterPrompt } from './semesters/useSemesterPrompt';
import { useTimetableFormatter } from './useTimetableFormatter';
import type { TimetableRecords } from './useTimetableRecords';

type SemesterTimetableProps = {
  records: TimetableRecords;
  /** `undefined` while the account has no semester. */
  semester: Semester | undefined;
  onSwitch: (semesterId: string) => void;
};

export function SemesterTimetable({
  records,
  semester,
  onSwitch,
}: SemesterTimetableProps): ReactElement {
  const { semesters, holidays, classes } = records;
  const { t } = useTranslation('timetable');
  const navigation = useNavigation();
  const { formatSemesterName, formatRangeWithYear } = useTimetableFormatter();
  const commitChanges = useCommitChanges();
  const requestSemester = useSemesterPrompt(semesters);
  const today = useToday();
  const addSemesterAction = {
    icon: Plus,
    label: t('semester.newTitle'),
    onPress: () => navigation.navigate('SemesterEditor', {}),
  };

  async function switchSemester(currentId: string): Promise<void> {
    const chosenSemester = await requestSemester(currentId);
    if (chosenSemester) onSwitch(chosenSemester.id);
  }

  if (!semester) {
    return (
      <EmptyState icon={CalendarRange} title={t('semester.empty')} actions={[addSemesterAction]} />
    );
  }
  return (
    <>
      {semesters.length > 1 && (
        <ListCard>
          <ListRow
            title={formatSemesterName(semester)}
            subtitle={formatRangeWithYear(semester)}
            leading={<IconTile icon={CalendarRange} />}
            onPress={() => switchSemester(semester.id)}
          />
        </ListCard>
      )}
      {semester.end < today && <Notice message={t('semester.ended')} action={addSemesterAction} />}
      <GridEditor key={semester.id} semester={semester} records={records} />
      {hasRotation(classes, semester) && (
        <ListCard>
          <RotationWeekField
            semester={semester}
            holidays={holidays}
            onChange={(rotationAnchorDate) =>
              commitChanges([updateRecord('semester', semester.id, { rotationAnchorDate })])
            }
          />
        </ListCard>
      )}
    </>
  );
}
