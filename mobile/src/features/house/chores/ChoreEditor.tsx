import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/form/Chip';
import { FormTextField } from '../../../components/form/FormTextField';
import { DateField } from '../../../components/form/PickerField';
import { joinSpoken } from '../../../components/joinText';
import { EditorLayout } from '../../../components/layout/EditorLayout';
import { deleteRecord, saveRecord } from '../../../domain/records/changes';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import type { Chore, EntityFields } from '../../../domain/records/records';
import { useServices } from '../../../services/ServicesContext';
import { useToday } from '../../../services/useClock';
import { useEditor } from '../../data/useEditor';
import { useHouse } from '../HouseProvider';
import { MemberChips } from '../MemberChips';
import { RepeatFields } from './RepeatFields';

export function ChoreEditor({ chore }: { chore: Chore | null }): ReactElement {
  const { t } = useTranslation(['house', 'common']);
  const { generateId } = useServices();
  const today = useToday();
  const { house, accountId } = useHouse();
  const editor = useEditor<EntityFields<'chore'>>({
    defaultValues: chore ?? {
      houseId: house.id,
      title: '',
      assigneeId: accountId,
      dueOn: today,
      done: false,
      repeatIntervalDays: null,
      rotatesAssignee: true,
    },
    buildChanges: (fields) => [
      saveRecord(
        'chore',
        { ...fields, id: chore?.id ?? generateId(), title: fields.title.trim() },
        chore,
      ),
    ],
  });
  const { values, setValues } = editor;

  function deleteChore({ id }: Chore): void {
    void editor.commitAndClose([deleteRecord('chore', id)], t('chores.deleted'));
  }

  return (
    <EditorLayout
      title={t(chore ? 'chores.editTitle' : 'chores.newTitle')}
      editor={editor}
      onDelete={chore ? () => deleteChore(chore) : undefined}
    >
      <FormTextField
        control={editor.form.control}
        name="title"
        label={t('chores.title')}
        placeholder={t('chores.titlePlaceholder')}
        maxLength={FIELD_LIMITS.chore.title.maxLength}
        requiredMessage={t('chores.titleRequired')}
        autoFocus={!chore}
      />
      <DateField
        label={t('common:time.date')}
        dateStyle="weekdayDayMonth"
        value={values.dueOn}
        onChange={(dueOn) => setValues({ dueOn })}
      />
      <MemberChips
        title={t('chores.assignee')}
        selectedIds={values.assigneeId ? [values.assigneeId] : []}
        onPress={(assigneeId) => setValues({ assigneeId })}
      >
        <Chip
          label={t('chores.unassigned')}
          spokenLabel={joinSpoken(t('chores.assignee'), t('chores.unassigned'))}
          isSelected={values.assigneeId === null}
          onPress={() => setValues({ assigneeId: null })}
        />
      </MemberChips>
      <RepeatFields values={values} onChange={setValues} />
    </EditorLayout>
  );
}
