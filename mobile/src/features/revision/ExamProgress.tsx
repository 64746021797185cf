import type { Deadline } from '../../domain/records/records';

export function ExamProgress(_props: { exam: Deadline }): null {
  return null;
}
