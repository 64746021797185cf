import type { Deadline } from '../../domain/records/records';

export function SubjectGrades(_props: { subjectId: string }): null {
  return null;
}
