import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { SwitchRow } from '../../components/form/SwitchRow';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import type { CalendarEvent } from '../../domain/records/records';
import { getDatePart } from '../../domain/time/localTime';
import { canRepeatWeekly } from '../../domain/timetable/eventSpan';
import { SubjectPicker } from '../subjects/SubjectPicker';
import { RecurrenceFields } from './RecurrenceFields';
import { SpanFields } from './SpanFields';
import { useEventEditor, type EventDefaults } from './useEventEditor';

const limits = FIELD_LIMITS.calendarEvent;

type EventEditorProps = { event: CalendarEvent | null; defaults: EventDefaults };

export function EventEditor({ event, defaults }: EventEditorProps): ReactElement {
  const { t } = useTranslation(['events', 'schedule']);
  const { editor, changeSpan, requestDeletion } = useEventEditor(event, defaults);
  const { values, setValues, form } = editor;

  return (
    <EditorLayout
      presentation="screen"
      title={t(event ? 'editTitle' : 'newTitle')}
      editor={editor}
      onDelete={requestDeletion}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        maxLength={limits.title.maxLength}
        requiredMessage={t('titleRequired')}
        autoFocus={!event}
      />
      <FormTextField
        control={form.control}
        name="location"
        label={t('location')}
        maxLength={limits.location.maxLength}
      />
      <Section title={t('when')}>
        <SpanFields value={values} isAllDay={values.isAllDay} onChange={changeSpan} />
        <ListCard>
          <SwitchRow
            title={t('schedule:allDay')}
            isOn={values.isAllDay}
            onChange={(isAllDay) => setValues({ isAllDay })}
          />
        </ListCard>
      </Section>
      {canRepeatWeekly(values) && (
        <RecurrenceFields
          startDate={getDatePart(values.startAt)}
          value={values.recurrenceEndDate}
          onChange={(recurrenceEndDate) => setValues({ recurrenceEndDate })}
        />
      )}
      <SubjectPicker value={values.subjectId} onChange={(subjectId) => setValues({ subjectId })} />
    </EditorLayout>
  );
}
