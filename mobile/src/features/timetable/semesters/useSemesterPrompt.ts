import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../../components/overlay/PromptProvider';
import type { Semester } from '../../../domain/records/records';
import { useTimetableFormatter } from '../useTimetableFormatter';

/** Returns the function that resolves with another semester than `selectedId`, if one is chosen. */
export function useSemesterPrompt(
  semesters: Semester[],
): (selectedId: string) => Promise<Semester | undefined> {
  const { t } = useTranslation('timetable');
  const { requestChoice } = usePrompts();
  const { formatSemesterName, formatRangeWithYear } = useTimetableFormatter();

  return async (selectedId) => {
    const chosenId = await requestChoice({
      title: t('semester.semester'),
      selectedValue: selectedId,
      options: [...semesters].reverse().map((semester) => ({
        value: semester.id,
        label: formatSemesterName(semester),
        description: formatRangeWithYear(semester),
      })),
    });
    return semesters.find(({ id }) => id === chosenId && id !== selectedId);
  };
}
