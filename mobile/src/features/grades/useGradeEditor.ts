import { DEFAULT_WEIGHTS } from '../../domain/deadlines/createDeadline';
import { parseScore } from '../../domain/grades/parseScore';
import { saveRecord, type Change } from '../../domain/records/changes';
import type { EntityFields, Grade } from '../../domain/records/records';
import { parsePercentage } from '../../domain/text/parsePercentage';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useClock';
import { useEditor, type Editor } from '../data/useEditor';
import { useSession } from '../session/sessionContext';
import { readSubjectGrades, useSubjectGrades } from './useGrades';

export type GradeDefaults = Partial<EntityFields<'grade'>>;
export type GradeEditorOptions = { grade: Grade | null; defaults: GradeDefaults };

type GradeValues = Pick<Grade, 'title' | 'date'> & {
  subjectId: string | null;
  scoreText: string;
  /** Empty for the default weight. */
  weightText: string;
};

/** Weights are relative, so a new grade continues the scale that its subject already uses. */
function getDefaultWeight(subjectGrades: Grade[]): number {
  return subjectGrades.findLast(({ weight }) => weight > 0)?.weight ?? DEFAULT_WEIGHTS.exam;
}

export function useGradeEditor({ grade, defaults }: GradeEditorOptions): {
  editor: Editor<GradeValues>;
  defaultWeight: number | undefined;
} {
  const { generateId } = useServices();
  const { database } = useSession();
  const today = useToday();
  const initialFields = grade ?? defaults;

  async function buildChanges(values: GradeValues): Promise<Change[] | null> {
    const { subjectId, date } = values;
    const score = parseScore(values.scoreText);
    if (subjectId === null || score === null) return null;
    const weight =
      parsePercentage(values.weightText) ??
      getDefaultWeight(await readSubjectGrades(database.orm, subjectId));
    const editedGrade: Grade = {
      id: grade?.id ?? generateId(),
      subjectId,
      title: values.title.trim(),
      score,
      weight,
      date,
      deadlineId: initialFields.deadlineId ?? null,
    };
    return [saveRecord('grade', editedGrade, grade)];
  }

  const editor = useEditor<GradeValues>({
    defaultValues: {
      subjectId: initialFields.subjectId ?? null,
      title: initialFields.title ?? '',
      scoreText: String(initialFields.score ?? ''),
      weightText: String(initialFields.weight ?? ''),
      date: initialFields.date ?? today,
    },
    buildChanges,
  });
  const subjectGrades = useSubjectGrades(editor.values.subjectId);

  return { editor, defaultWeight: subjectGrades && getDefaultWeight(subjectGrades) };
}
