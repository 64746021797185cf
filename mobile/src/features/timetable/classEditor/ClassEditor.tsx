import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DeferredContent } from '../../../components/DeferredContent';
import { FormTextField } from '../../../components/form/FormTextField';
import { TimeRangeFields } from '../../../components/form/RangeFields';
import { ValidationMessage } from '../../../components/form/ValidationMessage';
import { WeekdayPicker } from '../../../components/form/WeekdayPicker';
import { EditorLayout } from '../../../components/layout/EditorLayout';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import { useSubjectLookup } from '../../subjects/SubjectsProvider';
import { RotationControl } from '../RotationControl';
import { SemesterDateFields } from '../semesters/SemesterDateFields';
import { ClassDateFields } from './ClassDateFields';
import { ClassSummary } from './ClassSummary';
import { NO_SUBJECT_ID, toClass } from './classValues';
import { ExceptionList } from './ExceptionList';
import { OccurrenceCard } from './OccurrenceCard';
import { PeriodChips } from './PeriodChips';
import { SubjectField } from './SubjectField';
import { useClassEditor, type ClassEditorOptions } from './useClassEditor';

export function ClassEditor(options: ClassEditorOptions): ReactElement {
  const { timetableClass, exceptions, records } = options;
  const { t } = useTranslation(['timetable', 'schedule', 'common']);
  const getSubject = useSubjectLookup();
  const { editor, selection, periods, savedSubjectIds, ...actions } = useClassEditor(options);
  const { values, setValues, form } = editor;
  const { isSubmitted, isDirty } = form.formState;
  const hasWeekday = values.weekdays.length > 0;
  const isNewSemester = !records.semesters.some(({ id }) => id === values.semester.id);
  const savedMessage =
    savedSubjectIds.length > 0
      ? t('class.added', { name: getSubject(savedSubjectIds.at(-1)).name })
      : null;
  useAnnouncement(savedMessage);

  return (
    <EditorLayout
      // A new key returns the form to its top for the next class.
      key={savedSubjectIds.length}
      presentation="screen"
      title={t(timetableClass ? 'class.editTitle' : 'class.newTitle')}
      editor={editor}
      onDelete={timetableClass ? () => actions.requestDeletion(timetableClass.id) : undefined}
      secondaryAction={
        !timetableClass && (
          <Button
            variant="text"
            label={t('common:actions.saveAndAddAnother')}
            onPress={actions.saveAndAddAnother}
          />
        )
      }
    >
      {savedMessage && <Notice icon={Check} tint="primary" message={savedMessage} />}
      {selection && <OccurrenceCard selection={selection} isFormDirty={isDirty} />}
      {isNewSemester && (
        <Section title={t('semester.semester')}>
          <SemesterDateFields
            semester={values.semester}
            isNew
            onChange={(semester) => setValues({ semester })}
          />
        </Section>
      )}
      <SubjectField value={values.subjectId} onChange={actions.changeSubject} />
      {isSubmitted && values.subjectId === NO_SUBJECT_ID && (
        <ValidationMessage message={t('class.subjectRequired')} />
      )}
      <Section title={t('class.days')}>
        <WeekdayPicker value={values.weekdays} onChange={(weekdays) => setValues({ weekdays })} />
        {isSubmitted && !hasWeekday && <ValidationMessage message={t('class.daysRequired')} />}
      </Section>
      <Section title={t('common:time.time')}>
        <TimeRangeFields value={values} onChange={setValues} />
        <PeriodChips periods={periods} value={values} onChange={setValues} />
      </Section>
      <Section title={t('schedule:repeats')}>
        <RotationControl
          label={t('schedule:repeats')}
          value={values.rotation}
          onChange={(rotation) => setValues({ rotation })}
        />
      </Section>
      <Section title={t('class.room')}>
        <FormTextField
          control={form.control}
          name="room"
          label={t('class.room')}
          isLabelHidden
          placeholder={t('class.optional')}
          maxLength={FIELD_LIMITS.class.room.maxLength}
        />
        {hasWeekday && (
          <ClassSummary
            draft={toClass(values, timetableClass?.id ?? 'draft')}
            semester={values.semester}
            exceptions={exceptions}
            records={records}
          />
        )}
      </Section>
      <DeferredContent>
        <ClassDateFields
          records={records}
          isNewSemester={isNewSemester}
          values={values}
          onChange={setValues}
        />
        {timetableClass && (
          <ExceptionList
            timetableClass={timetableClass}
            exceptions={exceptions.filter(({ date }) => date !== selection?.originalDate)}
          />
        )}
      </DeferredContent>
    </EditorLayout>
  );
}
