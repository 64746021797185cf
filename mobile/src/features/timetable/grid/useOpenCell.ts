import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../../components/overlay/PromptProvider';
import type { Class, Semester } from '../../../domain/records/records';
import { listCellClasses, type GridCell } from '../../../domain/timetable/gridChanges';
import { useSubjectLookup } from '../../subjects/SubjectsProvider';
import { useTimetableFormatter } from '../useTimetableFormatter';

/** Returns the function that opens the editor of a cell's class, or of a new class in an empty cell. */
export function useOpenCell(
  semester: Semester,
  classes: Class[],
  keepsPastDates: boolean,
): (cell: GridCell) => Promise<void> {
  const { t } = useTranslation('timetable');
  const navigation = useNavigation();
  const { requestChoice } = usePrompts();
  const { formatClassDetails } = useTimetableFormatter();
  const getSubject = useSubjectLookup();

  function requestClass(cellClasses: Class[]): Promise<Class | undefined> {
    return requestChoice({
      title: t('class.editTitle'),
      options: cellClasses.map((value) => {
        const { name, icon, tint } = getSubject(value.subjectId);
        return { value, label: name, description: formatClassDetails(value, semester), icon, tint };
      }),
    });
  }

  return async (cell) => {
    const cellClasses = listCellClasses(classes, cell);
    if (cellClasses.length === 0) {
      navigation.navigate('ClassEditor', { semesterId: semester.id, cell, keepsPastDates });
      return;
    }
    const timetableClass =
      cellClasses.length > 1 ? await requestClass(cellClasses) : cellClasses[0];
    if (!timetableClass) return;
    navigation.navigate('ClassEditor', { classId: timetableClass.id, keepsPastDates });
  };
}
