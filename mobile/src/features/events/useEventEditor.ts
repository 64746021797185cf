import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';
import { deleteRecord, putRecord, type Change } from '../../domain/records/changes';
import type { CalendarEvent, EntityFields } from '../../domain/records/records';
import type { LocalDate } from '../../domain/time/localDate';
import { getDatePart, type LocalTime } from '../../domain/time/localTime';
import {
  deleteEventOccurrence,
  editEvent,
  listEventEditScopes,
  propagateEventEdit,
  selectEventOccurrence,
  type EventSelection,
} from '../../domain/timetable/eventChanges';
import {
  canRepeatWeekly,
  createAllDaySpan,
  createTimedSpan,
  getSpanDates,
  isValidSpan,
  type EventSpan,
} from '../../domain/timetable/eventSpan';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../../services/useClock';
import { useEditor, type Editor } from '../data/useEditor';
import { addImportExclusions } from '../import/calendar/addImportExclusions';
import { useScopePrompt } from '../schedule/useScopePrompt';
import { useSession } from '../session/sessionContext';
import { readOtherEventParts } from './readOtherEventParts';

/** The span keeps its times while `isAllDay` is set, so that switching it off restores them. */
export type EventValues = EntityFields<'calendarEvent'>;

export type EventDefaults = {
  /** The selected occurrence of a weekly event, or the day of a new event. */
  date?: LocalDate;
  startTime?: LocalTime;
};

type EventEditorState = {
  editor: Editor<EventValues>;
  changeSpan: (span: EventSpan) => void;
  /** Missing for a new event. */
  requestDeletion?: () => Promise<void>;
};

function createEventValues(date: LocalDate, startTime?: LocalTime): EventValues {
  return {
    ...createTimedSpan({ start: date, end: date }, startTime),
    title: '',
    isAllDay: false,
    location: '',
    subjectId: null,
    recurrenceEndDate: null,
    importSource: null,
    seriesId: null,
  };
}

function toEventValues({ id, ...fields }: CalendarEvent): EventValues {
  return { ...fields, ...(fields.isAllDay && createTimedSpan(getSpanDates(fields))) };
}

function toEvent(values: EventValues, id: string): CalendarEvent {
  return {
    ...values,
    ...(values.isAllDay && createAllDaySpan(getSpanDates(values))),
    id,
    title: values.title.trim(),
    location: values.location.trim(),
    recurrenceEndDate: canRepeatWeekly(values) ? values.recurrenceEndDate : null,
  };
}

export function useEventEditor(
  event: CalendarEvent | null,
  defaults: EventDefaults,
): EventEditorState {
  const { t } = useTranslation('events');
  const { generateId } = useServices();
  const { database } = useSession();
  const requestScope = useScopePrompt();
  const today = useToday();
  const selection = event && selectEventOccurrence(event, defaults.date);
  const date = selection ? getDatePart(selection.occurrence.startAt) : (defaults.date ?? today);

  async function buildChanges(values: EventValues): Promise<Change[] | null> {
    const editedEvent = toEvent(values, event?.id ?? generateId());
    if (!isValidSpan(editedEvent)) return null;
    if (!selection) return [putRecord('calendarEvent', editedEvent)];
    if (isEqual(editedEvent, selection.occurrence)) return [];

    const scopes = listEventEditScopes(selection, editedEvent);
    const scope = await requestScope({ action: 'save', scopes, date });
    if (!scope) return null;
    const otherParts = await readOtherEventParts(database.orm, selection.event);
    return [
      ...editEvent(selection, editedEvent, scope, generateId),
      ...propagateEventEdit(selection, editedEvent, scope, otherParts),
    ];
  }

  const editor = useEditor({
    defaultValues: selection
      ? toEventValues(selection.occurrence)
      : createEventValues(date, defaults.startTime),
    buildChanges,
  });

  /** A start that moves past `recurrenceEndDate` takes it along, or the series would be empty. */
  function changeSpan(span: EventSpan): void {
    const startDate = getDatePart(span.startAt);
    const isPastRecurrenceEnd = startDate > (editor.values.recurrenceEndDate ?? startDate);
    editor.setValues({ ...span, ...(isPastRecurrenceEnd && { recurrenceEndDate: startDate }) });
  }

  async function deleteSelection(eventSelection: EventSelection): Promise<void> {
    const { recurrenceEndDate } = eventSelection.event;
    const scope = await requestScope({
      action: 'delete',
      scopes: recurrenceEndDate ? ['one', 'all'] : ['all'],
      date,
    });
    if (!scope) return;
    const otherParts = await readOtherEventParts(database.orm, eventSelection.event);
    const changes =
      scope === 'all'
        ? [eventSelection.event, ...otherParts].map(({ id }) => deleteRecord('calendarEvent', id))
        : deleteEventOccurrence(eventSelection, generateId);
    await editor.commitAndClose(await addImportExclusions(database.orm, changes), t('deleted'));
  }

  return {
    editor,
    changeSpan,
    requestDeletion: selection ? () => deleteSelection(selection) : undefined,
  };
}
