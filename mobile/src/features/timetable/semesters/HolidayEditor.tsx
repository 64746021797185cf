import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import { Hint } from '../../../components/form/Hint';
import { DateRangeFields } from '../../../components/form/RangeFields';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { EditorLayout } from '../../../components/layout/EditorLayout';
import { ListCard } from '../../../components/ListCard';
import { deleteRecord, saveRecord } from '../../../domain/records/changes';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import type { EntityFields, Holiday } from '../../../domain/records/records';
import type { LocalDate } from '../../../domain/time/localDate';
import { useServices } from '../../../services/ServicesContext';
import { useEditor } from '../../data/useEditor';

type HolidayEditorProps = {
  holiday: Holiday | null;
  defaultDate: LocalDate;
  defaultPausesRotation: boolean;
};

export function HolidayEditor({
  holiday,
  defaultDate,
  defaultPausesRotation,
}: HolidayEditorProps): ReactElement {
  const { t } = useTranslation('timetable');
  const { generateId } = useServices();
  const editor = useEditor<EntityFields<'holiday'>>({
    defaultValues: holiday ?? {
      name: '',
      startDate: defaultDate,
      endDate: defaultDate,
      pausesRotation: defaultPausesRotation,
    },
    buildChanges: (fields) => {
      const name = fields.name.trim() || t('holiday.defaultName');
      return [saveRecord('holiday', { ...fields, id: holiday?.id ?? generateId(), name }, holiday)];
    },
  });
  const { values, setValues } = editor;

  function deleteHoliday({ id }: Holiday): Promise<void> {
    return editor.commitAndClose([deleteRecord('holiday', id)], t('holiday.deleted'));
  }

  return (
    <EditorLayout
      title={t(holiday ? 'holiday.editTitle' : 'holiday.newTitle')}
      editor={editor}
      onDelete={holiday ? () => deleteHoliday(holiday) : undefined}
    >
      <FormTextField
        control={editor.form.control}
        name="name"
        label={t('holiday.name')}
        placeholder={t('holiday.defaultName')}
        maxLength={FIELD_LIMITS.holiday.name.maxLength}
      />
      <DateRangeFields
        value={{ start: values.startDate, end: values.endDate }}
        onChange={({ start, end }) => setValues({ startDate: start, endDate: end })}
      />
      <Hint icon={TreePalm} text={t('holiday.hint')} />
      <ListCard>
        <SwitchRow
          title={t('holiday.pausesRotation')}
          subtitle={t('holiday.pausesRotationHint')}
          isOn={values.pausesRotation}
          onChange={(pausesRotation) => setValues({ pausesRotation })}
        />
      </ListCard>
    </EditorLayout>
  );
}
