import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/FormTextField';
import { Hint } from '../../components/form/Hint';
import { DateField } from '../../components/form/PickerField';
import { EditorLayout } from '../../components/layout/EditorLayout';
import { deleteRecord } from '../../domain/records/changes';
import { FIELD_LIMITS } from '../../domain/records/fieldRules.generated';
import { WeightField } from '../deadlines/WeightField';
import { SubjectPicker } from '../subjects/SubjectPicker';
import { ScoreField } from './ScoreField';
import { useGradeEditor, type GradeEditorOptions } from './useGradeEditor';

export function GradeEditor(options: GradeEditorOptions): ReactElement {
  const { grade } = options;
  const { t } = useTranslation(['grades', 'common']);
  const { editor, defaultWeight } = useGradeEditor(options);
  const { control } = editor.form;

  function deleteGrade(gradeId: string): Promise<void> {
    return editor.commitAndClose([deleteRecord('grade', gradeId)], t('editor.deleted'));
  }

  return (
    <EditorLayout
      title={t(grade ? 'editor.editTitle' : 'editor.newTitle')}
      editor={editor}
      onDelete={grade ? () => deleteGrade(grade.id) : undefined}
    >
      <ScoreField control={control} name="scoreText" label={t('editor.score')} autoFocus={!grade} />
      <Controller
        control={control}
        name="subjectId"
        rules={{ required: t('editor.subjectRequired') }}
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <SubjectPicker value={value} onChange={onChange} errorMessage={error?.message} />
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        maxLength={FIELD_LIMITS.grade.title.maxLength}
      />
      <WeightField
        control={control}
        name="weightText"
        label={t('editor.weight')}
        defaultWeight={defaultWeight}
      />
      <Hint icon={Scale} text={t('editor.weightHint')} />
      <DateField
        label={t('common:time.date')}
        value={editor.values.date}
        onChange={(date) => editor.setValues({ date })}
      />
    </EditorLayout>
  );
}
