import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import { Hint } from '../../../components/form/Hint';
import { DateField } from '../../../components/form/PickerField';
import { TimeRangeFields } from '../../../components/form/RangeFields';
import { joinDetails } from '../../../components/joinText';
import { EditorLayout } from '../../../components/layout/EditorLayout';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import { isValidTimeRange } from '../../../domain/time/timeRange';
import {
  getSelectedOccurrence,
  saveOccurrence,
  type ClassSelection,
} from '../../../domain/timetable/classChanges';
import { createOccurrence } from '../../../domain/timetable/expandClassOccurrences';
import { useFormatter } from '../../../i18n/LocaleProvider';
import { useEditor } from '../../data/useEditor';
import { useTimetableFormatter } from '../useTimetableFormatter';

type OccurrenceEditorProps = { selection: ClassSelection; focusesRoom?: boolean };

export function OccurrenceEditor({ selection, focusesRoom }: OccurrenceEditorProps): ReactElement {
  const { timetableClass, originalDate } = selection;
  const { t } = useTranslation(['timetable', 'common']);
  const { formatDate } = useFormatter();
  const { formatOccurrenceDetails } = useTimetableFormatter();
  const editor = useEditor({
    defaultValues: getSelectedOccurrence(selection),
    buildChanges: (values) =>
      isValidTimeRange(values)
        ? [saveOccurrence(timetableClass, { ...values, room: values.room.trim() })]
        : null,
  });
  const details = joinDetails(
    formatDate(originalDate, 'weekday'),
    formatOccurrenceDetails(createOccurrence(timetableClass, originalDate)),
  );

  return (
    <EditorLayout title={t('occurrence.title')} editor={editor}>
      <DateField
        dateStyle="shortWeekdayDayMonth"
        label={t('common:time.date')}
        value={editor.values.date}
        onChange={(date) => editor.setValues({ date })}
      />
      <TimeRangeFields value={editor.values} onChange={editor.setValues} />
      <FormTextField
        control={editor.form.control}
        name="room"
        label={t('class.room')}
        maxLength={FIELD_LIMITS.classException.newRoom.maxLength}
        autoFocus={focusesRoom}
        selectTextOnFocus
        onSubmitEditing={editor.save}
      />
      <Hint icon={Repeat} text={t('occurrence.usually', { details })} />
    </EditorLayout>
  );
}
