import type { Deadline } from '../records/records';

export const DEFAULT_WEIGHTS: Record<Deadline['kind'], number> = { exam: 20, assignment: 10 };

/** The length assumed for an exam without `durationMinutes`. */
export const DEFAULT_EXAM_MINUTES = 60;

type RequiredFields = Pick<Deadline, 'id' | 'kind' | 'title' | 'dueAt' | 'hasDueTime'>;

export function createDeadline(fields: RequiredFields & Partial<Deadline>): Deadline {
  return {
    subjectId: null,
    weight: DEFAULT_WEIGHTS[fields.kind],
    status: 'open',
    note: '',
    durationMinutes: null,
    room: null,
    importSource: null,
    ...fields,
  };
}
