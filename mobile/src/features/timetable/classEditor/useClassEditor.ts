import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { putRecord, saveRecord, updateRecord, type Change } from '../../../domain/records/changes';
import type { Class, ClassException, Semester } from '../../../domain/records/records';
import { getWeekday, type LocalDate } from '../../../domain/time/localDate';
import type { LocalTime } from '../../../domain/time/localTime';
import type { TimeRange } from '../../../domain/time/timeRange';
import {
  cancelOccurrence,
  deleteClass,
  editClass,
  listClassEditScopes,
  propagateClassEdit,
  truncateClass,
  type ClassSelection,
} from '../../../domain/timetable/classChanges';
import {
  doesClassStartBefore,
  findLastRoom,
  listActiveClasses,
} from '../../../domain/timetable/classes';
import type { GridCell } from '../../../domain/timetable/gridChanges';
import { listPeriods, suggestNextPeriod, suggestPeriod } from '../../../domain/timetable/periods';
import { findActiveSemester } from '../../../domain/timetable/semesters';
import { listOtherParts, type EditScope } from '../../../domain/timetable/series';
import { useServices } from '../../../services/ServicesContext';
import { useToday } from '../../../services/useClock';
import { useEditor, type Editor } from '../../data/useEditor';
import { useScopePrompt } from '../../schedule/useScopePrompt';
import { useNewSemester } from '../semesters/useNewSemester';
import type { TimetableRecords } from '../useTimetableRecords';
import {
  areClassValuesValid,
  NO_SUBJECT_ID,
  toClass,
  toClassValues,
  type ClassValues,
} from './classValues';

export type ClassDefaults = {
  /** The original date of the selected occurrence, or the preselected day of a new class. */
  date?: LocalDate;
  startTime?: LocalTime;
  subjectId?: string;
  semesterId?: string;
  /** Takes precedence over `date` and `startTime`. */
  cell?: GridCell;
  /** Without `date`: a new class starts today, and a stored one can be changed from today on. */
  keepsPastDates?: boolean;
};

export type ClassEditorOptions = {
  timetableClass: Class | null;
  exceptions: ClassException[];
  records: TimetableRecords;
  defaults: ClassDefaults;
};

type ClassEditorState = {
  editor: Editor<ClassValues>;
  /** The occurrence from which the editor was opened. */
  selection: ClassSelection | null;
  periods: TimeRange[];
  /** One entry for each class that "Save and add another" stored. */
  savedSubjectIds: string[];
  changeSubject: (subjectId: string) => void;
  saveAndAddAnother: () => Promise<void>;
  requestDeletion: (classId: string) => Promise<void>;
};

export function useClassEditor({
  timetableClass,
  exceptions,
  records: { semesters, classes, exceptions: allExceptions },
  defaults,
}: ClassEditorOptions): ClassEditorState {
  const { t } = useTranslation('timetable');
  const { generateId } = useServices();
  const requestScope = useScopePrompt();
  const today = useToday();
  const date = defaults.date ?? today;
  const newSemester = useNewSemester(semesters, date);
  const [savedSubjectIds, setSavedSubjectIds] = useState<string[]>([]);
  const { semesterId } = timetableClass ?? defaults;
  const initialSemester =
    semesters.find(({ id }) => id === semesterId) ??
    findActiveSemester(semesters, date) ??
    newSemester;
  const defaultStartDate = defaults.keepsPastDates ? today : null;
  const hasOccurrence = defaults.date !== undefined;
  const selection =
    timetableClass &&
    (hasOccurrence ||
      (defaults.keepsPastDates && doesClassStartBefore(timetableClass, initialSemester, today)))
      ? { timetableClass, exceptions, originalDate: date }
      : null;

  function listSemesterPeriods(semester: Semester): TimeRange[] {
    return listPeriods(listActiveClasses(classes, semester, today));
  }

  function buildDefaultValues(): ClassValues {
    if (timetableClass) return toClassValues(timetableClass, initialSemester);

    const { subjectId = NO_SUBJECT_ID, startTime, cell } = defaults;
    const weekday = cell?.weekday ?? (defaults.date ? getWeekday(defaults.date) : null);
    return {
      ...(cell?.period ?? suggestPeriod(listSemesterPeriods(initialSemester), startTime)),
      semester: initialSemester,
      subjectId,
      weekdays: weekday ? [weekday] : [],
      rotation: cell?.rotation ?? 'all',
      room: findLastRoom(classes, subjectId),
      startDate: defaultStartDate,
      endDate: null,
      seriesId: null,
      createdOn: today,
    };
  }

  function saveSemester(semester: Semester): Change {
    return semesters.some(({ id }) => id === semester.id)
      ? updateRecord('semester', semester.id, { rotationAnchorDate: semester.rotationAnchorDate })
      : putRecord('semester', semester);
  }

  async function buildChanges(values: ClassValues): Promise<Change[] | null> {
    if (!areClassValuesValid(values)) return null;
    const editedClass = toClass(values, timetableClass?.id ?? generateId());
    const semesterChange = saveSemester(values.semester);
    if (!selection) return [semesterChange, saveRecord('class', editedClass, timetableClass)];

    const scopes = listClassEditScopes(selection, editedClass, values.semester).filter(
      (scope) => hasOccurrence || scope !== 'one',
    );
    const scope = await requestScope({ action: 'save', scopes, date });
    if (!scope) return null;
    return [
      semesterChange,
      ...editClass(selection, editedClass, scope, generateId),
      ...propagateClassEdit(selection, editedClass, scope, classes),
    ];
  }

  const editor = useEditor({ defaultValues: buildDefaultValues(), buildChanges });

  /** The room follows the subject until the user types one. */
  function changeSubject(subjectId: string): void {
    const { room, subjectId: previousSubjectId } = editor.values;
    const isSuggestedRoom = !timetableClass && room === findLastRoom(classes, previousSubjectId);
    editor.setValues({
      subjectId,
      room: room === '' || isSuggestedRoom ? findLastRoom(classes, subjectId) : room,
    });
  }

  function saveAndAddAnother(): Promise<void> {
    return editor.saveAndReset((values) => {
      setSavedSubjectIds((subjectIds) => [...subjectIds, values.subjectId]);
      const period = suggestNextPeriod(listSemesterPeriods(values.semester), values);
      return {
        ...values,
        ...period,
        subjectId: NO_SUBJECT_ID,
        room: '',
        startDate: defaultStartDate,
        endDate: null,
      };
    });
  }

  async function requestDeletion(classId: string): Promise<void> {
    const partialScope: EditScope = hasOccurrence ? 'one' : 'following';
    const scope = await requestScope({
      action: 'delete',
      scopes: selection ? [partialScope, 'all'] : ['all'],
      date,
    });
    if (scope === 'all') {
      const otherParts = selection ? listOtherParts(classes, selection.timetableClass) : [];
      const classIds = [classId, ...otherParts.map(({ id }) => id)];
      const changes = classIds.flatMap((id) => deleteClass(id, allExceptions));
      await editor.commitAndClose(changes, t('class.deleted'));
    } else if (scope === 'one' && selection) {
      await editor.commitAndClose([cancelOccurrence(selection)], t('occurrence.cancelled'));
    } else if (scope === 'following' && selection) {
      await editor.commitAndClose(truncateClass(selection), t('class.deleted'));
    }
  }

  return {
    editor,
    selection: hasOccurrence ? selection : null,
    periods: listSemesterPeriods(editor.values.semester),
    savedSubjectIds,
    changeSubject,
    saveAndAddAnother,
    requestDeletion,
  };
}
