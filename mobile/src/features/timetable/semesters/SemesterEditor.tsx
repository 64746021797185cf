import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import { EditorLayout } from '../../../components/layout/EditorLayout';
import { ListCard } from '../../../components/ListCard';
import { saveRecord } from '../../../domain/records/changes';
import { FIELD_LIMITS } from '../../../domain/records/fieldRules.generated';
import type { Semester } from '../../../domain/records/records';
import { useToday } from '../../../services/useClock';
import { useEditor } from '../../data/useEditor';
import type { TimetableRecords } from '../useTimetableRecords';
import { RotationWeekField } from './RotationWeekField';
import { SemesterDateFields } from './SemesterDateFields';
import { useNewSemester } from './useNewSemester';
import { useSemesterDeletion } from './useSemesterDeletion';

type SemesterEditorProps = { semester: Semester | null; records: TimetableRecords };

export function SemesterEditor({ semester, records }: SemesterEditorProps): ReactElement {
  const { t } = useTranslation('timetable');
  const newSemester = useNewSemester(records.semesters, useToday());
  const requestDeletion = useSemesterDeletion(records);
  const editor = useEditor<Semester>({
    defaultValues: semester ?? newSemester,
    buildChanges: (values) => [
      saveRecord('semester', { ...values, name: values.name.trim() }, semester),
    ],
  });

  async function deleteSemester(storedSemester: Semester): Promise<void> {
    const changes = await requestDeletion(storedSemester);
    if (changes) await editor.commitAndClose(changes, t('semester.deleted'));
  }

  return (
    <EditorLayout
      title={t(semester ? 'semester.editTitle' : 'semester.newTitle')}
      editor={editor}
      onDelete={semester ? () => deleteSemester(semester) : undefined}
    >
      <FormTextField
        control={editor.form.control}
        name="name"
        label={t('semester.name')}
        maxLength={FIELD_LIMITS.semester.name.maxLength}
      />
      <SemesterDateFields semester={editor.values} isNew={!semester} onChange={editor.setValues} />
      <ListCard>
        <RotationWeekField
          semester={editor.values}
          holidays={records.holidays}
          onChange={(rotationAnchorDate) => editor.setValues({ rotationAnchorDate })}
        />
      </ListCard>
    </EditorLayout>
  );
}
