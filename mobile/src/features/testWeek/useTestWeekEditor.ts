import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import {
  createDeadline,
  DEFAULT_EXAM_MINUTES,
  DEFAULT_WEIGHTS,
} from '../../domain/deadlines/createDeadline';
import { createDue } from '../../domain/deadlines/dueDates';
import { putRecord } from '../../domain/records/changes';
import type { Deadline } from '../../domain/records/records';
import { createInitialRows, findClashingExam, type ExamRow } from '../../domain/testWeek/examRows';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useClock';
import { useEditor, type Editor } from '../data/useEditor';
import { useOutstandingDeadlines } from '../deadlines/useDeadlines';
import { useSubjectLookup } from '../subjects/SubjectsProvider';

type TestWeekValues = { rows: ExamRow[]; weight: number; durationMinutes: number };

export function useTestWeekEditor(onSaved: (exams: Deadline[]) => void): {
  editor: Editor<TestWeekValues>;
  examCount: number;
  /** By row index: the stored exam, or the exam of a row above, that the row overlaps. */
  clashingExams: (Deadline | undefined)[];
} {
  const { t } = useTranslation('testWeek');
  const { generateId } = useServices();
  const getSubject = useSubjectLookup();
  const today = useToday();
  const storedDeadlines = useOutstandingDeadlines() ?? [];

  /** By row index, with `undefined` for a blank row. A draft gets its id when it is saved. */
  function buildDrafts({ rows, ...sharedFields }: TestWeekValues): (Deadline | undefined)[] {
    return rows.map(({ subjectId, date, time }) => {
      if (!subjectId) return undefined;
      const title = t('examTitle', { subject: getSubject(subjectId).name });
      return createDeadline({
        ...sharedFields,
        ...createDue(date, time),
        id: '',
        kind: 'exam',
        subjectId,
        title,
      });
    });
  }

  const editor = useEditor<TestWeekValues>({
    defaultValues: {
      rows: createInitialRows(today),
      weight: DEFAULT_WEIGHTS.exam,
      durationMinutes: DEFAULT_EXAM_MINUTES,
    },
    buildChanges: (values) => {
      const exams = compact(buildDrafts(values));
      if (exams.length === 0) return null;
      return exams.map((exam) => putRecord('deadline', { ...exam, id: generateId() }));
    },
    onSaved: (values) => onSaved(compact(buildDrafts(values))),
  });
  const drafts = buildDrafts(editor.values);

  return {
    editor,
    examCount: compact(drafts).length,
    clashingExams: drafts.map(
      (draft, index) =>
        draft && findClashingExam(draft, [...storedDeadlines, ...compact(drafts.slice(0, index))]),
    ),
  };
}
