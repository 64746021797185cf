import { useState } from 'react';
import { saveRecord } from '../../domain/records/changes';
import type { Deadline, StudyBlock } from '../../domain/records/records';
import {
  findConflict,
  moveToDate,
  suggestStart,
  type Conflict,
} from '../../domain/revision/placement';
import { DEFAULT_BLOCK_MINUTES } from '../../domain/revision/studyBlocks';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart, type LocalDateTime } from '../../domain/time/localTime';
import { useServices } from '../../services/ServicesContext';
import { useEditor, type Editor } from '../data/useEditor';
import type { RevisionData } from './useRevisionData';

export type StudyBlockEditorOptions = {
  data: RevisionData;
  block: StudyBlock | null;
  initialDeadline: Deadline;
  initialDate?: LocalDate;
};

export function useStudyBlockEditor({
  data,
  block,
  initialDeadline,
  initialDate,
}: StudyBlockEditorOptions): {
  editor: Editor<StudyBlock>;
  deadline: Deadline;
  conflict: Conflict | undefined;
  /** With a conflict: the nearest free start on the same date, if there is one. */
  freeStart: LocalDateTime | undefined;
} {
  const { generateId } = useServices();
  // The suggested start must not become a past time while the editor is open.
  const [openedAt] = useState(data.now);
  const [defaultValues] = useState(
    () =>
      block ?? {
        id: generateId(),
        deadlineId: initialDeadline.id,
        start: suggestStart(data, initialDeadline, initialDate),
        minutes: DEFAULT_BLOCK_MINUTES,
        done: false,
        isPinned: true,
      },
  );

  function getDeadline({ deadlineId }: StudyBlock): Deadline {
    return data.deadlines.find(({ id }) => id === deadlineId) ?? initialDeadline;
  }

  /** A block that keeps its time can always be saved, even after a class was added over it. */
  function getConflict(values: StudyBlock): Conflict | undefined {
    if (values.start === block?.start && values.minutes === block.minutes) return undefined;
    return findConflict({ ...data, now: openedAt }, { ...values, deadline: getDeadline(values) });
  }

  const editor = useEditor<StudyBlock>({
    defaultValues,
    buildChanges: (values) =>
      getConflict(values) ? null : [saveRecord('studyBlock', values, block)],
  });

  const { values } = editor;
  const deadline = getDeadline(values);
  const conflict = getConflict(values);
  const freeStart =
    conflict && moveToDate(data, { ...values, deadline }, getDatePart(values.start)).start;

  return { editor, deadline, conflict, freeStart };
}
