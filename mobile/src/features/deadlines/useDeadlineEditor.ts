import { createDeadline, DEFAULT_WEIGHTS } from '../../domain/deadlines/createDeadline';
import {
  buildDuePresets,
  createDue,
  type Due,
  type DuePresets,
} from '../../domain/deadlines/dueDates';
import { saveRecord } from '../../domain/records/changes';
import type { Deadline } from '../../domain/records/records';
import { parsePercentage } from '../../domain/text/parsePercentage';
import type { LocalDate } from '../../domain/time/localDate';
import type { LocalTime } from '../../domain/time/localTime';
import { isInProgress, type ScheduleItem } from '../../domain/timetable/schedule';
import { useServices } from '../../services/ServicesContext';
import { useNow, useToday } from '../../services/useClock';
import { useEditor, type Editor } from '../data/useEditor';

export type DeadlineDefaults = {
  kind?: Deadline['kind'];
  subjectId?: string | null;
  date?: LocalDate;
  time?: LocalTime;
};

export type DeadlineValues = Pick<
  Deadline,
  'kind' | 'title' | 'subjectId' | 'note' | 'durationMinutes'
> & {
  /** Until one is chosen, the deadline is due at the subject's next class, or tomorrow. */
  chosenDue: Due | null;
  /** Empty for the kind's default weight. */
  weightText: string;
  room: string;
};

export type DeadlineEditorOptions = {
  deadline: Deadline | null;
  defaults: DeadlineDefaults;
  schedule: ScheduleItem[];
};

function toDeadlineValues({
  kind,
  title,
  subjectId,
  note,
  durationMinutes,
  dueAt,
  hasDueTime,
  weight,
  room,
}: Deadline): DeadlineValues {
  return {
    kind,
    title,
    subjectId,
    note,
    durationMinutes,
    chosenDue: { dueAt, hasDueTime },
    weightText: String(weight),
    room: room ?? '',
  };
}

export function useDeadlineEditor({ deadline, defaults, schedule }: DeadlineEditorOptions): {
  editor: Editor<DeadlineValues>;
  due: Due;
  presets: DuePresets;
} {
  const { generateId } = useServices();
  const now = useNow();
  const today = useToday();
  const currentClass = schedule.find((item) => item.subjectId && isInProgress(item, now));

  function resolveDue({ chosenDue, subjectId }: DeadlineValues): Due {
    const presets = buildDuePresets(schedule, subjectId, today);
    return chosenDue ?? presets.nextClass ?? presets.tomorrow;
  }

  function buildDeadline(values: DeadlineValues): Deadline {
    return createDeadline({
      ...deadline,
      ...resolveDue(values),
      id: deadline?.id ?? generateId(),
      kind: values.kind,
      subjectId: values.subjectId,
      title: values.title.trim(),
      weight: parsePercentage(values.weightText) ?? DEFAULT_WEIGHTS[values.kind],
      note: values.note.trim(),
      room: values.room.trim() || null,
      durationMinutes: values.durationMinutes,
    });
  }

  const editor = useEditor<DeadlineValues>({
    defaultValues: deadline
      ? toDeadlineValues(deadline)
      : {
          kind: defaults.kind ?? 'assignment',
          title: '',
          subjectId:
            defaults.subjectId === undefined
              ? (currentClass?.subjectId ?? null)
              : defaults.subjectId,
          chosenDue: defaults.date ? createDue(defaults.date, defaults.time) : null,
          weightText: '',
          note: '',
          room: '',
          durationMinutes: null,
        },
    buildChanges: (values) => [saveRecord('deadline', buildDeadline(values), deadline)],
  });

  return {
    editor,
    due: resolveDue(editor.values),
    presets: buildDuePresets(schedule, editor.values.subjectId, today),
  };
}
