import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../../components/overlay/PromptProvider';
import { deleteRecord, type Change } from '../../../domain/records/changes';
import type { Semester } from '../../../domain/records/records';
import { deleteClass } from '../../../domain/timetable/classChanges';
import { useTimetableFormatter } from '../useTimetableFormatter';
import type { TimetableRecords } from '../useTimetableRecords';

/** Returns the function that confirms a semester's deletion. It resolves with `null` if declined. */
export function useSemesterDeletion(
  records: TimetableRecords,
): (semester: Semester) => Promise<Change[] | null> {
  const { t } = useTranslation(['timetable', 'subjects']);
  const { requestConfirmation } = usePrompts();
  const { formatSemesterName } = useTimetableFormatter();

  return async (semester) => {
    const classes = records.classes.filter(({ semesterId }) => semesterId === semester.id);
    const isConfirmed =
      classes.length === 0 ||
      (await requestConfirmation({
        title: t('subjects:delete.title', { name: formatSemesterName(semester) }),
        message: t('semester.deleteMessage', { count: classes.length }),
        confirmLabel: t('semester.deleteConfirm'),
      }));
    if (!isConfirmed) return null;
    return [
      deleteRecord('semester', semester.id),
      ...classes.flatMap(({ id }) => deleteClass(id, records.exceptions)),
    ];
  };
}
